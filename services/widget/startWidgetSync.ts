import { summarizeHand } from '@/lib/deal/hand';
import { createFormatter } from '@/lib/format/createFormatter';
import { buildWidgetTimeline } from '@/lib/widget/buildWidgetTimeline';
import { syncClock } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { startReconciler } from '@/services/app/backgroundTasks';
import type { AppState } from '@/store/appStore';
import { selectIsClosed, selectLocale } from '@/store/selectors';

function selectInputs(state: AppState): unknown[] {
	const { isDealt, openCards, doneCards } = summarizeHand(state.tables, state.planningDate);
	const { language, languageTag } = selectLocale(state);
	const handInputs = [isDealt, openCards[0], openCards.length, doneCards.length];
	return [
		...handInputs,
		state.planningDate,
		selectIsClosed(state),
		state.tables.settings.closingTime,
		language,
		languageTag,
	];
}

/** Keeps the home-screen widget equal to today's hand. */
export function startWidgetSync(context: AppContext): void {
	startReconciler(context, selectInputs, async () => {
		const now = await context.databaseQueue.enqueue(() => syncClock(context));
		const state = context.store.getState();
		const hand = summarizeHand(state.tables, now.planningDate);
		const formatter = createFormatter(selectLocale(state), now.planningDate);
		context.adapters.homeWidget.update(buildWidgetTimeline(hand, state.tables.settings, now, formatter));
	});
}
