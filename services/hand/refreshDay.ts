import { dealDailyHand } from '@/lib/deal/dealCards';
import { deleteSupersededOccurrences } from '@/lib/series/supersededOccurrences';
import { type ActionResult, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';

/** Brings the store up to the clock and, in the foreground, deals the date's hand if it is due. */
export function refreshDay(context: AppContext): Promise<ActionResult> {
	return runAction(context, draft => {
		deleteSupersededOccurrences(draft);
		if (context.store.getState().isForeground) dealDailyHand(draft);
	});
}
