import { findSupersedingCardId } from '@/lib/reminders/notificationValidity';
import type { AppContext } from '@/services/app/AppContext';
import { refreshDay } from '@/services/hand/refreshDay';

/** Returns `cardId`, or the current occurrence of its series if it has lapsed since the notification was sent. */
export async function resolveTappedCardId(context: AppContext, cardId: string): Promise<string> {
	await refreshDay(context);
	const { tables, planningDate: date } = context.store.getState();
	return findSupersedingCardId(tables, date, cardId) ?? cardId;
}
