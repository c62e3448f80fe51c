import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export async function pressControl(role, name) {
	await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
	return pressControl('button', name);
}

export async function replaceText(label, text) {
	await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `actionName` is `increment` or `decrement`. */
export function adjustWheel(name, actionName) {
	return fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}
