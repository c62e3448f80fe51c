import { DECK_SUMMARY_FLAG } from '@/config/backup';
import { selectCardCount, selectFirstCreationInstant } from '@/db/maintenance';
import type { DeckSummary } from '@/lib/backup/backupFlags';
import { i18n } from '@/locales/i18n';
import { runQuery } from '@/services/actions/runQuery';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground } from '@/services/app/backgroundTasks';
import { setFlag } from '@/services/app/flags';

import { createSnapshot, listSnapshots } from './snapshots';

/** Delays a snapshot until after the launch and the first screen's queries. */
export const DAILY_SNAPSHOT_DELAY_MS = 3000;
/** A check and a copy of the largest deck, on a slow phone. */
export const COPY_TIMEOUT_MS = 120_000;

/** Calls `listener` shortly after the app comes to the foreground, and after the date changes there. */
export function subscribeToDailyUse({ store, subscriptions }: AppContext, listener: () => void): void {
	let timer: ReturnType<typeof setTimeout> | undefined;

	function restartTimer() {
		clearTimeout(timer);
		if (store.getState().isForeground) timer = setTimeout(listener, DAILY_SNAPSHOT_DELAY_MS);
	}

	subscriptions.push(
		store.subscribe(({ calendarDate, isForeground }, previousState) => {
			if (calendarDate !== previousState.calendarDate || isForeground !== previousState.isForeground) restartTimer();
		}),
		() => clearTimeout(timer),
	);
	restartTimer();
}

async function updateDeckSummary(context: AppContext): Promise<void> {
	const summary = await runQuery<DeckSummary>(context, async sql => ({
		cardCount: await selectCardCount(sql),
		firstCreatedAt: await selectFirstCreationInstant(sql),
	}));
	await setFlag(context, DECK_SUMMARY_FLAG, JSON.stringify(summary));
}

async function createDailySnapshot(context: AppContext): Promise<void> {
	const { calendarDate } = context.store.getState();
	const snapshots = await listSnapshots(context.adapters);
	if (snapshots.some(({ reason, localDate }) => reason === 'daily' && localDate === calendarDate)) return;
	await updateDeckSummary(context);
	await createSnapshot(context, 'daily');
}

/** Checks the database and takes one snapshot on each date on which the app is in the foreground. */
export function startDailySnapshots(context: AppContext): void {
	const onFailure = () => showToast(context, { tone: 'error', message: i18n.t('backup.snapshots.dailyFailed') });
	const options = { name: 'createDailySnapshot', timeoutMs: COPY_TIMEOUT_MS, onFailure };
	subscribeToDailyUse(context, () => void runInBackground(context, () => createDailySnapshot(context), options));
}
