import * as v from 'valibot';

import { FINISH_LINK_DUPLICATE_WINDOW_MS, FINISH_LINK_FLAG } from '@/config/capture';
import { summarizeHand } from '@/lib/deal/hand';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import { completeCard } from '@/services/cards/completeCard';
import { refreshDay } from '@/services/hand/refreshDay';

const finishRecordSchema = v.object({ cardId: v.string(), finishedAtMs: v.number() });

/**
 * Completes the top card for a finish link, and resolves to its id, or to null for an empty hand. A repeated delivery
 * within the duplicate window completes nothing and resolves to the card of the first.
 */
export async function handleFinishLink(context: AppContext): Promise<string | null> {
	await refreshDay(context);
	const { flags, tables, planningDate } = context.store.getState();
	const previous = parseJsonFlag(flags[FINISH_LINK_FLAG], finishRecordSchema);
	const nowMs = context.adapters.clock.getNow().getTime();
	if (previous && Math.abs(nowMs - previous.finishedAtMs) < FINISH_LINK_DUPLICATE_WINDOW_MS) return previous.cardId;

	const [topCard] = summarizeHand(tables, planningDate).openCards;
	if (!topCard) return null;

	const record = { cardId: topCard.id, finishedAtMs: nowMs };
	await setFlag(context, FINISH_LINK_FLAG, JSON.stringify(record));
	await completeCard(context, topCard.id);
	return topCard.id;
}
