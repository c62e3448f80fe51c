import { addFilterLabels, applyFilter, EMPTY_FILTER, parseFilter, setFilterMode } from '@/lib/deck/cardFilter';
import { buildTestCard } from '@/test/support/builders';

const CARDS = [
	buildTestCard('report', { tags: ['Work'] }),
	buildTestCard('lathe', { tags: ['workshop'] }),
	buildTestCard('invoice', { tags: ['work'], people: ['Lin'] }),
	buildTestCard('boiler', { delegatedTo: 'Lin' }),
	buildTestCard('walk'),
];

test.each([
	['an empty filter matches every card', {}, ['report', 'lathe', 'invoice', 'boiler', 'walk']],
	['a tag matches exactly, in any letter case', { included: ['#work'] }, ['report', 'invoice']],
	['a person also matches the cards delegated to them', { included: ['@lin'] }, ['invoice', 'boiler']],
	['a tag does not match a person of the same name', { included: ['#lin'] }, []],
	['several labels mean any of them', { included: ['#workshop', '@lin'] }, ['lathe', 'invoice', 'boiler']],
	['an exclusion keeps the cards without labels', { excluded: ['#work'] }, ['lathe', 'boiler', 'walk']],
	['an exclusion overrides an inclusion', { included: ['#work'], excluded: ['@lin'] }, ['report']],
])('%s', (_, filter, expectedIds) => {
	expect(applyFilter(CARDS, { ...EMPTY_FILTER, ...filter }).map(card => card.id)).toEqual(expectedIds);
});

test('excluding an included label moves it to the other list', () => {
	const filter = setFilterMode({ included: ['#work', '#home'], excluded: [] }, '#work', 'excluded');
	expect(filter).toEqual({ included: ['#home'], excluded: ['#work'] });
});

test.each([undefined, '{"included":["#wo', '{"included":1,"excluded":[]}', 'null'])(
	'the stored value %s is read as the empty filter',
	json => {
		expect(parseFilter(json)).toEqual(EMPTY_FILTER);
	},
);

test('a label of the filter that no card has is listed with a count of 0', () => {
	expect(addFilterLabels([], { included: ['#work'], excluded: [] })).toMatchObject([{ label: '#work', cardCount: 0 }]);
});
