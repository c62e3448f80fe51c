import * as v from 'valibot';

import { foldCell } from './foldCell';
import { parseDateCell, type DateOrder } from './parseDateCell';

/** Accepts any cell as it is. `createRecordParser` recognizes this object and skips the validation. */
export const textCell = v.string();

/** An empty cell yields null. `parseText` returns undefined to reject the text. */
function createCellSchema<Value>(
	parseText: (text: string) => Value | undefined,
	errorCode: 'invalidValue' | 'invalidDate' = 'invalidValue',
) {
	return v.pipe(
		v.string(),
		v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
			if (text === '') return null;
			const value = parseText(foldCell(text));
			if (value !== undefined) return value;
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

export const amountCell = createCellSchema(text => {
	const number = parseNumber(text);
	return number !== undefined && number >= 0 ? number : undefined;
});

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
