import fc from 'fast-check';

import { filterCards, rankByTitleMatch } from '@/lib/search/filterCards';
import { parseSearchWords } from '@/lib/search/matchText';
import { updateCard } from '@/services/cards/updateCard';
import { searchDoneCards } from '@/services/search/searchDoneCards';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const CARDS = [
	buildTestCard('周五评审设计稿'),
	buildTestCard('Raise prices by 5%'),
	buildTestCard('Rename user_id'),
	buildTestCard(`Read "O'Brien"`),
	buildTestCard('Écrire à Zoë'),
	buildTestCard('Mom’s café', { tags: ['家务'], people: ['Li Wei'] }),
	buildTestCard('Trip', { notes: 'Große Straße, ПРИВЕТ，ＱＲ码 by e-mail: “Đà Nẵng”', people: ['Li', 'Wei'] }),
	buildTestCard('한국어'),
	buildTestCard('Fix the shed', { notes: 'Buy roofing felt', tags: ['garden'], people: ['Kim'] }),
];

function markDone(card, doneDate = '2027-01-05') {
	return { ...card, status: 'done', doneDate, doneAt: `${doneDate}T12:00:00.000Z` };
}

async function searchDoneTitles(cards, query, limit = 10) {
	const app = await startTestApp({ rows: { cards } });
	return (await searchDoneCards(app.context, parseSearchWords(query), limit)).map(card => card.title);
}

describe.each([
	['设计', ['周五评审设计稿']],
	['稿', ['周五评审设计稿']],
	['%', ['Raise prices by 5%']],
	['_', ['Rename user_id']],
	[`"o'`, [`Read "O'Brien"`]],
	['ÉCRIRE', ['Écrire à Zoë']],
	['cafe', ['Mom’s café']],
	['cafe\u0301', ['Mom’s café']],
	["mom's", ['Mom’s café']],
	['＃家务', ['Mom’s café']],
	['@"Li Wei"', ['Mom’s café']],
	['＠“li w', ['Mom’s café']],
	['strasse', ['Trip']],
	['привет,qr码', ['Trip']],
	['"da nang"', ['Trip']],
	['e-mail', ['Trip']],
	['mail-e', []],
	['하', []],
	['felt', ['Fix the shed']],
	['#garden', ['Fix the shed']],
	['@kim', ['Fix the shed']],
	['kim FIX roof', ['Fix the shed']],
	['shed prices', []],
])('the query %s', (query, expectedTitles) => {
	test('finds the expected open cards', () => {
		expect(filterCards(CARDS, parseSearchWords(query)).map(card => card.title)).toEqual(expectedTitles);
	});

	test('finds the expected done cards', async () => {
		const doneCards = CARDS.map(card => markDone(card));
		expect(await searchDoneTitles(doneCards, query)).toEqual(expectedTitles);
	});
});

test('a match in the title ranks before a match in the notes', () => {
	const cards = [buildTestCard('Shed', { notes: 'roof' }), buildTestCard('Roof')];
	expect(rankByTitleMatch(cards, ['roof']).map(card => card.title)).toEqual(['Roof', 'Shed']);
});

test('the most recently done cards fill the limit', async () => {
	const cards = ['2026-03-01', '2027-01-02', '2026-11-30'].map(date => markDone(buildTestCard(`Swim ${date}`), date));
	expect(await searchDoneTitles(cards, 'swim', 2)).toEqual(['Swim 2027-01-02', 'Swim 2026-11-30']);
});

test('a done card that was burned is not found', async () => {
	const card = { ...markDone(buildTestCard('Swim')), status: 'burned', burnedAt: '2027-01-10T12:00:00.000Z' };
	expect(await searchDoneTitles([card], 'swim')).toEqual([]);
});

test('a word at the end of long notes is found', async () => {
	const card = markDone(buildTestCard('Diary', { notes: `${'Swim. '.repeat(5000)}Crème brûlée` }));
	expect(await searchDoneTitles([card], 'brulee')).toEqual(['Diary']);
});

test('candidates that lack the whole word do not use up the limit', async () => {
	const notes = `mail - e ${'.'.repeat(2000)}`;
	const candidates = ['a', 'b', 'c', 'd'].map(title => markDone(buildTestCard(title, { notes })));
	const match = markDone(buildTestCard('Send the e-mail'), '2026-01-01');
	expect(await searchDoneTitles([...candidates, match], 'e-mail', 1)).toEqual(['Send the e-mail']);
});

test('a pasted page of text is a valid query', async () => {
	expect(
		await searchDoneTitles([markDone(buildTestCard('Swim'))], `${'a '.repeat(2000)}${'b'.repeat(60_000)}`),
	).toEqual([]);
});

test('a done card that was edited after a search is found as edited', async () => {
	const app = await startTestApp({ rows: { cards: [markDone(buildTestCard('Swim'))] } });
	await searchDoneCards(app.context, ['swim'], 10);
	await updateCard(app.context, 'Swim', { title: 'Swim a mile' });
	expect(await searchDoneCards(app.context, ['swim'], 10)).toMatchObject([{ title: 'Swim a mile' }]);
});

test('the database finds the same cards as the search in memory', async () => {
	const createText = maxLength =>
		fc.string({ unit: fc.constantFrom(..."aAéÉßsｓ1１设计，,%_\\’' -😀İΣς\u0301"), minLength: 1, maxLength });
	const cards = fc
		.sample(createText(25), { seed: 1, numRuns: 100 })
		.map((notes, index) => markDone(buildTestCard(`x${index}`, { notes })));
	const app = await startTestApp({ rows: { cards } });
	for (const query of fc.sample(createText(3), { seed: 2, numRuns: 300 })) {
		const words = parseSearchWords(query);
		if (words.length === 0) continue;
		const foundIds = (await searchDoneCards(app.context, words, cards.length)).map(card => card.id);
		expect([query, foundIds.sort()]).toEqual([
			query,
			filterCards(cards, words)
				.map(card => card.id)
				.sort(),
		]);
	}
});
