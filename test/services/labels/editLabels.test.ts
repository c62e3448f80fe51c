import { EMPTY_FILTER } from '@/lib/deck/cardFilter';
import { readCardFilter, saveCardFilter } from '@/services/labels/cardFilter';
import { listAllLabels, removeLabel, renameLabel, toggleTagWeekday } from '@/services/labels/editLabels';
import { buildTestCard, buildTestSeries, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const DONE_FIELDS = { status: 'done', doneAt: '2027-01-06T12:00:00.000Z', doneDate: '2027-01-06' } as const;
const WEEKEND = [6, 7];

function startLabeledApp(tagSchedules = []) {
	const series = buildTestSeries('series', { freq: 'weekly', startDate: '2027-01-15' }, { tags: ['café'] });
	const cards = [
		buildTestCard('open', { tags: ['café', 'Home'], people: ['Lin'] }),
		buildTestCard('done', { ...DONE_FIELDS, tags: ['CAFÉ'] }),
		buildTestCard('burned', { status: 'burned', burnedAt: '2027-01-11T12:00:00.000Z', tags: ['café'] }),
		buildTestCard('other', { tags: ['cafés'], people: ['café'], delegatedTo: 'lin' }),
		...series.cards,
	];
	const rows = { cards, rules: series.rules, steps: buildTestSteps('done', ['Grind']) };
	return startTestApp({ rows, settings: { tagSchedules } });
}

async function readFieldById(app, name) {
	return Object.fromEntries((await app.readRows()).cards.map(card => [card.id, card[name]]));
}

test('a label is counted over cards of every status, in any letter case', async () => {
	const app = await startLabeledApp();
	expect((await listAllLabels(app.context))[0]).toMatchObject({ key: '#café', cardCount: 4 });
});

test('a tag that has only a schedule is listed', async () => {
	const app = await startTestApp({ settings: { tagSchedules: [{ tag: 'garden', weekdays: WEEKEND }] } });
	expect(await listAllLabels(app.context)).toMatchObject([{ label: '#garden', cardCount: 0 }]);
});

test('renaming a tag changes open, done and burned cards and templates', async () => {
	const app = await startLabeledApp();
	await renameLabel(app.context, '#café', ' #coffee ');
	expect(await readFieldById(app, 'tags')).toEqual({
		open: ['coffee', 'Home'],
		done: ['coffee'],
		burned: ['coffee'],
		series: ['coffee'],
		other: ['cafés'],
	});
});

test('renaming does not count as touching the cards', async () => {
	const app = await startLabeledApp();
	const expectedInstants = await readFieldById(app, 'lastTouchedAt');
	await renameLabel(app.context, '#café', 'coffee');
	expect(await readFieldById(app, 'lastTouchedAt')).toEqual(expectedInstants);
});

test('a merge leaves one tag, spelled as the target', async () => {
	const app = await startLabeledApp();
	await renameLabel(app.context, '#café', 'home');
	expect(await readFieldById(app, 'tags')).toMatchObject({ open: ['Home'], done: ['Home'] });
});

test('renaming a person also renames the delegate', async () => {
	const app = await startLabeledApp();
	await renameLabel(app.context, '@Lin', 'Lin Wei');
	expect(await readFieldById(app, 'delegatedTo')).toMatchObject({ other: 'Lin Wei', open: null });
});

test('removing a person ends the wait for that person', async () => {
	const app = await startLabeledApp();
	await removeLabel(app.context, '@Lin');
	expect(await app.getCard('other')).toMatchObject({ delegatedTo: null, people: ['café'] });
});

test('undo restores every row', async () => {
	const app = await startLabeledApp();
	const expectedRows = await app.readRows();
	await removeLabel(app.context, '#café');
	await app.undo();
	expect(await app.readRows()).toEqual(expectedRows);
});

test('an empty name is refused', async () => {
	const app = await startLabeledApp();
	expect(await renameLabel(app.context, '#café', ' # ')).toEqual({ status: 'failed' });
});

test('a removed tag leaves the filter', async () => {
	const app = await startLabeledApp();
	await saveCardFilter(app.context, { included: ['#café'], excluded: [] });
	await removeLabel(app.context, '#Café');
	expect(readCardFilter(app.context)).toEqual(EMPTY_FILTER);
});

test('undoing a rename restores the filter', async () => {
	const app = await startLabeledApp();
	const filter = { included: ['#café'], excluded: [] };
	await saveCardFilter(app.context, filter);
	await renameLabel(app.context, '#café', 'coffee');
	await app.undo();
	expect(readCardFilter(app.context)).toEqual(filter);
});

describe('the days of a tag', () => {
	const schedule = { tag: 'café', weekdays: WEEKEND };
	const getSchedules = app => app.state.tables.settings.tagSchedules;

	test('follow a rename', async () => {
		const app = await startLabeledApp([schedule]);
		await renameLabel(app.context, '#café', 'coffee');
		expect(getSchedules(app)).toEqual([{ tag: 'coffee', weekdays: WEEKEND }]);
	});

	test('do not pass to the target of a merge', async () => {
		const app = await startLabeledApp([schedule]);
		await renameLabel(app.context, '#café', 'home');
		expect(getSchedules(app)).toEqual([]);
	});

	test('are removed with the tag', async () => {
		const app = await startLabeledApp([schedule]);
		await removeLabel(app.context, '#café');
		expect(getSchedules(app)).toEqual([]);
	});

	test('are not stored once all seven are on', async () => {
		const app = await startLabeledApp([{ tag: 'café', weekdays: [1, 2, 3, 4, 5, 6] }]);
		await toggleTagWeekday(app.context, 'Café', 7);
		expect(getSchedules(app)).toEqual([]);
	});

	test('keep their last day', async () => {
		const app = await startLabeledApp([{ tag: 'café', weekdays: [7] }]);
		await toggleTagWeekday(app.context, 'café', 7);
		expect(getSchedules(app)).toEqual([{ tag: 'café', weekdays: [7] }]);
	});
});
