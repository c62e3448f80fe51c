import { filterCards, rankCards } from '@/lib/search/filterCards';
import { parseSearchWords } from '@/lib/search/matchText';
import { searchDoneCards } from '@/services/search/searchDoneCards';
import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const CARDS = [
	buildTestCard('周五评审设计稿'),
	buildTestCard('Raise prices by 5%'),
	buildTestCard('Rename user_id'),
	buildTestCard(`Read "O'Brien"`),
	buildTestCard('Écrire à Zoë'),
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
	expect(rankCards(cards, ['roof']).map(card => card.title)).toEqual(['Roof', 'Shed']);
});

test('the most recently done cards fill the limit', async () => {
	const cards = ['2026-03-01', '2027-01-02', '2026-11-30'].map(date => markDone(buildTestCard(`Swim ${date}`), date));
	expect(await searchDoneTitles(cards, 'swim', 2)).toEqual(['Swim 2027-01-02', 'Swim 2026-11-30']);
});

test('a done card that was burned is not found', async () => {
	const card = { ...markDone(buildTestCard('Swim')), status: 'burned', burnedAt: '2027-01-10T12:00:00.000Z' };
	expect(await searchDoneTitles([card], 'swim')).toEqual([]);
});
