import { buildCard } from '@/lib/cards/buildCard';
import { buildDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { buildRowSet } from '@/test/support/builders';
import { addCompletedCard } from '@/test/support/createDataset';
import { createRandom } from '@/test/support/createRandom';
import type { Instant, LocalDate } from '@/types/dates';
import type { Language, Settings } from '@/types/settings';
import type { RowSet } from '@/types/tables';

import { HISTORY_TITLES, SAMPLE_CARDS, type SampleCard, type Translation } from './sampleContent';

export const SAMPLE_SETTINGS: Partial<Settings> = { budgetMin: 90 };

const HISTORY_DAY_COUNT = 500;
const STREAK_DAY_COUNT = 12;
const PLACE_COORDINATES = { lat: 31.2304, lng: 121.4737, radiusM: 200, onEnter: true };

type Translate = (translation: Translation) => string;

function addSampleCard(rows: RowSet, sample: SampleCard, translate: Translate, today: LocalDate): void {
	const { id, pattern, place, touchedOffset = -3 } = sample;
	const getDate = (offset?: number) => (offset === undefined ? null : addDays(today, offset));
	const getInstant = (offset: number): Instant => `${addDays(today, offset)}T00:30:00.000Z`;
	const createdAt = getInstant(Math.min(touchedOffset, sample.burnedOffset ?? 0) - 4);
	const people = sample.person ? [translate(sample.person)] : [];
	const ruleId = `${id}-rule`;
	const locationId = `${id}-location`;

	rows.cards.push(
		buildCard({
			id,
			title: translate(sample.title),
			notes: sample.notes ? translate(sample.notes) : '',
			priority: sample.priority ?? 0,
			estimateMin: sample.estimateMin ?? null,
			tags: sample.tag ? [translate(sample.tag)] : [],
			people,
			delegatedTo: sample.isDelegated ? people[0] : null,
			createdAt,
			lastTouchedAt: getInstant(touchedOffset),
			plannedDate: pattern ? today : getDate(sample.plannedOffset),
			plannedTime: sample.plannedTime ?? null,
			...buildDeadline(getDate(sample.dueOffset), null),
			snoozeUntil: getDate(sample.snoozeOffset),
			ruleId: pattern ? ruleId : null,
			locationId: place ? locationId : null,
			...(sample.burnedOffset !== undefined && { status: 'burned', burnedAt: getInstant(sample.burnedOffset) }),
		}),
	);
	sample.steps?.forEach((text, order) =>
		rows.steps.push({ id: `${id}-step-${order}`, cardId: id, text: translate(text), order, done: order === 0 }),
	);
	if (pattern) rows.rules.push(buildRule(ruleId, { ...pattern, startDate: today }, createdAt));
	if (place) rows.locationReminders.push({ id: locationId, cardId: id, label: translate(place), ...PLACE_COORDINATES });
}

function addHistory(rows: RowSet, translate: Translate, today: LocalDate): void {
	const random = createRandom(1);
	for (let dayCount = 1; dayCount <= HISTORY_DAY_COUNT; dayCount++) {
		const doneDate = addDays(today, -dayCount);
		const cardCount = dayCount <= STREAK_DAY_COUNT || random.getBoolean(0.7) ? random.pickItem([1, 1, 2, 2, 3, 5]) : 0;
		for (let index = 0; index < cardCount; index++) {
			const card = buildCard({
				id: `history-${dayCount}-${index}`,
				title: translate(random.pickItem(HISTORY_TITLES)),
				createdAt: `${addDays(doneDate, -3)}T09:00:00.000Z`,
				priority: random.pickItem([0, 0, 1, 2] as const),
			});
			addCompletedCard(rows, card, doneDate, random.getBoolean(0.3));
		}
	}
}

/** Returns a deck in everyday use on `today`, with 500 days of history. */
export function createSampleDeck(language: Language, today: LocalDate): RowSet {
	const translate: Translate = ([english, chinese]) => (language === 'en' ? english : chinese);
	const rows = buildRowSet({});
	for (const sample of SAMPLE_CARDS) addSampleCard(rows, sample, translate, today);
	addHistory(rows, translate, today);
	return rows;
}
