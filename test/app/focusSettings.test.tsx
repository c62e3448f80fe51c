import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/test/support/renderApp';

const getCalendarSwitch = () => screen.getByRole('switch', { name: 'Log to my calendar' });

async function turnOnCalendarLog(prepare = undefined) {
	const app = await renderApp({ path: '/settings', prepare });
	await userEvent.press(getCalendarSwitch());
	await app.waitUntilIdle();
	return app;
}

test('the default length is set on its wheel', async () => {
	await renderApp({ path: '/settings' });
	await userEvent.press(screen.getByRole('button', { name: 'Length, 25 min' }));
	await fireEvent(screen.getByRole('adjustable', { name: 'Focus length' }), 'accessibilityAction', {
		nativeEvent: { actionName: 'increment' },
	});
	await userEvent.press(screen.getByRole('button', { name: 'Set' }));
	expect(await screen.findByRole('button', { name: 'Length, 30 min' })).toBeOnTheScreen();
});

test('turning the calendar log on asks for the permission', async () => {
	const app = await turnOnCalendarLog();
	expect(app.fakes.permissions.promptedNames).toEqual(['calendar']);
	expect(getCalendarSwitch()).toBeChecked();
});

test('a denied permission leaves the switch off and says why', async () => {
	await turnOnCalendarLog(fakes => (fakes.permissions.promptAnswers.calendar = 'denied'));
	expect(getCalendarSwitch()).not.toBeChecked();
	expect(screen.getByText('Calendar access is off, so sessions are kept only here.')).toBeOnTheScreen();
});

test.each([
	['Log there', true],
	['Cancel', false],
])('answering %s about iCloud sets logging to %s', async (name, isOn) => {
	const app = await turnOnCalendarLog(fakes => (fakes.focusCalendar.syncedAccountName = 'iCloud'));
	await userEvent.press(screen.getByRole('button', { name }));
	await app.waitUntilIdle();
	expect(app.state.tables.settings.focusCalendarOn).toBe(isOn);
});
