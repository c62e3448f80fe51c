import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { isTemplate } from '@/lib/cards/cardState';
import { findCard } from '@/lib/cards/findCard';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import type { ClosingHistory, FormerClosedPeriod, FormerExemption } from '@/lib/reminders/closingTime';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground } from '@/services/app/backgroundTasks';
import { setFlag } from '@/services/app/flags';
import type { AppState } from '@/store/appStore';
import type { Settings } from '@/types/settings';

export const CLOSING_HISTORY_FLAG = 'closingHistory';

const HISTORY_SCHEMA = v.object({
	former: v.array(v.object({ closingTime: v.string(), dayStartTime: v.string(), replacedAtMs: v.number() })),
	formerExemptions: v.array(
		v.object({ ownerId: v.string(), ignoresClosingTime: v.boolean(), replacedAtMs: v.number() }),
	),
});

/** Keeps the changes of the day before `nowMs`. A later one is left over from before the clock was set back. */
export function parseClosingHistory(
	flagValue: string | undefined,
	{ closingTime, dayStartTime }: Settings,
	nowMs: number,
): Required<ClosingHistory> {
	const { former = [], formerExemptions = [] } = parseJsonFlag(flagValue, HISTORY_SCHEMA) ?? {};
	const isRecent = ({ replacedAtMs }: { replacedAtMs: number }) =>
		replacedAtMs <= nowMs && replacedAtMs > nowMs - millisecondsInDay;
	return {
		current: { closingTime, dayStartTime },
		former: former.filter(isRecent),
		formerExemptions: formerExemptions.filter(isRecent),
	};
}

function listReplacedPeriods({ tables }: AppState, previous: AppState, replacedAtMs: number): FormerClosedPeriod[] {
	const { closingTime, dayStartTime } = previous.tables.settings;
	const isUnchanged = closingTime === tables.settings.closingTime && dayStartTime === tables.settings.dayStartTime;
	return isUnchanged ? [] : [{ closingTime, dayStartTime, replacedAtMs }];
}

function listReplacedExemptions({ tables }: AppState, previous: AppState, replacedAtMs: number): FormerExemption[] {
	const exemptions: FormerExemption[] = [];
	if (tables.cards === previous.tables.cards) return exemptions;
	for (const card of tables.cards.values()) {
		const { ignoresClosingTime } = findCard(previous.tables, previous.planningDate, card.id) ?? card;
		if (ignoresClosingTime === card.ignoresClosingTime) continue;
		exemptions.push({ ownerId: isTemplate(card) ? card.ruleId : card.id, ignoresClosingTime, replacedAtMs });
	}
	return exemptions;
}

/** Records each closed period and each `ignoresClosingTime` that a write replaces. The plan needs them until morning. */
export function startClosingHistory(context: AppContext): void {
	const unsubscribe = context.store.subscribe((state, previousState) => {
		if (state.tables === previousState.tables) return;
		const nowMs = context.adapters.clock.getNow().getTime();
		const periods = listReplacedPeriods(state, previousState, nowMs);
		const exemptions = listReplacedExemptions(state, previousState, nowMs);
		if (periods.length === 0 && exemptions.length === 0) return;

		const history = parseClosingHistory(state.flags[CLOSING_HISTORY_FLAG], state.tables.settings, nowMs);
		const flagValue = JSON.stringify({
			former: [...history.former, ...periods],
			formerExemptions: [...history.formerExemptions, ...exemptions],
		});
		void runInBackground(context, () => setFlag(context, CLOSING_HISTORY_FLAG, flagValue), { name: 'Closing history' });
	});
	context.subscriptions.push(unsubscribe);
}
