import { createFormatter } from '@/lib/format/createFormatter';
import { buildWidgetTimeline, getWidgetHand } from '@/lib/widget/buildWidgetTimeline';
import { syncClock } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { startReconciler } from '@/services/app/backgroundTasks';
import type { AppState } from '@/store/appStore';
import { selectIsClosed, selectLocale } from '@/store/selectors';

function selectInputs(state: AppState): unknown[] {
	const { language, languageTag } = selectLocale(state);
	const { closingTime, dayStartTime } = state.tables.settings;
	const handInputs = Object.values(getWidgetHand(state.tables, state.planningDate));
	return [...handInputs, state.planningDate, selectIsClosed(state), closingTime, dayStartTime, language, languageTag];
}

/** Keeps the home-screen widget equal to today's hand. */
export function startWidgetSync(context: AppContext): void {
	startReconciler(
		context,
		selectInputs,
		async () => {
			const now = await context.databaseQueue.enqueue(() => syncClock(context));
			const state = context.store.getState();
			const hand = getWidgetHand(state.tables, now.planningDate);
			const formatter = createFormatter(selectLocale(state), now.planningDate);
			context.adapters.homeWidget.update(buildWidgetTimeline(hand, state.tables.settings, now, formatter));
		},
		{ name: 'updateWidget' },
	);
}
