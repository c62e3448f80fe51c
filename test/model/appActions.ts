import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { parseBackupDocument } from '@/lib/backup/parseBackup';
import { serializeBackup } from '@/lib/backup/serializeBackup';
import { isTemplate } from '@/lib/cards/cardState';
import { exportCsv } from '@/lib/export/exportCsv';
import { wasDeletedWithSeries } from '@/lib/series/deleteOccurrences';
import { isSuccess } from '@/services/actions/runAction';
import { undoAction } from '@/services/actions/undoAction';
import { deleteAllData } from '@/services/backup/deleteAllData';
import { mergeBackup, replaceWithBackup, restoreSnapshot } from '@/services/backup/importBackup';
import { createSnapshot, listSnapshots } from '@/services/backup/snapshots';
import { createCards } from '@/services/cards/createCards';
import { purgeCard } from '@/services/cards/purgeCards';
import { listDeletedCards, restoreCard } from '@/services/cards/softDeleteCard';
import { pauseFocus, resumeFocus, stopFocus } from '@/services/focus/sessionActions';
import { dealAdditionalCards, dealCardOverBudget } from '@/services/hand/dealAdditionalCards';
import { refreshDay } from '@/services/hand/refreshDay';
import { importCards } from '@/services/import/importCards';
import { updateSettings } from '@/services/settings/updateSettings';
import { parseContents } from '@/test/support/importFiles';
import { setTimeZone, TEST_TIME_ZONES } from '@/test/support/timeZones';

import { runSeriesAction } from './cardActions';
import { pickFields, pickPattern } from './randomValues';

const CLOCK_JUMPS_MS = [
	...[1, 10, 40].map(minutes => minutes * millisecondsInMinute),
	...[-5, 3, 9, 15].map(hours => hours * millisecondsInHour),
	...[1, 1, 3, 35].map(days => days * millisecondsInDay),
];

function exportBackup({ app, rows }) {
	const exportedAt = app.fakes.clock.getNow().toISOString();
	return parseBackupDocument(JSON.parse(serializeBackup({ ...rows, exportedAt })));
}

function mergeOwnBackup(world) {
	return mergeBackup(world.context, exportBackup(world));
}

async function importOwnCsv({ context, rows }) {
	if (rows.cards.length > 0) await importCards(context, await parseContents(exportCsv(rows)));
}

async function pickDeletedCard({ context, random }) {
	const cards = await listDeletedCards(context);
	return cards.length > 0 ? random.pickItem(cards) : undefined;
}

/** Resolves to whether `write` succeeded. Only an injected failure is expected. */
function attemptWrite(write) {
	return write.then(
		() => true,
		error => (/Injected failure/.test(error.message) ? false : Promise.reject(error)),
	);
}

/** Actions that write, but not to one open or done card. */
export const APP_ACTIONS = {
	async createCard(world) {
		const result = await createCards(world.context, [{ title: 'New', ...pickFields(world) }]);
		if (isSuccess(result)) world.model.setStatus(result.value[0], 'open');
	},

	createSeries: world =>
		createCards(world.context, [{ title: 'Series', ...pickFields(world), pattern: pickPattern(world) }]),

	async restoreCard(world) {
		const { context, model } = world;
		const card = await pickDeletedCard(world);
		if (!card) return;
		const entry = model.cards.get(card.id);
		model.touchedRuleIds.add(card.ruleId);
		if (!isSuccess(await runSeriesAction(world, card, () => restoreCard(context, card.id)))) return;
		if (entry?.status === 'burned') model.setStatus(card.id, entry.previousStatus);
	},

	async purgeCard(world) {
		const card = await pickDeletedCard(world);
		if (!card) return;
		const isFailing = world.app.fakes.databaseFaults.isNextWriteFailing;
		const { tables } = world.app.state;
		await purgeCard(world.context, card.id);
		if (isFailing) return;
		const isPurged = other => other.id === card.id || (isTemplate(card) && wasDeletedWithSeries(tables, other, card));
		for (const { id } of world.rows.cards.filter(isPurged)) world.model.setStatus(id, 'purged');
	},

	async undo({ app, context, model }) {
		const { toast } = app.state;
		if (!toast?.undoChanges) return;
		if (!isSuccess(await undoAction(context, toast.id))) return;
		model.undo(toast.id);
		// An occurrence that an undo reopens after a change of date lapses with the next clock tick.
		await refreshDay(context);
	},

	async replaceWithBackup(world) {
		const { context, model } = world;
		const { backup, cards } = model.savedBackup ?? { backup: exportBackup(world), cards: new Map(model.cards) };
		model.savedBackup = model.savedBackup ? null : { backup, cards };
		if (await attemptWrite(replaceWithBackup(context, backup))) model.cards = new Map(cards);
	},

	async restoreSnapshot({ context, rows }) {
		// A database without cards gets no snapshot.
		if (rows.cards.length === 0) return;
		await createSnapshot(context, 'daily');
		const snapshots = await listSnapshots(context.adapters);
		const createdAt = context.adapters.clock.getNow().toISOString();
		const snapshot = snapshots.find(
			other => other.createdAt === createdAt && other.cardCount === rows.cards.length && other.reason === 'daily',
		);
		await attemptWrite(restoreSnapshot(context, snapshot));
	},

	async deleteAllData({ context, model, random }) {
		// Deleting more often would keep the deck too small to be of interest.
		if (!random.getBoolean(0.2) || !(await attemptWrite(deleteAllData(context)))) return;
		model.cards = new Map();
	},

	importOwnExport: world => attemptWrite(world.random.pickItem([mergeOwnBackup, importOwnCsv])(world)),

	updateSettings({ context, random }) {
		const changes = random.pickItem([
			{ dealSize: random.getInteger(1, 9) },
			{ budgetMin: random.pickItem([null, 30]) },
			{ closingTime: random.pickItem(['18:00', '22:00', '24:00']) },
			{ dayStartTime: random.pickItem(['00:00', '04:00']) },
			{ autoCompleteSteps: random.pickItem([true, false]) },
			{ language: random.pickItem(['en', 'zh-Hans']) },
		]);
		return updateSettings(context, changes);
	},

	dealCards: ({ context, random }) => random.pickItem([dealAdditionalCards, dealCardOverBudget])(context),
	controlFocus: ({ context, random }) => random.pickItem([pauseFocus, resumeFocus, stopFocus])(context),
};

async function relaunchApp({ app, model }) {
	await app.relaunch();
	model.purgeExpiredCards(app.fakes.clock.getNow().getTime());
}

/** What happens to the phone. */
export const SYSTEM_EVENTS = {
	relaunchApp,

	advanceClock: ({ app, random }) => app.fakes.clock.advance(random.pickItem(CLOCK_JUMPS_MS)),

	async advanceClockInBackground({ app, random }) {
		app.fakes.lifecycle.setForeground(false);
		app.fakes.clock.advance(random.pickItem(CLOCK_JUMPS_MS));
		await app.waitUntilIdle();
		app.fakes.lifecycle.setForeground(true);
	},

	changeTimeZone(world) {
		setTimeZone(world.random.pickItem(TEST_TIME_ZONES));
		return relaunchApp(world);
	},
};
