import { act, fireEvent, screen } from 'expo-router/testing-library';

import { buildDeadline } from '@/lib/cards/deadline';
import { DAY_PALETTE } from '@/styles/palettes';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const RUN_SERIES = buildTestSeries('Run', { freq: 'weekly', byWeekday: [4], startDate: '2027-01-14' });

const renderCalendar = options => renderApp({ path: '/calendar', ...options });
const getButton = name => screen.getByRole('button', { name });

async function showMonth(app, name = 'Month', height = 600) {
	await fireEvent.press(screen.getByRole('radio', { name }));
	await fireEvent(screen.getByTestId('month-view'), 'layout', { nativeEvent: { layout: { width: 366, height } } });
	await app.waitUntilIdle();
}

const showList = () => fireEvent.press(screen.getByRole('radio', { name: 'List' }));

describe('week', () => {
	test('only the selected day shows titles', async () => {
		const cards = ['2027-01-13', '2027-01-14'].map(plannedDate => buildTestCard(`On ${plannedDate}`, { plannedDate }));
		await renderCalendar({ rows: { cards } });
		await pressButton(/^Thursday 14 January/);
		expect(screen.getAllByText(/^On /).map(text => text.props.children)).toEqual(['On 2027-01-14']);
	});

	test('a press on the selected day lists its cards', async () => {
		await renderCalendar({ rows: { cards: [buildTestCard('Visa', { plannedDate: '2027-01-13' })] } });
		await pressButton(/^Wednesday 13 January/);
		expect(await screen.findByRole('button', { name: 'Move Visa' })).toBeOnTheScreen();
	});

	test('a timed deadline turns red when its time passes', async () => {
		const app = await renderCalendar({ rows: { cards: [buildTestCard('Tax', buildDeadline('2027-01-13', '11:00'))] } });
		await app.setClock('2027-01-13T11:01');
		expect(getButton(/^Tax, due/)).toHaveStyle({ backgroundColor: DAY_PALETTE.actionDelete });
	});

	test('it starts on the first weekday of the phone', async () => {
		await renderCalendar({ prepare: ({ device }) => (device.locale = { ...device.locale, firstWeekday: 7 }) });
		expect(screen.getByText('10–16 Jan')).toBeOnTheScreen();
	});

	test('before the day starts, the now-line is in the week of the calendar date', async () => {
		await renderCalendar({ now: '2027-01-18T01:00', settings: { dayStartTime: '04:00' } });
		await pressButton('Next week');
		expect(screen.getByRole('img', { name: 'Now, 01:00' })).toBeOnTheScreen();
	});

	test('plans, deadlines, repeats and done cards have distinct names', async () => {
		const cards = [
			...RUN_SERIES.cards,
			buildTestCard('Call', { plannedDate: '2027-01-13', plannedTime: '15:00' }),
			buildTestCard('Tax', buildDeadline('2027-01-15', null)),
			buildTestCard('Sync', {
				plannedDate: '2027-01-11',
				status: 'done',
				doneAt: '2027-01-11T15:00:00.000Z',
				doneDate: '2027-01-11',
			}),
		];
		await renderCalendar({ rows: { ...RUN_SERIES, cards } });
		expect(getButton(/^Call, planned, Today/)).toBeOnTheScreen();
		expect(getButton(/^Tax, due, Fri/)).toBeOnTheScreen();
		expect(getButton('Run, repeats, Tomorrow')).toBeOnTheScreen();
		expect(getButton(/^Sync, done, Mon/)).toBeOnTheScreen();
	});

	test('the now-line follows the clock', async () => {
		const app = await renderCalendar();
		await app.setClock('2027-01-13T10:30');
		expect(screen.getByRole('img', { name: /^Now, 10:30/ })).toBeOnTheScreen();
	});

	test('the week follows midnight into Monday', async () => {
		const app = await renderCalendar({ now: '2027-01-17T23:59' });
		await app.setClock('2027-01-18T00:01');
		expect(getButton(/^Monday.* 18\b/)).toBeOnTheScreen();
	});

	test('Today returns from another week', async () => {
		await renderCalendar();
		await pressButton('Next week');
		expect(screen.queryByRole('img', { name: /^Now/ })).toBeNull();
		await pressButton('Go to today');
		expect(screen.getByRole('img', { name: /^Now/ })).toBeOnTheScreen();
	});

	test('opening a future occurrence does not store it', async () => {
		const app = await renderCalendar({ rows: RUN_SERIES });
		await pressButton('Run, repeats, Tomorrow');
		expect(app.router.getPathname()).toBe('/card/Run_2027-01-14');
		expect((await app.readRows()).cards).toHaveLength(1);
	});

	test('the Move accessibility action moves only that occurrence', async () => {
		await renderCalendar({ rows: RUN_SERIES });
		await fireEvent(getButton('Run, repeats, Tomorrow'), 'accessibilityAction', {
			nativeEvent: { actionName: 'move' },
		});
		await pressButton('Weekend');
		expect(getButton(/^Run, planned, Sat/)).toBeOnTheScreen();
		await pressButton('Next week');
		expect(getButton(/^Run, repeats, Thu/)).toBeOnTheScreen();
	});

	test('the overflow count opens every card of the day', async () => {
		const cards = ['A', 'B', 'C', 'D', 'E'].map(title => buildTestCard(title, { plannedDate: '2027-01-15' }));
		await renderCalendar({ rows: { cards } });
		await pressButton(/^3 more on Friday/);
		expect(await screen.findByRole('button', { name: 'Move E' })).toBeOnTheScreen();
	});
});

