import { findDropIndex, moveStep, setStepText } from '@/lib/editor/stepDrafts';

const STEPS = ['a', 'b', 'c'].map(text => ({ id: text, text }));
const listTexts = steps => steps.map(step => step.text);

test('a moved step takes the target index', () => {
	expect(listTexts(moveStep(STEPS, 0, 2))).toEqual(['b', 'c', 'a']);
});

test('each pasted line becomes a step, without the blank ones', () => {
	expect(listTexts(setStepText(STEPS, 1, 'b\r\n\r\nx\ny', () => 'id'))).toEqual(['a', 'b', 'x', 'y', 'c']);
});

test('a final line break adds a blank step', () => {
	expect(listTexts(setStepText(STEPS, 2, 'c\n', () => 'id'))).toEqual(['a', 'b', 'c', '']);
});

test.each([
	[39, 1],
	[41, 2],
	[-21, 0],
	[-900, 0],
	[900, 3],
])('a drag of %d points passes a row at its middle and lands at index %d', (offset, expectedIndex) => {
	expect(findDropIndex([40, 40, 80, 40], 1, offset)).toBe(expectedIndex);
});

test('a pasted list loses its bullets and numbers', () => {
	const steps = setStepText([{ id: 'a', text: '' }], 0, '- eggs\n2. milk\n• [ ] tea', () => 'new');
	expect(steps.map(step => step.text)).toEqual(['eggs', 'milk', 'tea']);
});
