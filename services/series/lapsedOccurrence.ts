import { selectCardRowsById } from '@/db/cards';
import { markDone } from '@/lib/cards/transitions';
import { customizeCard } from '@/lib/cards/writeCard';
import { coversDate } from '@/lib/recurrence/coversDate';
import { indexSeries } from '@/lib/series/listSeries';
import { parseOccurrenceId } from '@/lib/series/occurrenceId';
import { buildOccurrence } from '@/lib/series/virtualOccurrences';
import type { Draft } from '@/lib/tables/Draft';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { runAction } from '@/services/actions/runAction';
import type { CardActionOptions } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import type { Card } from '@/types/card';

/** Passes an occurrence that the next one superseded to `write`. It does nothing if `cardId` is stored or deleted. */
function runLapsedOccurrenceAction(
	context: AppContext,
	cardId: string,
	write: (draft: Draft, card: Card) => Card,
	describeForUndo?: CardActionOptions['describeForUndo'],
) {
	let isStored = false;
	return runAction(
		context,
		draft => {
			const parsedId = parseOccurrenceId(cardId);
			if (!parsedId || isStored || draft.tables.exceptions.has(cardId)) return undefined;
			const { seriesId, occurrenceDate } = parsedId;
			const segments = indexSeries(draft.tables, draft.now.date).get(seriesId)?.segments ?? [];
			// An edit may have moved the start of the series past the occurrence.
			const segment = segments.find(({ rule }) => coversDate(rule, occurrenceDate)) ?? segments[0];
			return segment && write(draft, buildOccurrence(segment, occurrenceDate));
		},
		{
			async loadRows() {
				isStored = (await selectCardRowsById(context.database, [cardId])).cards.length > 0;
			},
			describeForUndo: card => (card && describeForUndo?.(card)) ?? null,
		},
	);
}

/** Materializes a lapsed occurrence, so that edits made to it around midnight can be saved. */
export function restoreLapsedOccurrence(context: AppContext, cardId: string) {
	return runLapsedOccurrenceAction(context, cardId, customizeCard);
}

export function completeLapsedOccurrence(context: AppContext, cardId: string) {
	return runLapsedOccurrenceAction(context, cardId, markDone, describeCardAction('completed'));
}
