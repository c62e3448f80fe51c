import { normalizeLabels, toLabelKey } from '@/lib/cards/normalizeCardFields';
import { customizeCard } from '@/lib/cards/writeCard';
import { describeCardAction } from '@/services/actions/describeCardAction';
import { type CardIds, runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';

export interface TagChanges {
	addedTags: readonly string[];
	removedTags: readonly string[];
}

/** Adds and removes tags, in any letter case, and keeps each card's other tags. An occurrence changes alone. */
export function changeTags(context: AppContext, cardIds: CardIds, { addedTags, removedTags }: TagChanges) {
	const removedKeys = new Set(removedTags.map(toLabelKey));
	return runCardAction(
		context,
		cardIds,
		(draft, card) => {
			const keptTags = card.tags.filter(tag => !removedKeys.has(toLabelKey(tag)));
			const tags = normalizeLabels([...keptTags, ...addedTags]);
			const isChanged = keptTags.length < card.tags.length || tags.length > keptTags.length;
			if (isChanged) customizeCard(draft, card, ['tags'], { tags });
		},
		{ describeForUndo: describeCardAction('updated') },
	);
}
