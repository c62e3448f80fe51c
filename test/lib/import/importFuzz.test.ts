import fc from 'fast-check';
import Papa from 'papaparse';

import { normalizeCardFields } from '@/lib/cards/normalizeCardFields';
import { ImportError } from '@/lib/import/ImportError';
import { findNextOccurrence } from '@/lib/recurrence/occurrenceDates';
import { parseContents, readImportFixture, validateAsBackup } from '@/test/support/importFiles';

const RUN_OPTIONS = { seed: 20270113, numRuns: 120 };
const FIXTURE_NAMES = ['handful.csv', 'todoist.csv', 'ticktick.csv'];

const rruleText = fc
	.tuple(
		fc.constantFrom('', 'LUNAR:', 'RRULE:'),
		fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
		fc.subarray(
			'INTERVAL=999 BYDAY=5FR BYDAY=MO,SU BYMONTHDAY=31 BYMONTH=2 BYMONTH=4L BYSETPOS=-1 COUNT=0 COUNT=999 UNTIL=99991231 DTSTART=00010101 DTSTART=99991231 X-ID=r X-EXCEPT=20270114,20270114 X-FROM=COMPLETION'.split(
				' ',
			),
			{ maxLength: 4 },
		),
	)
	.map(([prefix, frequency, parts]) => [`${prefix}FREQ=${frequency}`, ...parts].join(';'));

const cellText = fc.oneof(
	fc.string({ unit: 'binary', maxLength: 12 }),
	fc.constantFrom(
		'',
		'0',
		'1',
		'2',
		'-1',
		'1e9',
		'__proto__',
		'done',
		'burned',
		'note',
		'section',
		'true',
		'r_2027-01-14',
	),
	fc.constantFrom(
		'1900-01-01',
		'2999-12-31T23:59:59-1400',
		'1/2/27',
		'every 0 days',
		'in 999999 days',
		'每年农历正月初一',
	),
	fc.constant('long '.repeat(60)),
	rruleText,
);

/** Returns the problem with the outcome of parsing `bytes`, or null for valid rows or an `ImportError`. */
async function findFault(bytes) {
	try {
		const rows = await parseContents(bytes).catch(error => {
			if (error instanceof ImportError) return null;
			throw error;
		});
		if (rows === null) return null;
		validateAsBackup(rows);
		rows.cards.forEach(normalizeCardFields);
		for (const rule of rows.rules) findNextOccurrence(rule, '2027-01-13');
		return null;
	} catch (error) {
		return error;
	}
}

function assertNoFault(bytesArbitrary) {
	const property = fc.asyncProperty(bytesArbitrary, async bytes => expect(await findFault(bytes)).toBeNull());
	return fc.assert(property, RUN_OPTIONS);
}

const encodeText = text => new TextEncoder().encode(text);

describe.each(FIXTURE_NAMES)('%s yields valid rows or an ImportError', fileName => {
	const text = readImportFixture(fileName);

	test('with any cells replaced', async () => {
		const edits = fc.array(fc.tuple(fc.nat(), fc.nat(), cellText), { minLength: 1, maxLength: 3 });
		const applyEdits = editList => {
			const records = Papa.parse(text, { delimiter: ',' }).data;
			for (const [recordIndex, cellIndex, value] of editList) {
				const record = records[recordIndex % records.length];
				record[cellIndex % record.length] = value;
			}
			return encodeText(Papa.unparse(records));
		};
		await assertNoFault(edits.map(applyEdits));
	});

	test('with any span of text replaced', async () => {
		const splice = fc.tuple(fc.nat(text.length), fc.nat(text.length), fc.constantFrom('', '"', ',', '\n', '\r', ';'));
		await assertNoFault(
			splice.map(([start, length, insertion]) =>
				encodeText(text.slice(0, start) + insertion + text.slice(start + length)),
			),
		);
	});
});

test('any combination of RRULE parts yields valid rows or an ImportError', async () => {
	const planned = fc.constantFrom('', '1900-01-01', '2027-01-31', '2100-12-31', '2999-12-31');
	await assertNoFault(
		fc
			.tuple(planned, rruleText)
			.map(([date, text]) => encodeText(`id,title,planned,recurrence\na,Run,${date},"${text}"`)),
	);
});

test('any bytes yield valid rows or an ImportError', async () => {
	await assertNoFault(fc.uint8Array({ max: 140, maxLength: 200 }));
});
