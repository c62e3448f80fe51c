import { FINISH_LINK_DUPLICATE_WINDOW_MS, FINISH_LINK_FLAG } from '@/config/capture';
import { summarizeHand } from '@/lib/deal/hand';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import { completeCard } from '@/services/cards/completeCard';
import { refreshDay } from '@/services/hand/refreshDay';

interface FinishRecord {
	cardId: string;
	finishedAtMs: number;
	/** True from a finish by a link that started the app until the app starts in another way. */
	canReplay: boolean;
}

function getFinishRecord({ store }: AppContext): FinishRecord | null {
	return JSON.parse(store.getState().flags[FINISH_LINK_FLAG] ?? 'null');
}

function saveFinishRecord(context: AppContext, record: FinishRecord): Promise<void> {
	return setFlag(context, FINISH_LINK_FLAG, JSON.stringify(record));
}

/**
 * Completes the top card for a finish link, and resolves to the id of the card to show, or null for an empty hand.
 *
 * A repeated delivery completes nothing. Within the duplicate window it resolves to the card of the first delivery.
 * The system also replays a launch link when it restores or reloads the app, at any later time, so a launch link that
 * follows another resolves to the top card still open, for the user to confirm.
 */
export async function handleFinishLink(context: AppContext, isLaunch: boolean): Promise<string | null> {
	await refreshDay(context);
	const record = getFinishRecord(context);
	const nowMs = context.adapters.clock.getNow().getTime();
	if (record && Math.abs(nowMs - record.finishedAtMs) < FINISH_LINK_DUPLICATE_WINDOW_MS) return record.cardId;

	const { tables, planningDate: date } = context.store.getState();
	const [topCard] = summarizeHand(tables, date).openCards;
	if (!topCard) return null;

	const canReplay = record?.canReplay ?? false;
	if (isLaunch && canReplay) return topCard.id;

	await saveFinishRecord(context, { cardId: topCard.id, finishedAtMs: nowMs, canReplay: isLaunch || canReplay });
	await completeCard(context, topCard.id);
	return topCard.id;
}

/** Records that the app started without a finish link, so the system no longer holds one to replay. */
export async function clearFinishLinkReplay(context: AppContext): Promise<void> {
	const record = getFinishRecord(context);
	if (record?.canReplay) await saveFinishRecord(context, { ...record, canReplay: false });
}
