import { DEFAULT_SETTINGS } from '@/config/defaults';
import { prepareDatabase } from '@/db/prepareDatabase';
import { readAllRows, upsertRows } from '@/db/rowSet';
import { writeSettings } from '@/db/settings';
import { findCard } from '@/lib/cards/findCard';
import { summarizeHand } from '@/lib/deal/hand';
import { isSuccess } from '@/services/actions/runAction';
import { loadCard } from '@/services/actions/runCardAction';
import { runQuery } from '@/services/actions/runQuery';
import { undoAction } from '@/services/actions/undoAction';
import { waitUntilIdle } from '@/services/app/backgroundTasks';
import { initializeApp, stopApp } from '@/services/app/initializeApp';
import { createCards } from '@/services/cards/createCards';
import { FakeClock } from '@/test/fakes/core/FakeClock';
import { FakeDatabaseProvider } from '@/test/fakes/core/FakeDatabaseProvider';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';

import { buildRowSet } from './builders';
import { addCleanUpTask } from './cleanUp';

/** Wednesday morning, local time. */
export const TEST_NOW = '2027-01-13T09:00';

/** Returns fakes whose database holds `rows` and `settings`. The app is not started yet. */
export async function createTestAdapters({ now = TEST_NOW, rows = {}, settings = {} } = {}) {
	const fakes = createFakeAdapters(new FakeDatabaseProvider(), new FakeClock(new Date(now)));
	const database = await fakes.databaseProvider.open();
	await prepareDatabase(database);
	await database.runTransaction(async () => {
		await upsertRows(database, buildRowSet(rows));
		await writeSettings(database, { ...DEFAULT_SETTINGS, ...settings });
	});
	await database.close();
	return fakes;
}

/** The app without its interface, on real SQL and fake adapters. */
export class TestApp {
	context;

	constructor(readonly fakes) {}

	get state() {
		return this.context.store.getState();
	}

	async launch() {
		const context = await initializeApp(this.fakes);
		addCleanUpTask(() => context.subscriptions.forEach(unsubscribe => unsubscribe()));
		this.context = context;
		await this.waitUntilIdle();
		return this;
	}

	/** Stops the app and launches it again, at `now` if given. */
	async relaunch(now) {
		await stopApp(this.context);
		if (now) this.fakes.clock.setNow(now);
		await this.launch();
	}

	async setClock(now) {
		this.fakes.clock.setNow(now);
		await this.waitUntilIdle();
	}

	waitUntilIdle() {
		return waitUntilIdle(this.context);
	}

	/** Creates a card through the service and returns its id. */
	async addCard(newCard) {
		const result = await createCards(this.context, [newCard]);
		if (!isSuccess(result)) throw new Error(`createCards failed: ${this.state.toast.message}`);
		return result.value[0];
	}

	/** Returns a card of any status, or a virtual occurrence. */
	async getCard(cardId) {
		await loadCard(this.context, cardId);
		return findCard(this.state.tables, this.state.planningDate, cardId);
	}

	/** Applies a selector that takes `(tables, today)`. */
	select(selector) {
		return selector(this.state.tables, this.state.planningDate);
	}

	listHandTitles() {
		return this.select(summarizeHand).openCards.map(card => card.title);
	}

	readRows() {
		return runQuery(this.context, readAllRows);
	}

	undo() {
		return undoAction(this.context, this.state.toast.id);
	}
}

export async function startTestApp(options) {
	return new TestApp(await createTestAdapters(options)).launch();
}
