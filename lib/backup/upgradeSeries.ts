import { isOccurrence, isPristine, isTemplate, type Occurrence } from '@/lib/cards/cardState';
import { compareNullLast } from '@/lib/compare';
import { addDays, getLaterDate } from '@/lib/dates/localDate';
import { findPreviousOccurrence, isOccurrenceDate } from '@/lib/recurrence/occurrenceDates';
import { createOccurrenceId, getExceptionKey } from '@/lib/series/occurrenceId';
import { getOccurrence } from '@/lib/series/virtualOccurrences';
import { groupRows } from '@/lib/tables/groupRows';
import { type Card, CUSTOMIZABLE_FIELDS, type CustomizableField } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { RowSet } from '@/types/tables';

// In database version 2 and backup version 1, a series could be split into parts: rules with the ids `series` and
// `series~suffix`. The occurrences of every part had the id `series_date`, and the first template held the location.

export const PART_SEPARATOR = '~';

export function getOriginalRuleId(ruleId: string): string {
	return ruleId.split(PART_SEPARATOR, 1)[0] ?? ruleId;
}

type PartsBySeries = ReadonlyMap<string, RecurrenceRule[]>;

export function coversDate({ startDate, until }: RecurrenceRule, date: LocalDate): boolean {
	return startDate <= date && date <= (until ?? date);
}

function findOwningRuleId(partsBySeries: PartsBySeries, ruleId: string, date: LocalDate): string {
	const parts = partsBySeries.get(getOriginalRuleId(ruleId)) ?? [];
	return parts.findLast(part => coversDate(part, date))?.id ?? ruleId;
}

/** Gives each occurrence to the part that covers its date, under the id that this part derives. */
function renameOccurrences(rows: RowSet, partsBySeries: PartsBySeries): RowSet {
	const newIds = new Map<string, string>();
	const cards = rows.cards.map(card => {
		if (!isOccurrence(card)) return card;
		const ruleId = findOwningRuleId(partsBySeries, card.ruleId, card.occurrenceDate);
		const id = createOccurrenceId(ruleId, card.occurrenceDate);
		if (id !== card.id) newIds.set(card.id, id);
		return id === card.id && ruleId === card.ruleId ? card : { ...card, id, ruleId };
	});
	function relinkRow<Row extends { cardId: string | null }>(row: Row): Row {
		const cardId = row.cardId === null ? undefined : newIds.get(row.cardId);
		return cardId === undefined ? row : { ...row, cardId };
	}
	return {
		...rows,
		cards,
		// A step's id can derive from its card's id, which the other part's occurrence of that date may now take.
		steps: rows.steps.map(step => {
			const cardId = newIds.get(step.cardId);
			return cardId === undefined ? step : { ...step, cardId, id: `${cardId}:${step.order}` };
		}),
		exceptions: rows.exceptions.map(row => ({
			...row,
			ruleId: findOwningRuleId(partsBySeries, row.ruleId, row.occurrenceDate),
		})),
		hands: rows.hands.map(hand => ({ ...hand, cardIds: hand.cardIds.map(id => newIds.get(id) ?? id) })),
		focusSessions: rows.focusSessions.map(relinkRow),
		locationReminders: rows.locationReminders.map(relinkRow),
	};
}

/** The last occurrence of a part had lapsed once a later part began, and must not come back. */
function expireEarlierParts(rows: RowSet, partsBySeries: PartsBySeries, lastActiveDate: LocalDate): RowSet {
	const rules = rows.rules.map(rule => {
		const laterParts = partsBySeries.get(getOriginalRuleId(rule.id))?.filter(part => part.startDate > rule.startDate);
		const startedPart = laterParts?.find(part => findPreviousOccurrence(part, lastActiveDate) !== null);
		return startedPart ? { ...rule, effectiveDate: startedPart.startDate } : rule;
	});
	return { ...rows, rules };
}

function copyLocationsToParts(rows: RowSet): RowSet {
	const templatesByRuleId = new Map(rows.cards.filter(isTemplate).map(template => [template.ruleId, template]));
	const locationReminders = [...rows.locationReminders];
	const cards = rows.cards.map(card => {
		const originalTemplate = isTemplate(card) && templatesByRuleId.get(getOriginalRuleId(card.ruleId));
		if (!originalTemplate || card.locationId !== null) return card;
		const location = rows.locationReminders.find(({ cardId }) => cardId === originalTemplate.id);
		if (!location) return card;
		const locationId = `${location.id}${PART_SEPARATOR}${card.id}`;
		locationReminders.push({ ...location, id: locationId, cardId: card.id });
		return { ...card, locationId };
	});
	return { ...rows, cards, locationReminders };
}

