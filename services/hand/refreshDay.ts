import { LAST_ACTIVE_DATE_FLAG, PREVIOUS_ACTIVE_DATE_FLAG } from '@/config/today';
import { dealDailyHand } from '@/lib/deal/dealCards';
import { deleteSupersededOccurrences } from '@/lib/series/supersededOccurrences';
import { type ActionResult, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import { guardAgainstClockJump } from '@/services/backup/clockJumps';

async function recordActiveDate(context: AppContext): Promise<void> {
	const { flags, planningDate, isForeground } = context.store.getState();
	const lastDate = flags[LAST_ACTIVE_DATE_FLAG] ?? null;
	if (!isForeground || lastDate === planningDate) return;
	await Promise.all([
		setFlag(context, PREVIOUS_ACTIVE_DATE_FLAG, lastDate),
		setFlag(context, LAST_ACTIVE_DATE_FLAG, planningDate),
	]);
}

/** Brings the store up to the clock and, in the foreground, deals the date's hand if it is due. */
export async function refreshDay(context: AppContext): Promise<ActionResult> {
	let canLapse = false;
	const result = await runAction(
		context,
		draft => {
			if (canLapse) deleteSupersededOccurrences(draft);
			if (context.store.getState().isForeground) dealDailyHand(draft);
		},
		{
			async loadRows() {
				canLapse = await guardAgainstClockJump(context);
			},
		},
	);
	await recordActiveDate(context);
	return result;
}
