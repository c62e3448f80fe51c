import { screen, within } from 'expo-router/testing-library';

import { listOpenCards } from '@/lib/deck/listOpenCards';
import { buildTestCard } from '@/test/support/builders';
import { adjustWheel, pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

async function openBuilder(plannedDate = '2027-01-13') {
	const app = await renderApp({ path: '/card/Rent', rows: { cards: [buildTestCard('Rent', { plannedDate })] } });
	await pressControl('button', /^Repeat/);
	return app;
}

function listPreviewedDays() {
	const items = within(screen.getByLabelText('Next dates')).getAllByRole('listitem');
	return items.map(item => Number(/\d+/.exec(item.props['aria-label'])[0]));
}

test('the sentence and the next dates follow the chosen weekdays', async () => {
	await openBuilder();
	await pressControl('checkbox', 'Monday');
	expect(screen.getByText('Every Monday and Wednesday')).toBeOnTheScreen();
	expect(listPreviewedDays()).toEqual([13, 18, 20, 25]);
});

test('the 31st previews the last day of shorter months and says so', async () => {
	await openBuilder('2027-01-31');
	await pressControl('radio', 'Month');
	expect(listPreviewedDays()).toEqual([31, 28, 31, 30]);
	expect(screen.getByText('A month without this day uses its last day.')).toBeOnTheScreen();
});

test('a lunar rule outside the table cannot be set, and says why', async () => {
	await openBuilder('2101-06-01');
	await pressControl('radio', 'Lunar');
	expect(screen.getByText(/^Lunar dates cover 1900 to 2100/)).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Set repeat' })).toBeDisabled();
});

test('the last weekday of the month is saved as one rule', async () => {
	const app = await openBuilder();
	await pressControl('radio', 'Month');
	await pressControl('radio', 'Weekday');
	await pressControl('radio', 'Last');
	await pressControl('switch', 'Any day, Monday to Friday');
	await pressControl('button', 'Set repeat');
	await app.waitUntilIdle();
	expect((await app.readRows()).rules).toMatchObject([{ freq: 'monthly', byWeekday: [1, 2, 3, 4, 5], bySetPos: -1 }]);
});

test('a repeat can count from completion', async () => {
	const app = await openBuilder();
	await pressControl('switch', 'Count from when it’s done');
	expect(screen.getByText('1 week after it’s done')).toBeOnTheScreen();
	await pressControl('button', 'Set repeat');
	await app.waitUntilIdle();
	expect((await app.readRows()).rules).toMatchObject([{ isCompletionBased: true, byWeekday: [] }]);
});

describe('a card that is due on 25 January', () => {
	async function chooseMonthDay(actionName, stepCount) {
		const cards = [buildTestCard('Visa', { dueAt: '2027-01-25T23:59', isDueAllDay: true })];
		const app = await renderApp({ path: '/card/Visa', rows: { cards } });
		await pressControl('button', /^Repeat/);
		await pressControl('radio', 'Month');
		await pressControl('button', /^Day, /);
		for (let index = 0; index < stepCount; index += 1) await adjustWheel('Day', actionName);
		await pressControl('button', /^Set$|^Done$/);
		await app.advanceTimers(1000);
		return app;
	}

	test('keeps its deadline when it repeats on the 20th', async () => {
		const app = await chooseMonthDay('decrement', 5);
		await pressControl('button', 'Set repeat');
		await app.waitUntilIdle();
		expect(app.select(listOpenCards)).toMatchObject([{ plannedDate: '2027-01-20', dueAt: '2027-01-25T23:59' }]);
	});

	test('previews that repeating on the 28th moves its deadline', async () => {
		await chooseMonthDay('increment', 3);
		expect(screen.getByText(/^The deadline moves to .*28 Jan/)).toBeOnTheScreen();
	});
});

test('a weekly rule can follow China’s workdays', async () => {
	const app = await openBuilder();
	await pressControl('switch', 'China’s workdays');
	await pressControl('button', 'Set repeat');
	await app.waitUntilIdle();
	expect((await app.readRows()).rules).toMatchObject([{ byWeekday: [1, 2, 3, 4, 5], usesHolidayCalendar: true }]);
});

test('going back saves nothing', async () => {
	const app = await openBuilder();
	await pressControl('button', 'Back');
	await app.waitUntilIdle();
	expect((await app.readRows()).rules).toEqual([]);
});
