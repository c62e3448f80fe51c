import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';

import { createSnapshot, listSnapshots } from './snapshots';

/** Keeps the copy clear of the launch and of the first screen's queries. */
export const DAILY_SNAPSHOT_DELAY_MS = 3000;

async function createDailySnapshot(context: AppContext): Promise<void> {
	try {
		const { planningDate: date } = context.store.getState();
		const snapshots = await listSnapshots(context.adapters);
		if (snapshots.some(snapshot => snapshot.reason === 'daily' && snapshot.localDate === date)) return;
		await createSnapshot(context, 'daily');
	} catch {
		showToast(context, { tone: 'error', message: i18n.t('backup.snapshots.dailyFailed') });
	}
}

/** Takes one restore point on each date on which the app is in the foreground. */
export function startDailySnapshots(context: AppContext): void {
	const { store, subscriptions } = context;
	let timer: ReturnType<typeof setTimeout> | undefined;

	function scheduleSnapshot() {
		clearTimeout(timer);
		if (!store.getState().isForeground) return;
		timer = setTimeout(() => void createDailySnapshot(context), DAILY_SNAPSHOT_DELAY_MS);
	}

	subscriptions.push(
		store.subscribe((state, previousState) => {
			if (state.planningDate !== previousState.planningDate || state.isForeground !== previousState.isForeground)
				scheduleSnapshot();
		}),
		() => clearTimeout(timer),
	);
	scheduleSnapshot();
}
