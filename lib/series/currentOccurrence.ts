import { compareNullLast } from '@/lib/compare';
import { addDays } from '@/lib/dates/localDate';
import { findPreviousOccurrence } from '@/lib/recurrence/findPreviousOccurrence';
import { groupRows } from '@/lib/tables/groupRows';
import type { LocalDate } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { createOccurrenceId, getSeriesId } from './occurrenceId';

/** Returns the rules of each series, in the order of their dates. */
export function groupRulesBySeries(tables: Tables): Map<string, RecurrenceRule[]> {
	const rulesBySeries = groupRows([...tables.rules.values()], rule => getSeriesId(rule.id));
	for (const rules of rulesBySeries.values()) {
		rules.sort((first, second) => compareNullLast(first.startDate, second.startDate));
	}
	return rulesBySeries;
}

const latestDates = new WeakMap<RecurrenceRule, { today: LocalDate; date: LocalDate | null }>();

/** Returns the last date of `rule` up to `today`. It is cached, because every write asks again for every rule. */
function findLatestDate(rule: RecurrenceRule, today: LocalDate): LocalDate | null {
	let entry = latestDates.get(rule);
	if (entry?.today !== today) {
		entry = { today, date: findPreviousOccurrence(rule, today) };
		latestDates.set(rule, entry);
	}
	return entry.date;
}

function wasDeletedInAdvance(tables: Tables, ruleId: string, date: LocalDate): boolean {
	const exception = tables.exceptions.get(createOccurrenceId(ruleId, date));
	return exception?.kind === 'deleted' && exception.recordedDate < date;
}

/**
 * Returns the date of the latest occurrence that has arrived, handled or not. Earlier ones have lapsed.
 * An occurrence deleted before its date never arrives, so it does not make a missed one lapse.
 */
export function findCurrentDate(tables: Tables, rules: RecurrenceRule[], today: LocalDate): LocalDate | null {
	for (const rule of rules.toReversed()) {
		let date = findLatestDate(rule, today);
		while (date !== null && wasDeletedInAdvance(tables, rule.id, date)) {
			date = findPreviousOccurrence(rule, addDays(date, -1));
		}
		if (date !== null) return date;
	}
	return null;
}

/** Returns the id of each series' current occurrence. The store must hold those that are done. */
export function listCurrentOccurrenceIds(tables: Tables, today: LocalDate): string[] {
	return [...groupRulesBySeries(tables)].flatMap(([seriesId, rules]) => {
		const date = findCurrentDate(tables, rules, today);
		return date === null ? [] : [createOccurrenceId(seriesId, date)];
	});
}
