import { LAST_ACTIVE_DATE_FLAG, PREVIOUS_ACTIVE_DATE_FLAG } from '@/config/today';
import { listMissedPlans } from '@/lib/deal/undealtCards';
import { clearMissedPlans, distributeMissedPlans } from '@/services/hand/catchUp';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

/** One card fills the hand, so the missed plans stay outside it. */
function startWithMissedPlans(fieldsList) {
	const cards = fieldsList.map((fields, index) =>
		buildTestCard(`plan ${index}`, { plannedDate: '2027-01-05', ...fields }),
	);
	const dealtCard = buildTestCard('dealt', { pinnedDate: '2027-01-13' });
	return startTestApp({ rows: { cards: [dealtCard, ...cards] }, settings: { dealSize: 1 } });
}

describe.each([distributeMissedPlans, clearMissedPlans])('%p', catchUp => {
	test('leaves no missed plan', async () => {
		const app = await startWithMissedPlans([{}, {}, {}]);
		await catchUp(app.context);
		expect(app.select(listMissedPlans)).toEqual([]);
	});

	test('keeps deadlines', async () => {
		const app = await startWithMissedPlans([{ dueAt: '2027-02-01T09:00' }]);
		await catchUp(app.context);
		expect((await app.getCard('plan 0')).dueAt).toBe('2027-02-01T09:00');
	});

	test('is reversed by one undo', async () => {
		const app = await startWithMissedPlans([{}, {}, {}]);
		const expectedRows = await app.readRows();
		await catchUp(app.context);
		await app.undo();
		expect(await app.readRows()).toEqual(expectedRows);
	});
});

test.each([
	['keeps a time before the deadline', '08:00', '08:00'],
	['drops a time after the deadline', '15:00', null],
])('distributing %s', async (_, plannedTime, expectedTime) => {
	const app = await startWithMissedPlans([{ plannedTime, dueAt: '2027-01-14T09:00' }]);
	await distributeMissedPlans(app.context);
	expect(await app.getCard('plan 0')).toMatchObject({ plannedDate: '2027-01-14', plannedTime: expectedTime });
});

test('a launch records the previous date of use', async () => {
	const app = await startTestApp();
	await app.relaunch('2027-01-20T09:00');
	await app.relaunch('2027-01-20T10:00');
	expect(app.state.flags[PREVIOUS_ACTIVE_DATE_FLAG]).toBe('2027-01-13');
});

test('a date in the background does not count as use', async () => {
	const app = await startTestApp();
	app.fakes.lifecycle.setForeground(false);
	await app.relaunch('2027-01-20T09:00');
	expect(app.state.flags[LAST_ACTIVE_DATE_FLAG]).toBe('2027-01-13');
});
