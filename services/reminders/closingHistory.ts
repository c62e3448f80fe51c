import * as v from 'valibot';

import { parseJsonFlag } from '@/lib/parseJsonFlag';
import { appendClosedPeriod, type FormerClosedPeriod } from '@/lib/reminders/closingTime';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground } from '@/services/app/backgroundTasks';
import { setFlag } from '@/services/app/flags';

export const CLOSING_HISTORY_FLAG = 'formerClosedPeriods';

const HISTORY_SCHEMA = v.array(
	v.object({ closingTime: v.string(), dayStartTime: v.string(), replacedAtMs: v.number() }),
);

export function parseFormerClosedPeriods(flagValue: string | undefined): FormerClosedPeriod[] {
	return parseJsonFlag(flagValue, HISTORY_SCHEMA) ?? [];
}

/** Records each closed period that the settings replace. The plan needs them until the next morning. */
export function startClosingHistory(context: AppContext): void {
	const unsubscribe = context.store.subscribe(({ tables: { settings }, flags }, previousState) => {
		const previous = previousState.tables.settings;
		if (settings.closingTime === previous.closingTime && settings.dayStartTime === previous.dayStartTime) return;
		const nowMs = context.adapters.clock.getNow().getTime();
		const periods = appendClosedPeriod(parseFormerClosedPeriods(flags[CLOSING_HISTORY_FLAG]), previous, nowMs);
		void runInBackground(context, () => setFlag(context, CLOSING_HISTORY_FLAG, JSON.stringify(periods)), {
			name: 'Closing history',
		});
	});
	context.subscriptions.push(unsubscribe);
}