describe('list', () => {
	test('a day states its estimated load', async () => {
		const cards = [45, 30].map(estimateMin =>
			buildTestCard(`${estimateMin}`, { plannedDate: '2027-01-14', estimateMin }),
		);
		await renderCalendar({ rows: { cards } });
		await showList();
		expect(await screen.findByRole('button', { name: 'Thursday 14 January, 2 cards, about 75 min' })).toBeOnTheScreen();
	});

	test('the Move accessibility action moves a card', async () => {
		await renderCalendar({ rows: { cards: [buildTestCard('Visa', { plannedDate: '2027-01-13' })] } });
		await showList();
		const row = await screen.findByRole('button', { name: /^Visa/ });
		await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'move' } });
		await pressButton('Tomorrow');
		expect(await screen.findByRole('button', { name: 'Visa, planned, Tomorrow' })).toBeOnTheScreen();
	});

	test('a day whose cards the filter hides is not called free', async () => {
		const cards = [
			buildTestCard('Visa', { plannedDate: '2027-01-13' }),
			buildTestCard('Report', { plannedDate: '2027-01-14', tags: ['work'] }),
		];
		await renderCalendar({ rows: { cards } });
		await showList();
		await pressButton(/^#work/);
		expect(screen.getAllByText('No matches')[0]).toBeOnTheScreen();
	});

	test('without dated cards it offers to add one', async () => {
		await renderCalendar();
		await showList();
		expect(screen.getByRole('heading', { name: 'Wide open' })).toBeOnTheScreen();
	});
});

describe('month', () => {
	test('the occurrences of daily series are one mark a day', async () => {
		const series = ['Pills', 'Walk'].map(title => buildTestSeries(title, { freq: 'daily', startDate: '2027-01-29' }));
		const rows = { rules: series.flatMap(({ rules }) => rules), cards: series.flatMap(({ cards }) => cards) };
		await showMonth(await renderCalendar({ rows }));
		expect(screen.getAllByTestId('daily-mark')).toHaveLength(3);
		expect(screen.queryByRole('button', { name: /repeats/ })).toBeNull();
	});

	test('the next month is mounted ahead, hidden from screen readers', async () => {
		const app = await renderCalendar({ rows: { cards: [buildTestCard('Visa', { plannedDate: '2027-02-10' })] } });
		await showMonth(app);
		await app.advanceTimers(1000);
		expect(screen.getByText('Visa', { includeHiddenElements: true })).not.toBeVisible();
	});

	test('a month that was mounted ahead shows a later change', async () => {
		const app = await renderCalendar();
		await showMonth(app);
		await app.advanceTimers(1000);
		await act(() => app.addCard({ title: 'Visa', plannedDate: '2027-02-10' }));
		await pressButton('Next month');
		expect(getButton('Visa, planned, Wed 10 Feb')).toBeOnTheScreen();
	});

	test('a cell with one line shows a card above the overflow count', async () => {
		const cards = ['A', 'B', 'C'].map(title => buildTestCard(title, { plannedDate: '2027-01-20' }));
		await showMonth(await renderCalendar({ rows: { cards }, settings: { language: 'zh-Hans' } }), '月', 310);
		expect(screen.getByText('+2')).toBeOnTheScreen();
	});

	test('a press on the selected day opens its sheet', async () => {
		await showMonth(await renderCalendar());
		await pressButton(/^Wednesday 13 January/);
		expect(await screen.findByRole('heading', { name: 'Wednesday 13 January' })).toBeOnTheScreen();
	});

	test('in Chinese a rest day keeps its lunar label', async () => {
		const app = await renderCalendar({
			now: '2027-02-01T09:00',
			settings: { language: 'zh-Hans', holidaysOn: true },
			prepare: fakes => (fakes.permissions.statuses.calendar = 'granted'),
		});
		await showMonth(app, '月');
		expect(getButton(/^2月5日/)).toHaveTextContent('5休除夕');
	});

	test('selecting a day shows its lunar date and its cards', async () => {
		const app = await renderCalendar({ rows: { cards: [buildTestCard('Visa', { plannedDate: '2027-01-30' })] } });
		await showMonth(app);
		await pressButton(/^Saturday.* 30\b.*1 card/);
		expect(screen.getByText(/Lunar 12\/23/)).toBeOnTheScreen();
		expect(await screen.findByRole('button', { name: 'Move Visa' })).toBeOnTheScreen();
	});

	test('a day outside the lunar table shows a note', async () => {
		await showMonth(await renderCalendar({ now: '2101-06-01T09:00' }));
		expect(screen.getByText(/Lunar dates cover 1900 to 2100/)).toBeOnTheScreen();
	});
});

test.each([
	['zh-Hans', 1],
	['en', 0],
])('in %s the lunar day label appears %i times', async (language, expectedCount) => {
	await renderCalendar({ settings: { language } });
	expect(screen.queryAllByText('初六')).toHaveLength(expectedCount);
});
