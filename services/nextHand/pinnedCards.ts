import { isPlannedLater } from '@/lib/cards/cardState';
import { resolveCard } from '@/lib/cards/findCard';
import { planCard } from '@/lib/cards/transitions';
import { touchCard } from '@/lib/cards/writeCard';
import type { Draft } from '@/lib/tables/Draft';
import { i18n } from '@/locales/i18n';
import { runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import type { LocalDate } from '@/types/dates';

function replacePinnedCards(draft: Draft, date: LocalDate, cardIds: readonly string[]): void {
	for (const card of [...draft.tables.cards.values()]) {
		if (card.pinnedDate === date && !cardIds.includes(card.id)) touchCard(draft, card, { pinnedDate: null });
	}
	for (const cardId of cardIds) {
		const card = resolveCard(draft.tables, draft.now.planningDate, cardId);
		if (card?.status !== 'open') continue;
		// The deal skips a card that is planned for a later day, even a pinned one.
		const plannedCard = isPlannedLater(card, date) ? planCard(draft, card, date, card.plannedTime) : card;
		if (plannedCard.pinnedDate !== date) touchCard(draft, plannedCard, { pinnedDate: date });
	}
}

/** Makes `cardIds` the only picks for the hand of `date`, with undo. An empty list leaves that hand to the deal. */
export function setPinnedCards(context: AppContext, date: LocalDate, cardIds: readonly string[]) {
	const count = cardIds.length;
	return runAction(context, draft => replacePinnedCards(draft, date, cardIds), {
		describeForUndo: () => ({
			tone: 'primary',
			message: count === 0 ? i18n.t('nextHand.cleared') : i18n.t('nextHand.kept', { count }),
		}),
	});
}