/** Tomorrow left an unedited occurrence on the date of the next one, hidden until that one replaced it. */
function skipMergedOccurrences(rows: RowSet): RowSet {
	const rulesById = new Map(rows.rules.map(rule => [rule.id, rule]));
	const deletedIds = new Set(rows.exceptions.flatMap(row => (row.kind === 'deleted' ? [getExceptionKey(row)] : [])));
	function isMerged(card: Card): boolean {
		if (!isOccurrence(card) || card.status !== 'open' || !isPristine(card) || card.snoozeUntil !== null) return false;
		const rule = rulesById.get(card.ruleId);
		const nextDate = addDays(card.lastDealtDate ?? card.occurrenceDate, 1);
		if (!rule || card.plannedDate !== nextDate || nextDate <= card.occurrenceDate) return false;
		return isOccurrenceDate(rule, nextDate) && !deletedIds.has(createOccurrenceId(rule.id, nextDate));
	}
	const mergedIds = new Set<string | null>(rows.cards.filter(isMerged).map(card => card.id));
	return {
		...rows,
		cards: rows.cards.filter(card => !mergedIds.has(card.id)),
		steps: rows.steps.filter(step => !mergedIds.has(step.cardId)),
		exceptions: rows.exceptions.map(row =>
			mergedIds.has(getExceptionKey(row)) ? { ...row, kind: 'deleted', movedTo: null } : row,
		),
		hands: rows.hands.map(hand => ({ ...hand, cardIds: hand.cardIds.filter(id => !mergedIds.has(id)) })),
		focusSessions: rows.focusSessions.map(row => (mergedIds.has(row.cardId) ? { ...row, cardId: null } : row)),
	};
}

/** The released formats marked an edited occurrence as a whole, which arrives here as `['plannedDate']`. */
function deriveCustomizedFields(rows: RowSet): RowSet {
	const rulesById = new Map(rows.rules.map(rule => [rule.id, rule]));
	const templatesByRuleId = new Map(rows.cards.filter(isTemplate).map(template => [template.ruleId, template]));
	const stepsByCardId = groupRows(rows.steps, step => step.cardId);
	const listStepTexts = (card: Card) => stepsByCardId.get(card.id)?.map(step => step.text);

	function listCustomizedFields(card: Occurrence, rule: RecurrenceRule, template: Card): CustomizableField[] {
		const isEdited = card.customizedFields.length > 0;
		const original = getOccurrence({ rule, template }, card.occurrenceDate);
		const names = CUSTOMIZABLE_FIELDS.filter(name => {
			const [value, originalValue] =
				name === 'steps' ? [listStepTexts(card), listStepTexts(template)] : [card[name], original[name]];
			return JSON.stringify(value) !== JSON.stringify(originalValue);
		});
		const isKept = card.snoozeUntil !== null || (isEdited && names.length === 0);
		if (isKept) return [...new Set([...names, 'plannedDate' as const])];
		return names.filter(name => isEdited || name === 'plannedDate');
	}

	const cards = rows.cards.map(card => {
		if (!isOccurrence(card) || card.status !== 'open') return card;
		const rule = rulesById.get(card.ruleId);
		const template = templatesByRuleId.get(card.ruleId);
		return rule && template ? { ...card, customizedFields: listCustomizedFields(card, rule, template) } : card;
	});
	return { ...rows, cards };
}

/** Converts the series of database version 2 or backup version 1: each part becomes a series of its own. */
export function upgradeSeries(rows: RowSet): RowSet {
	const sortedRules = [...rows.rules].sort((first, second) => compareNullLast(first.startDate, second.startDate));
	const partsBySeries = groupRows(sortedRules, rule => getOriginalRuleId(rule.id));
	// Each day of use has a hand. Taking the date from the data makes every upgrade of the same data equal.
	const lastActiveDate = rows.hands.reduce((latestDate, hand) => getLaterDate(latestDate, hand.date), '0001-01-01');
	const renamedRows = skipMergedOccurrences(renameOccurrences(rows, partsBySeries));
	return deriveCustomizedFields(copyLocationsToParts(expireEarlierParts(renamedRows, partsBySeries, lastActiveDate)));
}
