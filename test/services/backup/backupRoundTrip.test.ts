import fc from 'fast-check';

import { readContents } from '@/db/rowSet';
import { checkIntegrity } from '@/lib/backup/checkIntegrity';
import { addDays } from '@/lib/dates/localDate';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { readBackupFile } from '@/lib/import/readBackupFile';
import { runQuery } from '@/services/actions/runQuery';
import { stopApp } from '@/services/app/initializeApp';
import { deleteAllData } from '@/services/backup/deleteAllData';
import { backupExporter, exportData } from '@/services/backup/exportData';
import { mergeBackup, replaceWithBackup } from '@/services/backup/importBackup';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { createCards } from '@/services/cards/createCards';
import { purgeCard } from '@/services/cards/purgeCards';
import { postponeCard } from '@/services/cards/rescheduleCard';
import { snoozeCard } from '@/services/cards/snoozeCard';
import { restoreCard, softDeleteCard } from '@/services/cards/softDeleteCard';
import { appendSteps } from '@/services/cards/steps';
import { updateCard } from '@/services/cards/updateCard';
import { startFocus } from '@/services/focus/sessionActions';
import { addCardToHand } from '@/services/hand/addCardToHand';
import { setRecurrence } from '@/services/series/seriesActions';
import { updateSettings } from '@/services/settings/updateSettings';
import { createImportFile } from '@/test/fakes/import/FakeFilePicker';
import { buildLinkedRows } from '@/test/support/backupBuilders';
import { startTestApp } from '@/test/support/startTestApp';

const PROPERTY_OPTIONS = { seed: 12, numRuns: 30 };

const text = fc.oneof(
	fc.string({ unit: 'grapheme', minLength: 1 }),
	fc.constantFrom('评审稿', `'); DROP TABLE cards; --`, '"a",\\n\r\n\u2028', '007', '__proto__'),
);
const scope = fc.constantFrom('single', 'following');
const pattern = fc.constantFrom(
	{ freq: 'daily' },
	{ freq: 'daily', interval: 3, isCompletionBased: true },
	{ freq: 'weekly', byWeekday: [1, 4], count: 3 },
	{ freq: 'monthly', byMonthDay: -1 },
	{ freq: 'lunarYearly', lunarMonth: 12, lunarDay: 23 },
);
const cardFields = fc.record({
	title: text,
	notes: text,
	tags: fc.array(text, { maxLength: 2 }),
	people: fc.array(text, { maxLength: 2 }),
	priority: fc.constantFrom(0, 1, 2, 3),
	estimateMin: fc.option(fc.integer({ min: 1, max: 1440 })),
	dueAt: fc.option(fc.constant('2027-01-20T17:30')),
});

async function deleteAndPurgeCard({ context }, cardId, deleteScope) {
	await softDeleteCard(context, cardId, deleteScope);
	await purgeCard(context, cardId);
}

/** Each action takes the app, the id of one of its cards, and generated arguments. */
const ACTIONS = {
	create: (app, _, { fields }) => createCards(app.context, [fields]),
	edit: (app, cardId, input) => updateCard(app.context, cardId, input.fields, { scope: input.scope }),
	repeat: (app, cardId, input) =>
		setRecurrence(app.context, cardId, { ...input.pattern, startDate: app.state.planningDate }),
	stopRepeating: (app, cardId) => setRecurrence(app.context, cardId, null),
	addSteps: (app, cardId, input) => appendSteps(app.context, cardId, input.fields.tags, input.scope),
	addToHand: (app, cardId) => addCardToHand(app.context, cardId),
	focus: (app, cardId) => startFocus(app.context, cardId, 25),
	complete: (app, cardId) => completeCard(app.context, cardId),
	reopen: (app, cardId) => reopenCard(app.context, cardId),
	postpone: (app, cardId) => postponeCard(app.context, cardId),
	snooze: (app, cardId) => snoozeCard(app.context, cardId, addDays(app.state.planningDate, 3)),
	burn: (app, cardId, input) => softDeleteCard(app.context, cardId, input.scope),
	burnSeries: (app, cardId) => softDeleteCard(app.context, cardId, 'series'),
	restore: (app, cardId) => restoreCard(app.context, cardId),
	purge: (app, cardId, input) => deleteAndPurgeCard(app, cardId, input.scope),
	changeSettings: (app, _, { fields }) => updateSettings(app.context, { dealSize: fields.priority + 1 }),
	advanceOneDay: app => app.setClock(`${addDays(app.state.planningDate, 1)}T09:00`),
	expireBurnedCards: app => app.relaunch(`${addDays(app.state.planningDate, 91)}T09:00`),
};

const actionList = fc.array(
	fc.record({
		name: fc.constantFrom(...Object.keys(ACTIONS)),
		cardIndex: fc.nat(),
		fields: cardFields,
		scope,
		pattern,
	}),
	{ minLength: 5, maxLength: 30, size: 'max' },
);

async function applyActions(app, actions) {
	for (const action of actions) {
		const cards = [
			...app.select(listOpenCards),
			...(await app.readRows()).cards.filter(card => card.status !== 'open'),
		];
		await ACTIONS[action.name](app, cards[action.cardIndex % cards.length]?.id ?? 'missing', action);
		await app.waitUntilIdle();
	}
	// An import ends with the same upkeep as a launch, which must find nothing left to do.
	await app.relaunch();
}

async function exportBackup(app) {
	await exportData(app.context, backupExporter);
	return readBackupFile(createImportFile('backup.json', app.fakes.fileSharer.sharedFiles.at(-1).bytes));
}

test('any database that the app can reach, purges included, survives export, deletion and import', async () => {
	await fc.assert(
		fc.asyncProperty(actionList, async actions => {
			const app = await startTestApp({ rows: buildLinkedRows() });
			await applyActions(app, actions);
			const expected = await runQuery(app.context, readContents);

			const backup = await exportBackup(app);
			await deleteAllData(app.context);
			await replaceWithBackup(app.context, backup);

			expect(await runQuery(app.context, readContents)).toEqual(expected);
			await stopApp(app.context);
		}),
		PROPERTY_OPTIONS,
	);
});

test('merging the backup of a diverged copy leaves a database whose own backup is valid', async () => {
	await fc.assert(
		fc.asyncProperty(actionList, actionList, async (localActions, otherActions) => {
			const otherApp = await startTestApp({ rows: buildLinkedRows() });
			await applyActions(otherApp, otherActions);
			const app = await startTestApp({ rows: buildLinkedRows() });
			await applyActions(app, localActions);

			await mergeBackup(app.context, await exportBackup(otherApp));

			const rows = await app.readRows();
			expect(() => checkIntegrity(rows)).not.toThrow();
			await Promise.all([stopApp(app.context), stopApp(otherApp.context)]);
		}),
		{ ...PROPERTY_OPTIONS, numRuns: 15 },
	);
});
