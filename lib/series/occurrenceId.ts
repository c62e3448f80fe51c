import type { LocalDate } from '@/types/dates';

// A "this and following" edit splits a series into several rules. Their ids share the series id as a
// prefix, so an occurrence keeps its id, and with it its hand, sessions and exception, across the split.
const RULE_SUFFIX_SEPARATOR = '~';
const OCCURRENCE_ID_PATTERN = /^(.+)_(\d{4}-\d{2}-\d{2})$/;

export function getSeriesId(ruleId: string): string {
	const separatorIndex = ruleId.indexOf(RULE_SUFFIX_SEPARATOR);
	return separatorIndex === -1 ? ruleId : ruleId.slice(0, separatorIndex);
}

/** Returns the id for a further rule in the series of `ruleId`. */
export function createSiblingRuleId(ruleId: string, uniqueSuffix: string): string {
	return `${getSeriesId(ruleId)}${RULE_SUFFIX_SEPARATOR}${uniqueSuffix}`;
}

export function createOccurrenceId(ruleId: string, occurrenceDate: LocalDate): string {
	return `${getSeriesId(ruleId)}_${occurrenceDate}`;
}

export function parseOccurrenceId(cardId: string): { seriesId: string; occurrenceDate: LocalDate } | null {
	const [, seriesId, occurrenceDate] = OCCURRENCE_ID_PATTERN.exec(cardId) ?? [];
	return seriesId && occurrenceDate ? { seriesId, occurrenceDate } : null;
}
