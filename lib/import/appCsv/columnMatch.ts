import { i18n } from '@/locales/i18n';
import type { AppCsvColumn, ColumnMatch, MatchedColumn } from '@/types/import';

import { findColumnByName } from './columnSynonyms';
import type { CsvTable } from '../csv/csvTable';
import type { CsvHeader } from '../csv/findHeader';
import { isPlaceholder, normalizeColumnName } from '../csv/foldCell';

const SAMPLE_VALUE_COUNT = 3;
/** The fields that can take several columns, with the text that joins their cells. */
const SEPARATORS_BY_FIELD: Partial<Record<AppCsvColumn, string>> = { notes: '\n', tags: ',', people: ',' };
const HOURS_NAME_PATTERN = /\b(h|hrs?|hours?)\b|小[时時]/i;
const DAYS_NAME_PATTERN = /\bdays?\b|天/i;

function hasValue(cell: string): boolean {
	return cell !== '' && !isPlaceholder(cell);
}

/** Returns `match` with `field` on the column at `columnIndex`. A column that had a single-column field loses it to the notes. */
export function assignField(match: ColumnMatch, columnIndex: number, field: AppCsvColumn | null): ColumnMatch {
	const isExclusive = field !== null && SEPARATORS_BY_FIELD[field] === undefined;
	const columns = match.columns.map((column, index): MatchedColumn => {
		if (index === columnIndex) return { ...column, field };
		return isExclusive && column.field === field ? { ...column, field: 'notes' } : column;
	});
	return { ...match, columns };
}

/** Suggests a field for each column by its name. The rest go to the notes, so that nothing is dropped unasked. */
export function suggestColumnMatch({ lineNumber, cells, sampleRecords }: CsvHeader): ColumnMatch {
	const columnCount = Math.max(...[{ cells }, ...sampleRecords].map(record => record.cells.findLastIndex(Boolean) + 1));
	const columns = Array.from({ length: columnCount }, (_, index): MatchedColumn => {
		const values = sampleRecords.map(record => record.cells[index] ?? '').filter(hasValue);
		return {
			name: cells[index] || i18n.t('importing.match.columnNumber', { number: index + 1 }),
			sampleValues: [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT),
			field: 'notes',
		};
	});

	// The last assignment of a field stands, so the first column wins, and the field's own name wins over a synonym.
	const namedFields = columns.map(({ name }, index) => ({ name, index, field: findColumnByName(name) })).reverse();
	const exactFields = namedFields.filter(
		({ name, field }) => normalizeColumnName(field ?? '') === normalizeColumnName(name),
	);
	let match: ColumnMatch = { headerLineNumber: lineNumber, hasHeader: true, columns };
	for (const { index, field } of [...namedFields, ...exactFields]) match = assignField(match, index, field ?? 'notes');
	if (match.columns.some(column => column.field === 'title')) return match;

	const isText = ({ field, sampleValues }: MatchedColumn) => field === 'notes' && /\p{L}/u.test(sampleValues.join(''));
	return assignField(match, Math.max(0, match.columns.findIndex(isText)), 'title');
}

/** An estimate without a unit counts as minutes, so it takes the unit that its column's name gives. */
function addDurationUnit(cell: string, columnName: string): string {
	if (!/^[\d.,]+$/.test(cell)) return cell;
	if (HOURS_NAME_PATTERN.test(columnName)) return `${cell} h`;
	return DAYS_NAME_PATTERN.test(columnName) ? `${cell} d` : cell;
}

/** Returns `table` with one column per field. A value that joins the notes from another column keeps its label. */
export function mergeMatchedColumns(table: CsvTable, { columns, hasHeader }: ColumnMatch): CsvTable {
	const fields = [...new Set(columns.map(column => column.field))].filter(field => field !== null);
	const plainNotesColumn = columns.find(({ name, field }) => field === 'notes' && findColumnByName(name) === 'notes');
	const sourcesByField = fields.map(field =>
		columns.flatMap((column, index) => {
			const isLabelled = field === 'notes' && hasHeader && column !== plainNotesColumn;
			return column.field === field ? [{ index, name: column.name, isLabelled }] : [];
		}),
	);
	for (const record of table.records) {
		const { cells } = record;
		record.cells = fields.map((field, fieldIndex) =>
			(sourcesByField[fieldIndex] ?? [])
				.filter(({ index }) => hasValue(cells[index] ?? ''))
				.map(({ index, name, isLabelled }) => {
					const cell = cells[index] ?? '';
					if (field === 'estimate_min') return addDurationUnit(cell, name);
					return isLabelled ? `${name}: ${cell}` : cell;
				})
				.join(SEPARATORS_BY_FIELD[field]),
		);
	}
	return {
		...table,
		names: sourcesByField.map(([source]) => source?.name ?? ''),
		columns: fields,
		records: table.records.filter(record => record.cells.some(Boolean)),
	};
}
