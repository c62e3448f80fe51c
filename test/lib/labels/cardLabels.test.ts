import { countLabels } from '@/lib/labels/cardLabels';
import { buildTestCard } from '@/test/support/builders';

const CARDS = [
	buildTestCard('a', { tags: ['Home'], people: ['Lin'], delegatedTo: 'Lin' }),
	buildTestCard('b', { tags: ['home', 'linen'] }),
];

test('labels are counted once per card, whatever their letter case', () => {
	expect(countLabels(CARDS)).toMatchObject([
		{ label: '#Home', cardCount: 2 },
		{ label: '@Lin', cardCount: 1 },
		{ label: '#linen', cardCount: 1 },
	]);
});

test('a word with @ selects only people', () => {
	expect(countLabels(CARDS, '@li')).toMatchObject([{ label: '@Lin', cardCount: 1 }]);
});

test('a delegate who is also named in another letter case counts once', () => {
	const card = buildTestCard('a', { people: ['Lin'], delegatedTo: 'lin' });
	expect(countLabels([card])).toMatchObject([{ label: '@Lin', cardCount: 1 }]);
});

test('a word without accents finds a label with them', () => {
	expect(countLabels([buildTestCard('a', { tags: ['Café'] })], 'cafe')).toMatchObject([{ label: '#Café' }]);
});
