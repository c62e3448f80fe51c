import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const DELIBERATE_TAP_GAP_MS = 1000;
export const DOUBLE_TAP_GAP_MS = 250;

let lastTapTime = 0;

export async function pressControl(role, name) {
	await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
	return pressControl('button', name);
}

/** Testing Library's presses carry no time, so each counts as deliberate. This one starts `gapMs` after the last. */
export function tapAfter(gapMs, element, { x = 0, y = 0 } = {}) {
	lastTapTime += gapMs;
	return fireEvent.press(element, { timeStamp: lastTapTime, nativeEvent: { pageX: x, pageY: y } });
}

/** Taps `element`, then at the same point the element that `getSecondElement` returns by then. */
export async function doubleTap(element, getSecondElement = () => element) {
	await tapAfter(DELIBERATE_TAP_GAP_MS, element);
	await tapAfter(DOUBLE_TAP_GAP_MS, await getSecondElement());
}

export async function replaceText(label, text) {
	await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `actionName` is `increment` or `decrement`. */
export function adjustWheel(name, actionName) {
	return fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}
