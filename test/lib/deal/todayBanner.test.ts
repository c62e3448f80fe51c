import { BANNER_DISMISSED_FLAGS, PREVIOUS_ACTIVE_DATE_FLAG } from '@/config/today';
import { createMoment } from '@/lib/dates/localTime';
import { selectTodayBanner } from '@/lib/deal/todayBanner';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const TODAY = '2027-01-13';
const SUNDAY = '2027-01-17';

function selectBanner(dateTime, rows, { settings = {}, flags = {}, backupNotice = null } = {}) {
	const tables = buildTables(rows, settings);
	const now = createMoment(new Date(dateTime), tables.settings.dayStartTime);
	return selectTodayBanner({ tables, now, flags, backupNotice });
}

function buildMissedPlans(count) {
	const fields = { plannedDate: '2026-12-05', createdAt: '2026-12-01T12:00:00.000Z' };
	return Array.from({ length: count }, (_, index) => buildTestCard(`plan ${index}`, fields));
}

describe('a timed card', () => {
	const cards = ['10:00', '11:00'].map(time => buildTestCard(time, { plannedDate: TODAY, plannedTime: time }));

	test.each([
		['07:59', undefined],
		['08:00', '10:00'],
		['10:29', '10:00'],
		['10:30', '11:00'],
		['18:00', '11:00'],
	])('at %s the banner shows the card at %s', (time, expectedTitle) => {
		expect(selectBanner(`${TODAY}T${time}`, { cards })?.card.title).toBe(expectedTitle);
	});

	test.each([
		['done', { status: 'done' }],
		['snoozed', { snoozeUntil: '2027-01-14' }],
		['planned for yesterday', { plannedDate: '2027-01-12' }],
	])('is not shown when it is %s', (_, fields) => {
		expect(selectBanner(`${TODAY}T09:41`, { cards: [{ ...cards[0], ...fields }] })).toBeNull();
	});

	test('leaves once the next one is nearer, also while that is more than two hours ahead', () => {
		const rows = { cards: [cards[0], buildTestCard('tablet', { plannedDate: TODAY, plannedTime: '22:30' })] };
		expect(selectBanner(`${TODAY}T18:00`, rows)).toBeNull();
	});

	test('may be a virtual occurrence', () => {
		const rows = buildTestSeries('tablets', { freq: 'daily', startDate: TODAY }, { plannedTime: '10:00' });
		expect(selectBanner(`${TODAY}T09:41`, rows)).toMatchObject({ kind: 'timedCard', minutesUntil: 19 });
	});

	test('before a later day start is counted in real time', () => {
		const rows = { cards: [buildTestCard('call', { plannedDate: '2027-01-14', plannedTime: '01:00' })] };
		expect(selectBanner(`${TODAY}T23:30`, rows, { settings: { dayStartTime: '04:00' } }).minutesUntil).toBe(90);
	});
});

test.each([
	[3, 5, 'catchUp'],
	[2, 5, undefined],
	[3, 4, undefined],
])('after %i days with %i missed plans the banner is %s', (dayCount, cardCount, expectedKind) => {
	const flags = { [PREVIOUS_ACTIVE_DATE_FLAG]: `2027-01-${13 - dayCount}` };
	expect(selectBanner(`${TODAY}T09:00`, { cards: buildMissedPlans(cardCount) }, { flags })?.kind).toBe(expectedKind);
});

describe('tomorrow’s hand', () => {
	const rows = { cards: [buildTestCard('a')] };

	test.each([
		[`${TODAY}T19:59`, undefined],
		[`${TODAY}T20:00`, 'nextHand'],
		['2027-01-14T01:00', 'nextHand'],
		['2027-01-14T04:00', undefined],
	])('at %s, closing at 22:00 and starting at 04:00, the banner is %s', (dateTime, expectedKind) => {
		expect(selectBanner(dateTime, rows, { settings: { dayStartTime: '04:00' } })?.kind).toBe(expectedKind);
	});

	test('is not offered for an empty deck', () => {
		expect(selectBanner(`${TODAY}T21:00`, {})).toBeNull();
	});

	test('is not offered once picks are kept', () => {
		expect(selectBanner(`${TODAY}T21:00`, { cards: [buildTestCard('a', { pinnedDate: '2027-01-14' })] })).toBeNull();
	});
});

describe('when several banners apply', () => {
	const kinds = ['catchUp', 'nextHand', 'triage', 'backup'];

	function selectKind(dismissedKinds, dismissedDate, otherCards = []) {
		const flags = Object.fromEntries(dismissedKinds.map(kind => [BANNER_DISMISSED_FLAGS[kind], dismissedDate]));
		flags[PREVIOUS_ACTIVE_DATE_FLAG] = '2027-01-01';
		const rows = { cards: [...buildMissedPlans(5), ...otherCards] };
		return selectBanner(`${SUNDAY}T21:00`, rows, { flags, backupNotice: 'due' })?.kind;
	}

	test('a timed card comes first', () => {
		const card = buildTestCard('call', { plannedDate: SUNDAY, plannedTime: '21:30' });
		expect(selectKind([], SUNDAY, [card])).toBe('timedCard');
	});

	test.each([0, 1, 2, 3, 4])('dismissing the first %i shows the next', count => {
		expect(selectKind(kinds.slice(0, count), SUNDAY)).toBe(kinds[count]);
	});

	test('a dismissal on an earlier date does not count', () => {
		expect(selectKind(kinds, '2027-01-16')).toBe('catchUp');
	});
});
