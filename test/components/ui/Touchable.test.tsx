import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/Touchable';
import { DOUBLE_TAP, SIZES } from '@/styles/tokens';
import { DELIBERATE_TAP_GAP_MS, DOUBLE_TAP_GAP_MS, doubleTap, tapAfter } from '@/test/support/interactions';

const getButton = name => screen.getByRole('button', { name });
let pressedLabels;

beforeEach(async () => {
	pressedLabels = [];
	const renderButton = (label, isRepeatable = false) => (
		<Touchable label={label} isRepeatable={isRepeatable} onPress={() => pressedLabels.push(label)} />
	);
	await render(
		<>
			{renderButton('First')}
			{renderButton('Second')}
			{renderButton('Next month', true)}
		</>,
	);
});

test('a double tap acts once', async () => {
	await doubleTap(getButton('First'));
	expect(pressedLabels).toEqual(['First']);
});

test('a double tap acts once on a wide control, however far apart its taps are', async () => {
	await tapAfter(DELIBERATE_TAP_GAP_MS, getButton('First'));
	await tapAfter(DOUBLE_TAP_GAP_MS, getButton('First'), { x: 100 });
	expect(pressedLabels).toEqual(['First']);
});

test.each(['Second', 'Next month'])('the second tap does not press "%s" when it appears at that point', async name => {
	await doubleTap(getButton('First'), () => getButton(name));
	expect(pressedLabels).toEqual(['First']);
});

test('a tap after the timeout acts', async () => {
	await tapAfter(DELIBERATE_TAP_GAP_MS, getButton('First'));
	await tapAfter(DOUBLE_TAP.timeoutMs + 1, getButton('First'));
	expect(pressedLabels).toEqual(['First', 'First']);
});

test('an ignored tap does not restart the timeout', async () => {
	await doubleTap(getButton('First'));
	await tapAfter(DOUBLE_TAP_GAP_MS, getButton('First'));
	expect(pressedLabels).toEqual(['First', 'First']);
});

test('a quick tap on the next row acts', async () => {
	await tapAfter(DELIBERATE_TAP_GAP_MS, getButton('First'));
	await tapAfter(DOUBLE_TAP_GAP_MS, getButton('Second'), { y: SIZES.touchTarget });
	expect(pressedLabels).toEqual(['First', 'Second']);
});

test('a repeatable control acts on every tap', async () => {
	await doubleTap(getButton('Next month'));
	expect(pressedLabels).toEqual(['Next month', 'Next month']);
});

test('the gap ends when the second tap starts, however long that tap is held', async () => {
	await fireEvent(getButton('First'), 'press', { timeStamp: 1000, nativeEvent: { pageX: 0, pageY: 0 } });
	await fireEvent(getButton('First'), 'pressIn', { timeStamp: 1300 });
	await fireEvent(getButton('First'), 'press', { timeStamp: 1500, nativeEvent: { pageX: 0, pageY: 0 } });
	expect(pressedLabels).toEqual(['First']);
});

test('a screen reader’s clicks on two controls both act', async () => {
	await fireEvent(getButton('First'), 'press', { timeStamp: 100, nativeEvent: {} });
	await fireEvent(getButton('Second'), 'press', { timeStamp: 200, nativeEvent: {} });
	expect(pressedLabels).toEqual(['First', 'Second']);
});

describe('a control that appears some time after the first tap', () => {
	const LATE_TAP_GAP_MS = DOUBLE_TAP.timeoutMs + 100;
	const renderButtons = labels =>
		labels.map(label => <Touchable key={label} label={label} onPress={() => pressedLabels.push(label)} />);
	let nowMs;

	beforeEach(() => {
		nowMs = performance.now();
		jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
	});
	afterEach(() => jest.restoreAllMocks());

	/** Taps First, shows `labels` after `delayMs`, and taps Second at the same point. */
	async function tapAcrossChange(initialLabels, labels, delayMs) {
		await render(<>{renderButtons(initialLabels)}</>);
		await tapAfter(DELIBERATE_TAP_GAP_MS, getButton('First'));
		nowMs += delayMs;
		await screen.rerender(<>{renderButtons(labels)}</>);
		nowMs += LATE_TAP_GAP_MS - delayMs;
		await tapAfter(LATE_TAP_GAP_MS, getButton('Second'));
	}

	test('ignores a tap within the timeout of being mounted', async () => {
		await tapAcrossChange(['First'], ['First', 'Second'], 200);
		expect(pressedLabels).toEqual(['First']);
	});

	test('ignores a tap within the timeout of being uncovered', async () => {
		await tapAcrossChange(['First', 'Second'], ['Second'], 200);
		expect(pressedLabels).toEqual(['First']);
	});

	test('takes a tap once it has been shown for the timeout', async () => {
		await tapAcrossChange(['First'], ['Second'], 50);
		expect(pressedLabels).toEqual(['First', 'Second']);
	});
});
