import { selectCardRowsById } from '@/db/cards';
import type { Occurrence } from '@/lib/cards/cardState';
import { customizeCard } from '@/lib/cards/writeCard';
import { findSegment } from '@/lib/series/listSeries';
import { buildOccurrence } from '@/lib/series/virtualOccurrences';
import { type ActionResult, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';

/** Materializes `card` again after the next occurrence superseded it. It does nothing if `card` is stored or deleted. */
export function restoreLapsedOccurrence(context: AppContext, card: Occurrence): Promise<ActionResult> {
	let isStored = false;
	return runAction(
		context,
		draft => {
			const segment = findSegment(draft.tables, draft.now.date, card);
			if (!segment || isStored || draft.tables.exceptions.has(card.id)) return;
			customizeCard(draft, buildOccurrence(segment, card.occurrenceDate));
		},
		{
			async loadRows() {
				isStored = (await selectCardRowsById(context.database, [card.id])).cards.length > 0;
			},
		},
	);
}
