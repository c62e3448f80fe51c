import Papa from 'papaparse';

import { getDueDate, getDueTime } from '@/lib/cards/deadline';
import { ESCAPED_TEXT_PATTERN, formatNames } from '@/lib/import/appCsv/appCsvCells';
import { formatSteps, formatWallClock } from '@/lib/import/fieldText';
import { formatRruleText } from '@/lib/import/rruleText';
import { groupRows } from '@/lib/tables/groupRows';
import type { Card } from '@/types/card';
import { APP_CSV_COLUMNS, type AppCsvColumn } from '@/types/import';
import type { RowSet } from '@/types/tables';

/** Returns one record per card, with the byte order mark that spreadsheets need to recognize UTF-8. */
export function exportCsv(rows: RowSet): string {
	const stepsByCardId = groupRows(rows.steps, step => step.cardId);
	const sessionsByCardId = groupRows(rows.focusSessions, session => session.cardId);
	const deletionsByRuleId = groupRows(
		rows.exceptions.filter(exception => exception.kind === 'deleted'),
		exception => exception.ruleId,
	);
	const rulesById = new Map(rows.rules.map(rule => [rule.id, rule]));

	// Only a template has the recurrence. An occurrence names its series and date in its id.
	const formatRecurrence = ({ ruleId, occurrenceDate, plannedDate }: Card) => {
		const rule = ruleId !== null && occurrenceDate === null ? rulesById.get(ruleId) : undefined;
		if (rule === undefined) return null;
		const deletedDates = (deletionsByRuleId.get(rule.id) ?? []).map(exception => exception.occurrenceDate);
		return formatRruleText(rule, plannedDate, deletedDates);
	};

	const records = rows.cards.map((card): Record<AppCsvColumn, string | number | null> => ({
		id: card.id,
		title: card.title,
		notes: card.notes,
		status: card.status,
		priority: card.priority,
		due: formatWallClock(getDueDate(card), getDueTime(card)),
		planned: formatWallClock(card.plannedDate, card.plannedTime),
		snooze_until: card.snoozeUntil,
		estimate_min: card.estimateMin,
		tags: formatNames(card.tags),
		people: formatNames(card.people),
		recurrence: formatRecurrence(card),
		subtasks: formatSteps(stepsByCardId.get(card.id)?.sort((first, second) => first.order - second.order) ?? []),
		source: card.source,
		created_at: card.createdAt,
		completed_at: card.doneAt,
		reschedule_count: card.rescheduleCount,
		focus_sessions: sessionsByCardId.get(card.id)?.length ?? 0,
	}));
	const text = Papa.unparse(
		[APP_CSV_COLUMNS, ...records.map(record => APP_CSV_COLUMNS.map(column => record[column]))],
		{
			escapeFormulae: ESCAPED_TEXT_PATTERN,
			// Spreadsheets in many regions also split at semicolons and tabs, which would start a new, unescaped cell.
			quotes: (value: unknown) => typeof value === 'string' && /[;\t]/.test(value),
		},
	);
	return `\ufeff${text}\r\n`;
}
