import { selectLabelCombinations, selectLabeledCardIds } from '@/db/labels';
import { normalizeLabels } from '@/lib/cards/normalizeCardFields';
import { getFilterMode, replaceFilterLabel } from '@/lib/deck/cardFilter';
import { ValidationError } from '@/lib/errors';
import { buildLabels, createLabel, type LabelCount } from '@/lib/labels/cardLabels';
import {
	getLabelName,
	getTagWeekdays,
	isSameName,
	isTag,
	moveTagSchedule,
	replaceLabel,
	setTagWeekdays,
	withLabelName,
} from '@/lib/labels/editLabels';
import type { Draft } from '@/lib/tables/Draft';
import { i18n } from '@/locales/i18n';
import { type ActionResult, isSuccess, runAction } from '@/services/actions/runAction';
import { loadCardRows } from '@/services/actions/runCardAction';
import { runQuery } from '@/services/actions/runQuery';
import type { AppContext } from '@/services/app/AppContext';
import type { ToastContent } from '@/types/toast';

import { readCardFilter, saveCardFilter } from './cardFilter';

/** Returns the labels of all cards, whatever their status, and the tags that have only a schedule. Most used first. */
export async function listAllLabels(context: AppContext): Promise<LabelCount[]> {
	const countsByKey = new Map<string, LabelCount>();
	const combinations = await runQuery(context, selectLabelCombinations);
	const scheduledTags = context.store.getState().tables.settings.tagSchedules.map(schedule => schedule.tag);
	for (const combination of [...combinations, { tags: scheduledTags, people: [], delegatedTo: null, cardCount: 0 }]) {
		for (const label of buildLabels(combination)) {
			const count = countsByKey.get(label.key) ?? { ...label, cardCount: 0 };
			countsByKey.set(label.key, { ...count, cardCount: count.cardCount + combination.cardCount });
		}
	}
	return [...countsByKey.values()].sort((first, second) => second.cardCount - first.cardCount);
}

/** Returns each stored label in every letter case in which it occurs. Call it inside the queue. */
async function listStoredSpellings({ database }: AppContext): Promise<string[]> {
	const combinations = await selectLabelCombinations(database);
	return [...new Set(combinations.flatMap(buildLabels).map(({ label }) => label))];
}

function replaceOnCards(draft: Draft, cardIds: string[], label: string, newName: string | null): void {
	for (const cardId of cardIds) {
		const card = draft.tables.cards.get(cardId);
		// Not `touchCard`: the user did not look at the card, so it stays stale, and an occurrence can still lapse.
		if (card)
			draft.set('cards', cardId, { ...card, ...replaceLabel(card, label, newName), updatedAt: draft.now.instant });
	}
}

/** Replaces `label` on every card and template, in its schedule and in the filter. A null `newName` removes it. */
async function replaceAllLabelUses(context: AppContext, label: string, newName: string | null): Promise<ActionResult> {
	const newLabel = newName && withLabelName(label, newName);
	const filter = readCardFilter(context);
	const isInFilter = getFilterMode(filter, createLabel(label).key) !== null;
	let cardIds: string[] = [];
	let mergeTarget: string | undefined;

	async function loadRows() {
		if (newName === '') throw new ValidationError('personEmpty');
		const spellings = await listStoredSpellings(context);
		mergeTarget = spellings.find(other => newLabel && isSameName(other, newLabel) && !isSameName(other, label));
		const ownSpellings = spellings.filter(other => isSameName(other, label));
		cardIds = await selectLabeledCardIds(context.database, ownSpellings);
		await loadCardRows(context, cardIds);
	}

	function replaceInDraft(draft: Draft) {
		replaceOnCards(draft, cardIds, label, mergeTarget ? getLabelName(mergeTarget) : newName);
		const { settings } = draft.tables;
		if (!isTag(label) || settings.tagSchedules.length === 0) return;
		// The target of a merge keeps its own days.
		const tagSchedules = moveTagSchedule(settings.tagSchedules, getLabelName(label), mergeTarget ? null : newName);
		draft.setSettings({ ...settings, tagSchedules });
	}

	function describeForUndo(): ToastContent {
		const onUndo = isInFilter ? () => saveCardFilter(context, filter) : undefined;
		if (newLabel === null) return { tone: 'delete', message: i18n.t('deck.labels.removed', { label }), onUndo };
		const messageKey = mergeTarget ? 'deck.labels.merged' : 'deck.labels.renamed';
		return { tone: 'info', message: i18n.t(messageKey, { label: mergeTarget ?? newLabel }), onUndo };
	}

	const result = await runAction(context, replaceInDraft, { loadRows, describeForUndo });
	if (isSuccess(result) && isInFilter) await saveCardFilter(context, replaceFilterLabel(filter, label, newLabel));
	return result;
}

/** Renames `label`, which starts with its `#` or `@`. If another label has the name `typedName`, the two merge. */
export function renameLabel(context: AppContext, label: string, typedName: string): Promise<ActionResult> {
	const [newName = ''] = normalizeLabels([typedName]);
	return replaceAllLabelUses(context, label, newName);
}

/** Removes `label` from all cards. Removing a person also ends the wait for that person. */
export function removeLabel(context: AppContext, label: string): Promise<ActionResult> {
	return replaceAllLabelUses(context, label, null);
}

/** Adds or removes one ISO weekday of `tag`. The last one cannot be removed. */
export function toggleTagWeekday(context: AppContext, tag: string, weekday: number): Promise<ActionResult> {
	return runAction(context, draft => {
		const { settings } = draft.tables;
		const current = getTagWeekdays(settings.tagSchedules, tag);
		const weekdays = current.includes(weekday) ? current.filter(other => other !== weekday) : [...current, weekday];
		if (weekdays.length === 0) return;
		draft.setSettings({ ...settings, tagSchedules: setTagWeekdays(settings.tagSchedules, tag, weekdays) });
	});
}
