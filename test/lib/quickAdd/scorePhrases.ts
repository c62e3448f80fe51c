// Prints the right, untouched and harmful shares of phrase files. Without a path it scores the project's own sets.
// Run with `npx tsx test/lib/quickAdd/scorePhrases.ts [--misses] [file.jsonl ...]`.
import { readdirSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { classifyResult, parseFields, PHRASE_DIRECTORY, readPhrases } from './phrases';

const OUTCOMES = ['right', 'untouched', 'harmful'];

function formatShares(results) {
	return OUTCOMES.map(outcome => {
		const count = results.filter(result => result.outcome === outcome).length;
		return `${outcome} ${count} (${((100 * count) / results.length).toFixed(1)}%)`;
	}).join(', ');
}

const { values, positionals } = parseArgs({ options: { misses: { type: 'boolean' } }, allowPositionals: true });
const ownFileNames = readdirSync(PHRASE_DIRECTORY).filter(name => name.endsWith('.jsonl'));

for (const path of positionals.length > 0 ? positionals.map(path => resolve(path)) : ownFileNames) {
	const results = readPhrases(path).map(phrase => {
		const actual = parseFields(phrase.text, phrase.now, phrase.options);
		return { ...phrase, actual, outcome: classifyResult(actual, phrase.expected) };
	});
	for (const level of new Set(results.map(result => result.level))) {
		const levelResults = results.filter(result => result.level === level);
		console.log(`${basename(path)}, ${levelResults.length} ${level ?? 'phrases'}: ${formatShares(levelResults)}`);
	}
	for (const { outcome, text, now, actual, expected } of values.misses ? results : []) {
		if (outcome === 'right') continue;
		console.log(
			`  ${outcome}: ${text} (${now})\n    actual   ${JSON.stringify(actual)}\n    expected ${JSON.stringify(expected)}`,
		);
	}
}
