import { buildCard } from '@/lib/cards/buildCard';
import { findCard } from '@/lib/cards/findCard';
import { normalizeCardFields } from '@/lib/cards/normalizeCardFields';
import { saveCard } from '@/lib/cards/writeCard';
import { isClosed, pinToHand } from '@/lib/deal/dealCards';
import { ValidationError } from '@/lib/errors';
import { startSeries } from '@/lib/series/startSeries';
import type { Draft } from '@/lib/tables/Draft';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type ActionResult, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import type { CardFields, CardSource } from '@/types/card';
import type { RecurrencePattern } from '@/types/recurrence';
import type { ToastContent } from '@/types/toast';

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

/** Adds all of `newCards` or none, with undo. The value holds their ids; for a series, that of its first occurrence. */
export function createCards(
	context: AppContext,
	newCards: NewCard[],
	{ addsToHand = false, onUndo }: { addsToHand?: boolean } & Pick<ToastContent, 'onUndo'> = {},
): Promise<ActionResult<string[]>> {
	const describeAction = describeCardAction(addsToHand ? 'addedToHand' : 'added');
	return runAction(
		context,
		draft => {
			if (addsToHand && isClosed(draft)) throw new ValidationError('handClosed');
			const cardIds = newCards.map(newCard => insertCard(draft, newCard));
			if (addsToHand) {
				const cards = cardIds.flatMap(cardId => findCard(draft.tables, draft.now.planningDate, cardId) ?? []);
				pinToHand(draft, cards);
			}
			return cardIds;
		},
		{ describeForUndo: () => (newCards[0] ? { ...describeAction(newCards[0], newCards.length), onUndo } : null) },
	);
}
