import { MAX_IMPORT_FILE_BYTES, MAX_TITLE_LENGTH } from '@/config/limits';
import type { ImportFile } from '@/types/adapters/import';
import type { Moment } from '@/types/dates';
import type { CardImport, ColumnMatch, ImportOptions, ImportWarning, ParsedImport } from '@/types/import';

import { readMatchedTasks } from './appCsv/appCsvFormat';
import { mergeMatchedColumns, suggestColumnMatch } from './appCsv/columnMatch';
import { linkOccurrences } from './appCsv/linkOccurrences';
import { buildCardImport } from './buildCardImport';
import type { CsvTable } from './csv/csvTable';
import { findHeader, type CsvHeader } from './csv/findHeader';
import { readCsvTable } from './csv/readCsvTable';
import { ImportError } from './ImportError';
import { isJsonText, readBackupFile } from './readBackupFile';
import { readLeadingText } from './readText';
import { getProjectName } from './todoist/todoistText';

/** A heading and a checklist, as the app's Markdown export has. */
const MARKDOWN_PATTERN = /^# [^]*\n- \[[ x]\] /;

/** Lists the last card under To check when the file may be truncated in its row. */
function addIncompleteRowWarning(rows: CardImport, { incompleteLineNumber: lineNumber }: CsvTable): void {
	const card = rows.cards.findLast(({ occurrenceDate }) => occurrenceDate === null);
	if (lineNumber === null || card === undefined) return;
	rows.warnings.unshift({ code: 'incompleteRow', value: '', cardId: card.id, title: card.title, lineNumber });
}

/** Lists the lines outside the table under To check, because a task can look like a title or a closing remark. */
function addSkippedLineWarnings(rows: CardImport, { skippedRecords }: CsvTable): void {
	const warnings = skippedRecords.map(({ lineNumber, cells }): ImportWarning => {
		const title = cells.filter(Boolean).join(', ').slice(0, MAX_TITLE_LENGTH);
		return { code: 'skippedLine', value: '', cardId: null, title, lineNumber };
	});
	rows.warnings = warnings.concat(rows.warnings);
}

async function readCsvFile(
	file: ImportFile,
	header: CsvHeader,
	now: Moment,
	options: ImportOptions,
): Promise<CardImport> {
	const table = await readCsvTable(file, header, options);
	const { columnMatch } = options;
	const format = columnMatch ? 'csv' : header.format.name;
	try {
		const tasks = columnMatch
			? readMatchedTasks(mergeMatchedColumns(table, columnMatch), now)
			: header.format.readTasks(table, now);
		const rows = buildCardImport(format, tasks, now, file.byteCount);
		// TickTick itself writes export details above its header.
		if (format !== 'ticktick') addSkippedLineWarnings(rows, table);
		addIncompleteRowWarning(rows, table);
		if (format === 'todoist') rows.projectNames = [getProjectName(file.name)];
		return format === 'csv' ? linkOccurrences(rows, now.planningDate) : rows;
	} catch (error) {
		// Half of a date is not a date, but the cause is the truncation.
		const isInIncompleteRow = error instanceof ImportError && error.lineNumber === table.incompleteLineNumber;
		if (!isInIncompleteRow || error.lineNumber === null || error.code === 'ambiguousDate') throw error;
		throw new ImportError('truncatedFile', { lineNumber: error.lineNumber });
	}
}

async function readImportFile(file: ImportFile, now: Moment, options: ImportOptions): Promise<ParsedImport> {
	const leadingText = await readLeadingText(file);
	if (isJsonText(leadingText)) return { ...(await readBackupFile(file)), format: 'backup', warnings: [] };
	const header = findHeader(leadingText);
	if (!header.columns.some(Boolean) && MARKDOWN_PATTERN.test(leadingText)) throw new ImportError('documentFile');
	return readCsvFile(file, header, now, options);
}

async function readTodoistProject(file: ImportFile, now: Moment, options: ImportOptions): Promise<CardImport> {
	try {
		const leadingText = await readLeadingText(file);
		const header = isJsonText(leadingText) ? null : findHeader(leadingText);
		if (header?.format.name !== 'todoist') throw new ImportError('notTodoistProject');
		const rows = await readCsvFile(file, header, now, options);
		return { ...rows, warnings: rows.warnings.map(warning => ({ ...warning, fileName: file.name })) };
	} catch (error) {
		if (error instanceof ImportError) error.fileName = file.name;
		throw error;
	}
}

async function readTodoistProjects(files: ImportFile[], now: Moment, options: ImportOptions): Promise<CardImport> {
	if (files.reduce((sum, file) => sum + file.byteCount, 0) > MAX_IMPORT_FILE_BYTES)
		throw new ImportError('fileTooLarge');
	const projects: CardImport[] = [];
	const projectNames = new Set<string>();
	for (const file of files) {
		projects.push(await readTodoistProject(file, now, options));
		const projectName = getProjectName(file.name);
		// Two exports of one project would yield the same ids.
		if (projectNames.has(projectName.toLowerCase())) throw new ImportError('duplicateProject', { value: projectName });
		projectNames.add(projectName.toLowerCase());
	}
	return {
		...buildCardImport('todoist', [], now),
		projectNames: files.map(file => getProjectName(file.name)),
		cards: projects.flatMap(project => project.cards),
		steps: projects.flatMap(project => project.steps),
		rules: projects.flatMap(project => project.rules),
		exceptions: projects.flatMap(project => project.exceptions),
		warnings: projects.flatMap(project => project.warnings),
	};
}

/**
 * Recognizes a backup, the app's CSV, a TickTick export or one or more Todoist exports by their content, and resolves
 * to their rows. Relative dates count from `now`. Rejects with an `ImportError` that gives the cause and the line.
 */
export function readImportFiles(files: ImportFile[], now: Moment, options: ImportOptions = {}): Promise<ParsedImport> {
	const [file] = files;
	return file && files.length === 1 ? readImportFile(file, now, options) : readTodoistProjects(files, now, options);
}

/** Resolves to the columns of a CSV file, each with sample values and a suggested field. */
export async function readColumnMatch(file: ImportFile): Promise<ColumnMatch> {
	return suggestColumnMatch(findHeader(await readLeadingText(file)));
}
