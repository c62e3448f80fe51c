import { minutesInHour } from 'date-fns/constants';
import * as v from 'valibot';

import type { DateOrder } from '@/types/import';

import { foldCell, isPlaceholder } from './foldCell';
import { parseDateCell } from './parseDateCell';

/** Accepts any cell as it is. `createRecordParser` recognizes this object and skips the validation. */
export const textCell = v.string();

/** What other programs write for a missing number, date or keyword. In a column of text these could be real. */
const NULL_WORD_PATTERN = /^(na|null|none|无|無)$/;

/** An empty cell or a placeholder yields null. `parseText` returns undefined to reject the text. */
function createCellSchema<Value>(
	parseText: (text: string) => Value | undefined,
	errorCode: 'invalidValue' | 'invalidDate' = 'invalidValue',
) {
	return v.pipe(
		v.string(),
		v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
			if (text === '' || isPlaceholder(text)) return null;
			const foldedText = foldCell(text);
			const value = parseText(foldedText);
			if (value !== undefined) return value;
			if (NULL_WORD_PATTERN.test(foldedText)) return null;
			addIssue({ message: errorCode });
			return NEVER;
		}),
	);
}

/** Accepts `12`, `12.0`, `12,5` and `1.2e1`. It rejects `1,200` and `1.200`, which differ between regions. */
function parseNumber(text: string): number | undefined {
	if (!/^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/.test(text) || /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return undefined;
	const number = Number(text.replace(',', '.'));
	return Math.abs(number) <= Number.MAX_SAFE_INTEGER ? number : undefined;
}

function parseAmount(text: string): number | undefined {
	const number = parseNumber(text);
	return number !== undefined && number >= 0 ? number : undefined;
}

const HOURS_AND_MINUTES_PATTERN =
	/^(?:([\d.,]+) ?(?:h|hrs?|hours?|个?小时|個?小時)\.? ?)?(?:([\d.,]+) ?(?:m|mins?|minutes?|分钟|分鐘|分)?\.?)?$/;
const CLOCK_DURATION_PATTERN = /^(\d\d?):([0-5]\d)(?::00)?$/;

/** Returns the minutes of `90`, `15 min`, `1.5h`, `1 h 30`, `1:30`, `30分钟` or `半小时`. */
function parseDuration(text: string): number | undefined {
	const numericText = text.replace(/^半个?(?=小)/, '0.5');
	const match = CLOCK_DURATION_PATTERN.exec(numericText) ?? HOURS_AND_MINUTES_PATTERN.exec(numericText);
	if (match === null) return parseAmount(text);
	const hours = parseAmount(match[1] ?? '0');
	const minutes = parseAmount(match[2] ?? '0');
	return hours === undefined || minutes === undefined ? undefined : Math.round(hours * minutesInHour) + minutes;
}

export const amountCell = createCellSchema(parseAmount);
export const durationCell = createCellSchema(parseDuration);

export const countCell = v.pipe(
	amountCell,
	v.check(count => count === null || Number.isInteger(count)),
);

/** `valuesByKeyword` has lower-case keys. A numeric key also matches other spellings of its number. */
export function createKeywordCell<const Value>(valuesByKeyword: Record<string, Value>) {
	const values = new Map(Object.entries(valuesByKeyword));
	return createCellSchema(text => values.get(text) ?? values.get(String(parseNumber(text))));
}

export const booleanCell = createKeywordCell({ true: true, false: false, y: true, n: false, 1: true, 0: false });

export function createDateCell(order: DateOrder | null) {
	return createCellSchema(text => parseDateCell(text, order) ?? undefined, 'invalidDate');
}
