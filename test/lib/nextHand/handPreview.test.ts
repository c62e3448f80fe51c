import {
	createHandPreview,
	listPickChoices,
	listPreviewCards,
	listSwapAvailabilities,
	listUndealtPlans,
	pinPreviewCard,
	replacePreviewCard,
} from '@/lib/nextHand/handPreview';
import { buildTestCard } from '@/test/support/builders';
import { buildTables } from '@/test/support/buildTables';

const DATE = '2027-01-14';

/** A to E, by falling score. `fieldsById` adds fields to single cards. */
function setUpPreview(settings = {}, fieldsById = {}) {
	const priorities = { A: 3, B: 2, C: 1, D: 0, E: 0 };
	const cards = Object.entries(priorities).map(([id, priority]) => buildTestCard(id, { priority, ...fieldsById[id] }));
	const tables = buildTables({ cards }, { dealSize: 3, ...settings });
	let preview = createHandPreview(tables, DATE);
	return {
		tables,
		swapCard: cardId => (preview = replacePreviewCard(tables, preview, cardId)),
		pickCard: cardId => (preview = pinPreviewCard(tables, preview, cardId)),
		listCards: (currentTables = tables) => listPreviewCards(currentTables, preview),
	};
}

const joinIds = cards => cards.map(card => card.id).join('');

describe('the preview', () => {
	test('is the deal of that date', () => {
		expect(joinIds(setUpPreview({}, { B: { snoozeUntil: '2027-01-15' } }).listCards())).toBe('ACD');
	});

	test('starts with the stored picks', () => {
		expect(joinIds(setUpPreview({}, { E: { pinnedDate: DATE } }).listCards())).toBe('ABE');
	});

	test('replaces a card that is finished meanwhile', () => {
		const { tables } = setUpPreview({}, { A: { status: 'done' } });
		expect(joinIds(setUpPreview().listCards(tables))).toBe('BCD');
	});
});

describe('Swap', () => {
	test('puts the next best card at the same index', () => {
		const { swapCard, listCards } = setUpPreview();
		swapCard('A');
		expect(joinIds(listCards())).toBe('DBC');
	});

	test('offers every other card before a swapped one returns', () => {
		const { swapCard, listCards } = setUpPreview();
		const offeredIds = [1, 2, 3, 4].map(() => swapCard(listCards()[0].id).cardIds[0]);
		expect(offeredIds).toEqual(['D', 'E', 'A', 'D']);
	});

	test('skips a card that would exceed the budget', () => {
		const { swapCard, listCards } = setUpPreview({ budgetMin: 90 }, { D: { estimateMin: 80 } });
		swapCard('C');
		expect(joinIds(listCards())).toBe('ABE');
	});

	test('is unavailable when every candidate is in the hand', () => {
		const { tables, listCards } = setUpPreview({ dealSize: 5 });
		expect(new Set(listSwapAvailabilities(tables, DATE, listCards()))).toEqual(new Set(['noCandidate']));
	});

	test('is unavailable for a card whose minutes no other card fits', () => {
		const estimates = { A: 40, B: 5, C: 40, D: 40, E: 40 };
		const fields = Object.fromEntries(Object.entries(estimates).map(([id, estimateMin]) => [id, { estimateMin }]));
		const { tables, listCards } = setUpPreview({ budgetMin: 45 }, fields);
		expect(listSwapAvailabilities(tables, DATE, listCards())).toEqual(['available', 'overBudget']);
	});
});

describe('Pick', () => {
	test('replaces the lowest-scoring card', () => {
		const { pickCard, listCards } = setUpPreview();
		pickCard('E');
		expect(joinIds(listCards())).toBe('ABE');
	});

	test('keeps an earlier pick', () => {
		const { pickCard, listCards } = setUpPreview();
		pickCard('E');
		pickCard('D');
		expect(joinIds(listCards())).toBe('ADE');
	});

	test('replaces a pick when the hand holds nothing else', () => {
		const { pickCard, listCards } = setUpPreview({ dealSize: 1 });
		pickCard('E');
		pickCard('D');
		expect(joinIds(listCards())).toBe('D');
	});

	test('adds to a short hand, whatever the budget', () => {
		const { pickCard, listCards } = setUpPreview({ budgetMin: 30 }, { A: { estimateMin: 30 } });
		pickCard('E');
		expect(joinIds(listCards())).toBe('AE');
	});

	test('lists the plans of the date that the deal left out, by time', () => {
		const plan = plannedTime => ({ plannedDate: DATE, plannedTime });
		const { tables, listCards } = setUpPreview({}, { D: plan('18:00'), E: plan('08:00') });
		expect(joinIds(listUndealtPlans(tables, DATE, listCards()))).toBe('ED');
	});

	test('offers a card that is planned for a later day, but not a snoozed one', () => {
		const { tables, listCards } = setUpPreview(
			{},
			{ D: { plannedDate: '2027-02-01' }, E: { snoozeUntil: '2027-02-01' } },
		);
		expect(joinIds(listPickChoices(tables, DATE, listCards()))).toBe('D');
	});
});
