import { selectCardRowsById } from '@/db/cards';
import { customizeCard } from '@/lib/cards/writeCard';
import { indexSeries } from '@/lib/series/listSeries';
import { parseOccurrenceId } from '@/lib/series/occurrenceId';
import { buildOccurrence } from '@/lib/series/virtualOccurrences';
import { type ActionResult, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';

/** Materializes an occurrence after the next one superseded it. It does nothing if it is stored or deleted. */
export function restoreLapsedOccurrence(context: AppContext, cardId: string): Promise<ActionResult> {
	let isStored = false;
	return runAction(
		context,
		draft => {
			const parsedId = parseOccurrenceId(cardId);
			if (!parsedId || isStored || draft.tables.exceptions.has(cardId)) return;
			const { seriesId, occurrenceDate } = parsedId;
			const segments = indexSeries(draft.tables, draft.now.date).get(seriesId)?.segments ?? [];
			const segment = segments.findLast(({ rule }) => rule.startDate <= occurrenceDate) ?? segments[0];
			if (segment) customizeCard(draft, buildOccurrence(segment, occurrenceDate));
		},
		{
			async loadRows() {
				isStored = (await selectCardRowsById(context.database, [cardId])).cards.length > 0;
			},
		},
	);
}
