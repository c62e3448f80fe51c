import { buildCard } from '@/lib/cards/buildCard';
import { buildDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { createLocalTime } from '@/lib/dates/localTime';
import { buildRule } from '@/lib/recurrence/fillPatternDefaults';
import { createOccurrenceId } from '@/lib/series/occurrenceId';
import { type Card, PRIORITIES } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';
import type { RowSet } from '@/types/tables';

import { buildRowSet } from './builders';
import { createRandom, type Random } from './createRandom';

/** The default date from which the plans, deadlines and history of a dataset are measured. A Wednesday. */
export const DATASET_DATE = '2027-01-13';

const HISTORY_DAY_COUNT = 3650;
const VERBS = ['Review', 'Call', 'Book', 'Pay', 'Write', 'Fix', 'Plan', 'Send', '评审', '整理', '预约', '提交'];
const OBJECTS = ['the budget', 'the dentist', 'the catalogue', 'the lease', 'the slides', '设计稿', '周报', '发票'];
const TAGS = ['work', 'home', 'health', 'admin', 'design', 'errands', '设计', '家务'];
const PEOPLE = ['Lin', 'Sam', 'Priya', 'Mum', '小王', '妈妈'];
const NOTES = 'Check the figures against last quarter before sending. 发出前先核对上季度的数据。\n';
const PATTERNS: Omit<RecurrencePattern, 'startDate'>[] = [
	{ freq: 'daily' },
	{ freq: 'daily', interval: 3 },
	{ freq: 'weekly', byWeekday: [1, 3, 5] },
	{ freq: 'weekly', interval: 2, byWeekday: [6] },
	{ freq: 'monthly', byMonthDay: 31 },
	{ freq: 'monthly', byWeekday: [2], bySetPos: 2 },
	{ freq: 'yearly' },
	{ freq: 'lunarYearly', lunarMonth: 12, lunarDay: 23 },
];

export interface DatasetOptions {
	/** Multiplies each default count. */
	scale?: number;
	openCount?: number;
	completedCount?: number;
	ruleCount?: number;
	today?: LocalDate;
	seed?: number;
}

function createCard(random: Random, id: string, createdDate: LocalDate): Card {
	return buildCard({
		id,
		title: `${random.pickItem(VERBS)} ${random.pickItem(OBJECTS)} ${random.getInteger(1, 9999)}`,
		createdAt: `${createdDate}T12:00:00.000Z`,
		notes: random.getBoolean(0.3) ? NOTES.repeat(random.getInteger(1, 4)) : '',
		priority: random.pickItem(PRIORITIES),
		estimateMin: random.getBoolean(0.6) ? random.pickItem([5, 15, 25, 45, 90]) : null,
		tags: random.getBoolean(0.5) ? [random.pickItem(TAGS)] : [],
		people: random.getBoolean(0.2) ? [random.pickItem(PEOPLE)] : [],
	});
}

function addOpenCard(rows: RowSet, random: Random, id: string, today: LocalDate): void {
	const plannedDate = random.getBoolean(0.4) ? addDays(today, random.getInteger(-10, 90)) : null;
	rows.cards.push({
		...createCard(random, id, addDays(today, -random.getInteger(1, 365))),
		...buildDeadline(random.getBoolean(0.3) ? addDays(today, random.getInteger(-30, 120)) : null, null),
		plannedDate,
		plannedTime: plannedDate && random.getBoolean(0.4) ? createLocalTime(random.getInteger(7, 20), 0) : null,
		snoozeUntil: random.getBoolean(0.05) ? addDays(today, random.getInteger(1, 60)) : null,
	});
	const stepCount = random.getBoolean(0.2) ? random.getInteger(2, 6) : 0;
	for (let order = 0; order < stepCount; order++) {
		rows.steps.push({ id: `${id}-step-${order}`, cardId: id, text: `Step ${order + 1}`, order, done: order === 0 });
	}
}

/** Adds `card` as completed on `doneDate`, optionally after a 25-minute focus session. */
export function addCompletedCard(rows: RowSet, card: Card, doneDate: LocalDate, hasSession: boolean): void {
	const doneAt = `${doneDate}T14:25:00.000Z`;
	rows.cards.push({ ...card, status: 'done', doneAt, doneDate, updatedAt: doneAt, lastTouchedAt: doneAt });
	if (!hasSession) return;
	rows.focusSessions.push({
		id: `${card.id}-session`,
		cardId: card.id,
		startedAt: `${doneDate}T14:00:00.000Z`,
		localDate: doneDate,
		endedAt: doneAt,
		plannedMin: 25,
		minutes: 25,
		completed: true,
		pausedAt: null,
		pausedMs: 0,
		calendarEventId: null,
	});
}

function addSeries(rows: RowSet, random: Random, ruleId: string, today: LocalDate): void {
	const startDate = addDays(today, -random.getInteger(30, 1000));
	const pattern = random.pickItem(PATTERNS);
	const template = createCard(random, `${ruleId}-template`, startDate);
	const plannedTime = random.getBoolean(0.5) ? createLocalTime(random.getInteger(7, 20), 30) : null;
	rows.cards.push({ ...template, ruleId, plannedDate: startDate, plannedTime });
	rows.rules.push(buildRule(ruleId, { ...pattern, startDate }, template.createdAt));
	if (pattern.freq !== 'daily') return;

	// A daily rule of any interval has an occurrence on `startDate`.
	const doneAt = `${startDate}T14:25:00.000Z`;
	const occurrence = { id: createOccurrenceId(ruleId, startDate), ruleId, occurrenceDate: startDate };
	rows.cards.push({ ...template, ...occurrence, plannedDate: startDate, status: 'done', doneAt, doneDate: startDate });
}

/** Returns deterministic rows. The default is the large dataset: 1,000 open cards, 10,000 completed and 50 rules. */
export function createDataset({
	scale = 1,
	openCount = 1000 * scale,
	completedCount = 10_000 * scale,
	ruleCount = 50 * scale,
	today = DATASET_DATE,
	seed = 1,
}: DatasetOptions = {}): RowSet {
	const random = createRandom(seed);
	const rows = buildRowSet({});
	for (let index = 0; index < openCount; index++) addOpenCard(rows, random, `open-${index}`, today);
	for (let index = 0; index < ruleCount; index++) addSeries(rows, random, `rule-${index}`, today);
	for (let index = 0; index < completedCount; index++) {
		const doneDate = addDays(today, -random.getInteger(1, HISTORY_DAY_COUNT));
		const card = createCard(random, `done-${index}`, addDays(doneDate, -random.getInteger(0, 30)));
		const plannedDate = index % 3 === 0 ? doneDate : null;
		addCompletedCard(rows, { ...card, plannedDate }, doneDate, random.getBoolean(0.2));
	}
	return rows;
}
