import { getRangeKey } from '@/lib/calendar/calendarRange';
import { readDoneCardsByRange } from '@/services/calendar/readDoneCardsByRange';
import { completeCard } from '@/services/cards/completeCard';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const WEEK = { start: '2027-01-11', end: '2027-01-17' };
const NEXT_WEEK = { start: '2027-01-18', end: '2027-01-24' };

async function readWeek(app, otherRanges = []) {
	return (await readDoneCardsByRange(app.context, [WEEK, ...otherRanges])).get(getRangeKey(WEEK));
}

test('a range that was just read keeps its list', async () => {
	const app = await startTestApp();
	expect(await readWeek(app)).toBe(await readWeek(app, [NEXT_WEEK]));
});

test('a range is read again after a write', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Visa', { plannedDate: '2027-01-15' })] } });
	await readWeek(app);
	await completeCard(app.context, 'Visa');
	expect(await readWeek(app)).toMatchObject([{ title: 'Visa' }]);
});
