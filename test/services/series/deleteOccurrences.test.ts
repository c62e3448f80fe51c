import { completeCard } from '@/services/cards/completeCard';
import { purgeCard } from '@/services/cards/purgeCards';
import { rescheduleCard } from '@/services/cards/rescheduleCard';
import { listDeletedCards, restoreCard, softDeleteCard } from '@/services/cards/softDeleteCard';
import { updateCard } from '@/services/cards/updateCard';

import { DAILY, listCalendarDates, listOpenIds, startSeriesApp, WEDNESDAYS } from './startSeriesApp';

const FOUR_DAYS = { ...DAILY, count: 4 };

async function listDeletedIds(app) {
	return (await listDeletedCards(app.context)).map(card => card.id).sort();
}

describe('only this', () => {
	async function deleteSecondOccurrence() {
		const app = await startSeriesApp(FOUR_DAYS);
		await softDeleteCard(app.context, 's_2027-01-14', 'single');
		await app.relaunch();
		return app;
	}

	test('removes that date and does not extend the count', async () => {
		expect(listCalendarDates(await deleteSecondOccurrence())).toEqual(['01-13', '01-15', '01-16']);
	});

	test('stays deleted after it is purged', async () => {
		const app = await deleteSecondOccurrence();
		await purgeCard(app.context, 's_2027-01-14');
		expect(listCalendarDates(app)).toEqual(['01-13', '01-15', '01-16']);
	});

	test('returns when it is restored', async () => {
		const app = await deleteSecondOccurrence();
		await restoreCard(app.context, 's_2027-01-14');
		expect(listCalendarDates(app)).toEqual(['01-13', '01-14', '01-15', '01-16']);
	});
});

test.each([
	['single', ['s_2027-01-14']],
	['following', []],
])('deleting today’s occurrence with scope %s does not restore yesterday’s', async (scope, expectedIds) => {
	const app = await startSeriesApp({ ...DAILY, startDate: '2027-01-01' });
	await softDeleteCard(app.context, 's_2027-01-13', scope);
	await app.relaunch();
	expect(listOpenIds(app)).toEqual(expectedIds);
});

describe('this and following', () => {
	test('ends the rule on the day before', async () => {
		const app = await startSeriesApp(DAILY);
		await softDeleteCard(app.context, 's_2027-01-16', 'following');
		expect((await app.readRows()).rules).toMatchObject([{ until: '2027-01-15' }]);
	});

	test('ends the rule before the date to which the card was moved', async () => {
		const app = await startSeriesApp(WEDNESDAYS);
		await rescheduleCard(app.context, 's_2027-01-13', '2027-01-30', null);
		await softDeleteCard(app.context, 's_2027-01-13', 'following');
		expect(listCalendarDates(app)).toEqual(['01-20', '01-27']);
	});

	test('does not restore a lapsed occurrence after the purge', async () => {
		const app = await startSeriesApp({ ...DAILY, startDate: '2027-01-01' });
		await softDeleteCard(app.context, 's_2027-01-13', 'following');
		await purgeCard(app.context, 's_2027-01-13');
		expect(listOpenIds(app)).toEqual([]);
	});

	test('burns later stored occurrences', async () => {
		const app = await startSeriesApp(DAILY);
		await updateCard(app.context, 's_2027-01-20', { notes: 'edited' });
		await softDeleteCard(app.context, 's_2027-01-16', 'following');
		expect(await listDeletedIds(app)).toEqual(['s_2027-01-16', 's_2027-01-20']);
	});

	test('leaves a completed occurrence as it is', async () => {
		const app = await startSeriesApp(DAILY);
		await completeCard(app.context, 's_2027-01-20');
		const expectedCard = await app.getCard('s_2027-01-20');
		await softDeleteCard(app.context, 's_2027-01-16', 'following');
		expect(await app.getCard('s_2027-01-20')).toEqual(expectedCard);
	});
});

describe('the whole series', () => {
	async function deleteSeries() {
		const app = await startSeriesApp(FOUR_DAYS);
		await completeCard(app.context, 's_2027-01-14');
		await softDeleteCard(app.context, 's_2027-01-13', 'series');
		await app.relaunch();
		return app;
	}

	test('has no occurrences', async () => {
		expect(listCalendarDates(await deleteSeries())).toEqual([]);
	});

	test('is listed as one burned card', async () => {
		expect(await listDeletedIds(await deleteSeries())).toEqual(['s']);
	});

	test('returns without an occurrence that was deleted by itself just before', async () => {
		const app = await startSeriesApp(FOUR_DAYS);
		await softDeleteCard(app.context, 's_2027-01-14', 'single');
		await softDeleteCard(app.context, 's_2027-01-13', 'series');
		await restoreCard(app.context, 's');
		expect(listCalendarDates(app)).toEqual(['01-13', '01-15', '01-16']);
	});

	test('resumes when it is restored', async () => {
		const app = await deleteSeries();
		await restoreCard(app.context, 's');
		expect(listCalendarDates(app)).toEqual(['01-13', '01-15', '01-16']);
	});

	test('leaves only its completed occurrences, unlinked, when it is purged', async () => {
		const app = await deleteSeries();
		await purgeCard(app.context, 's');
		const cards = [{ status: 'done', ruleId: null, occurrenceDate: null }];
		expect(await app.readRows()).toMatchObject({ rules: [], exceptions: [], cards });
	});
});
