import { selectDeletedCards } from '@/db/cards';
import { purgeCardRows, selectExpiredCardIds } from '@/db/purge';
import { isTemplate } from '@/lib/cards/cardState';
import { getPurgeCutoff } from '@/lib/cards/retention';
import { wasDeletedWithSeries } from '@/lib/series/deleteOccurrences';
import { runBulkWrite } from '@/services/actions/runBulkWrite';
import { runQuery } from '@/services/actions/runQuery';
import { showWriteError } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { recordError } from '@/services/app/errorLog';
import { guardAgainstClockJump } from '@/services/backup/clockJumps';

/** Permanently deletes a burned card or, given its template, a burned series. A failure shows a toast. */
export async function purgeCard(context: AppContext, cardId: string): Promise<void> {
	try {
		await runBulkWrite(context, async sql => {
			const deletedCards = await selectDeletedCards(sql);
			const target = deletedCards.find(card => card.id === cardId);
			if (!target) return;
			const { tables } = context.store.getState();
			const cards = isTemplate(target)
				? deletedCards.filter(card => wasDeletedWithSeries(tables, card, target))
				: [target];
			const cardIds = cards.map(card => card.id);
			await purgeCardRows(sql, cardIds);
		});
	} catch (error) {
		recordError(context.adapters, 'purgeCard', error);
		showWriteError(context, error);
	}
}

/** Deletes the cards whose retention period is over. A failure shows a toast, and the next launch tries again. */
export async function purgeExpiredCards(context: AppContext): Promise<void> {
	const cutoff = getPurgeCutoff(context.adapters.clock.getNow());
	try {
		const cardIds = await runQuery(context, async sql =>
			(await guardAgainstClockJump(context)) ? selectExpiredCardIds(sql, cutoff) : [],
		);
		if (cardIds.length > 0) await runBulkWrite(context, sql => purgeCardRows(sql, cardIds));
	} catch (error) {
		recordError(context.adapters, 'purgeExpiredCards', error);
		showWriteError(context, error);
	}
}
