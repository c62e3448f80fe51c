import { addTypedLabels, suggestLabels } from '@/lib/editor/labels';

test('typed text is split at commas and at further prefixes', () => {
	expect(addTypedLabels([], '#home #设计，Mary Ann', [])).toEqual(['home', '设计', 'Mary Ann']);
});

test('a typed label takes the letter case that it has in the deck', () => {
	expect(addTypedLabels([], 'lin', ['Lin'])).toEqual(['Lin']);
});

test('a label is not added twice', () => {
	expect(addTypedLabels(['home'], 'HOME', [])).toEqual(['home']);
});

test('suggestions match the typed text and omit the labels in use', () => {
	expect(suggestLabels(['Homework', 'home', 'work'], ['home'], '#ho')).toEqual(['Homework']);
});
