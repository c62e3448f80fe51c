import { buildAlertRequest, buildCountdownContent } from '@/lib/focus/describeSession';
import { findActiveSession, findLatestSession, findSessionCard, resolveSession } from '@/lib/focus/sessionState';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { startReconciler } from '@/services/app/backgroundTasks';
import type { AppState } from '@/store/appStore';
import { selectFormatter, selectLocale } from '@/store/selectors';

function selectInputs(state: AppState): unknown[] {
	const session = findActiveSession(state.tables);
	if (!session) return [];
	const card = findSessionCard(state.tables, session);
	const { notifications, exactAlarms } = state.permissions;
	const { language, uses24HourClock } = selectLocale(state);
	return [
		session,
		card?.title,
		card?.status,
		notifications,
		exactAlarms,
		language,
		uses24HourClock,
		state.isForeground,
	];
}

async function updateLockScreen(context: AppContext): Promise<void> {
	const { clock, focusAlert, focusCountdown } = context.adapters;
	const state = context.store.getState();
	const latestSession = findLatestSession(state.tables);
	const card = latestSession && findSessionCard(state.tables, latestSession);
	const session = latestSession && resolveSession(latestSession, card, clock.getNow().toISOString());

	if (!card || session?.endedAt !== null) {
		// The alert of a completed session is due now; cancelling it would race with its delivery.
		await Promise.all([focusCountdown.hide(), session?.completed ? undefined : focusAlert.cancel()]);
		return;
	}

	const hasAlert = session.pausedAt === null && state.permissions.notifications === 'granted';
	const results = await Promise.allSettled([
		hasAlert ? focusAlert.schedule(buildAlertRequest(session, card.title)) : focusAlert.cancel(),
		focusCountdown.show(buildCountdownContent(session, card.title, selectFormatter(state))),
	]);
	// iOS refuses to start a live activity in the background; the next foreground tries again.
	const failure = results.find(result => result.status === 'rejected');
	if (failure && state.isForeground) throw failure.reason;
}

/** Keeps the lock-screen countdown and the end alert equal to the active session. */
export function startLockScreenSync(context: AppContext): void {
	startReconciler(context, selectInputs, () => updateLockScreen(context), {
		name: 'Lock screen',
		onFailure() {
			if (!findActiveSession(context.store.getState().tables)) return;
			showToast(context, { tone: 'error', message: i18n.t('focus.scheduleFailed') });
		},
	});
}
