import { buildCard } from '@/lib/cards/buildCard';
import { normalizeCardFields } from '@/lib/cards/normalizeCardFields';
import { saveCard } from '@/lib/cards/writeCard';
import { startSeries } from '@/lib/series/startSeries';
import type { Draft } from '@/lib/tables/Draft';
import { type ActionResult, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import type { CardFields, CardSource } from '@/types/card';
import type { RecurrencePattern } from '@/types/recurrence';

interface NewCard extends Partial<CardFields> {
	title: string;
	/** Defaults to `typed`. */
	source?: CardSource;
	/** Makes the card the template of a series. Its first occurrence replaces `plannedDate`. */
	pattern?: RecurrencePattern | null;
}

function insertCard(draft: Draft, { pattern, ...fields }: NewCard): string {
	const plannedDate = fields.plannedDate ?? pattern?.startDate ?? null;
	const card = buildCard({ ...fields, plannedDate, id: draft.createId(), createdAt: draft.now.instant });
	const savedCard = saveCard(draft, card, normalizeCardFields(card));
	return pattern ? startSeries(draft, savedCard, pattern) : savedCard.id;
}

/** Adds all of `newCards` or none. The value holds their ids; for a series, that of its first occurrence. */
export function createCards(context: AppContext, newCards: NewCard[]): Promise<ActionResult<string[]>> {
	return runAction(context, draft => newCards.map(newCard => insertCard(draft, newCard)));
}
