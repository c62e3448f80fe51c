import { millisecondsInDay } from 'date-fns/constants';

import { RESERVED_SLOT_DAY_COUNT, RESERVED_SLOT_RATIO } from '@/config/reminders';
import { findRule } from '@/lib/cards/findCard';
import { addDays } from '@/lib/dates/localDate';
import { getUtcOffsetMin, toEpochMs } from '@/lib/dates/localTime';
import { listStoredOpenCards } from '@/lib/deck/listOpenCards';
import { isFrequent } from '@/lib/recurrence/fillPatternDefaults';
import { findNextOccurrence, listOccurrences } from '@/lib/recurrence/occurrenceDates';
import { getLeadDays, listSeries, type Series } from '@/lib/series/listSeries';
import { getOccurrence, isVirtualDate } from '@/lib/series/virtualOccurrences';
import type { Card } from '@/types/card';
import type { LocalDate, Moment } from '@/types/dates';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { listReminders, type Reminder } from './cardReminders';
import { type ClosingHistory } from './closingTime';

/** Series are expanded over each of these spans in turn, until their reminders fill the slots. */
const EXPANSION_DAY_COUNTS = [15, 30, 60, 120, 240, 480, 730];

export interface CardReminder {
	card: Card;
	reminder: Reminder;
	/** False for the regular reminders of a daily or weekly series, which get no reserved slot. */
	canReserveSlot: boolean;
}

export interface PlannedNotification {
	fireAtMs: number;
	/** One entry, or the lines of a closing summary. */
	entries: [CardReminder, ...CardReminder[]];
	/** True when the next notification got no slot, so the user must open the app to get them all. */
	isAtLimit: boolean;
}

export interface PlanOptions {
	/** The greatest number of notifications to return. */
	slotCount: number;
	/** Defaults to the closed period of the settings, with no changes. */
	history?: ClosingHistory;
}

interface PlanInput {
	tables: Tables;
	today: LocalDate;
	nowMs: number;
	history: ClosingHistory;
	/** Changes with `history` and with the time zone. */
	cacheKey: string;
}

/** The reminders of a series' dates, virtual or not, as far as a plan has needed them. */
interface SeriesExpansion {
	cacheKey: string;
	template: Card;
	/** Null when the series has no reminders. */
	leadDayCount: number | null;
	/** The reminders that each of `EXPANSION_DAY_COUNTS` adds. */
	spans: CardReminder[][];
	nextDate: LocalDate;
}

// Every write plans again and changes few cards and rules, so the reminders of each are cached by its identity.
const remindersByCard = new WeakMap<Card, { cacheKey: string; isRoutine: boolean; entries: CardReminder[] }>();
const expansionsByRule = new WeakMap<RecurrenceRule, SeriesExpansion>();

function listCardReminders({ history, cacheKey }: PlanInput, card: Card, rule?: RecurrenceRule): CardReminder[] {
	const isRoutine = isFrequent(rule?.freq);
	const cached = remindersByCard.get(card);
	if (cached?.cacheKey === cacheKey && cached.isRoutine === isRoutine) return cached.entries;
	const entries = listReminders(card, rule?.freq, history).map(reminder => ({
		card,
		reminder,
		canReserveSlot: !isRoutine || reminder.type === 'extra',
	}));
	remindersByCard.set(card, { cacheKey, isRoutine, entries });
	return entries;
}

/** Returns by how many days a reminder of `series` can precede its occurrence, or null if it has no reminders. */
function findReminderLeadDayCount(input: PlanInput, series: Series): number | null {
	const date = findNextOccurrence(series.rule, series.currentDate ?? input.today);
	if (date === null) return null;
	const [first] = listCardReminders(input, getOccurrence(series, date), series.rule);
	if (!first) return null;
	// This occurrence's lead time may be cut short, and DST can add a day.
	const leadMs = toEpochMs(date, '00:00') - first.reminder.fireAtMs;
	return Math.max(0, Math.ceil(leadMs / millisecondsInDay)) + getLeadDays(series) + 1;
}

function getSeriesExpansion(input: PlanInput, series: Series): SeriesExpansion {
	const { rule, template, currentDate } = series;
	const cacheKey = `${input.cacheKey} ${input.today} ${currentDate}`;
	let expansion = expansionsByRule.get(rule);
	if (expansion?.cacheKey !== cacheKey || expansion.template !== template) {
		const leadDayCount = findReminderLeadDayCount(input, series);
		expansion = { cacheKey, template, leadDayCount, spans: [], nextDate: currentDate ?? input.today };
		expansionsByRule.set(rule, expansion);
	}
	return expansion;
}

/** Returns the reminders of the virtual occurrences in the span at `spanIndex`. Ask for the spans in order. */
function listSeriesReminders(input: PlanInput, series: Series, spanIndex: number, dayCount: number): CardReminder[] {
	const { rule } = series;
	const expansion = getSeriesExpansion(input, series);
	if (expansion.leadDayCount === null) return [];
	let span = expansion.spans[spanIndex];
	if (!span) {
		const spanDayCount = isFrequent(rule.freq) ? dayCount : Math.max(dayCount, RESERVED_SLOT_DAY_COUNT);
		const end = addDays(input.today, spanDayCount + expansion.leadDayCount);
		const dates = expansion.nextDate > end ? [] : listOccurrences(rule, expansion.nextDate, end);
		span = dates.flatMap(date => listCardReminders(input, getOccurrence(series, date), rule));
		expansion.spans.push(span);
		expansion.nextDate = addDays(end, 1);
	}
	return span.filter(({ card }) => card.occurrenceDate && isVirtualDate(input.tables, series, card.occurrenceDate));
}

/** Returns the upcoming reminders of the stored cards, and of enough occurrences to exceed `slotCount`. */
function listCandidates(input: PlanInput, slotCount: number): CardReminder[] {
	const { tables, today, nowMs } = input;
	const candidates: CardReminder[] = [];
	function addUpcomingReminders(entries: CardReminder[]): void {
		for (const entry of entries) if (entry.reminder.fireAtMs > nowMs) candidates.push(entry);
	}

	for (const card of listStoredOpenCards(tables, today)) {
		if (card.plannedDate === null && card.dueAt === null && card.extraReminderAt === null) continue;
		addUpcomingReminders(listCardReminders(input, card, findRule(tables, card)));
	}
	for (const [spanIndex, dayCount] of EXPANSION_DAY_COUNTS.entries()) {
		for (const series of listSeries(tables, today))
			addUpcomingReminders(listSeriesReminders(input, series, spanIndex, dayCount));
		const endMs = nowMs + dayCount * millisecondsInDay;
		const expanded = candidates.filter(({ reminder }) => reminder.fireAtMs <= endMs && reminder.type !== 'summary');
		if (expanded.length > slotCount) break;
	}
	return candidates;
}

/** Returns one notification per reminder, and one for all the summary lines of an evening, earliest first. */
function groupNotifications(candidates: CardReminder[]): PlannedNotification[] {
	const notifications: PlannedNotification[] = [];
	const summariesByTime = new Map<number, PlannedNotification>();
	for (const entry of candidates) {
		const { type, fireAtMs } = entry.reminder;
		const summary = type === 'summary' ? summariesByTime.get(fireAtMs) : undefined;
		if (summary) {
			summary.entries.push(entry);
			continue;
		}
		const notification: PlannedNotification = { fireAtMs, entries: [entry], isAtLimit: false };
		notifications.push(notification);
		if (type === 'summary') summariesByTime.set(fireAtMs, notification);
	}
	return notifications.sort((first, second) => first.fireAtMs - second.fireAtMs);
}

/** Returns those of the sorted `notifications` that may take a reserved slot, each deadline's first alert first. */
function listReservableNotifications(notifications: PlannedNotification[], nowMs: number): PlannedNotification[] {
	const endMs = nowMs + RESERVED_SLOT_DAY_COUNT * millisecondsInDay;
	const alertedCards = new Set<Card>();
	const firstAlerts: PlannedNotification[] = [];
	const others: PlannedNotification[] = [];
	for (const notification of notifications) {
		if (notification.fireAtMs > endMs) break;
		const entries = notification.entries.filter(entry => entry.canReserveSlot);
		if (entries.length === 0) continue;
		const unalerted = entries.filter(
			({ card, reminder }) => reminder.subject?.kind === 'due' && !alertedCards.has(card),
		);
		for (const { card } of unalerted) alertedCards.add(card);
		(unalerted.length > 0 ? firstAlerts : others).push(notification);
	}
	return firstAlerts.concat(others);
}

/** Fills the reserved slots first, and all other slots with the earliest of the remaining `notifications`. */
function allocateSlots(notifications: PlannedNotification[], slotCount: number, nowMs: number): PlannedNotification[] {
	if (notifications.length <= slotCount) return notifications;
	const selected = new Set(
		listReservableNotifications(notifications, nowMs).slice(0, Math.floor(slotCount * RESERVED_SLOT_RATIO)),
	);
	for (const notification of notifications) {
		if (selected.size === slotCount) break;
		if (selected.has(notification)) continue;
		selected.add(notification);
		notification.isAtLimit = selected.size === slotCount;
	}
	return notifications.filter(notification => selected.has(notification));
}

/** Returns the notifications to have pending for the open cards and the future occurrences, earliest first. */
export function planReminders(tables: Tables, now: Moment, options: PlanOptions): PlannedNotification[] {
	const { slotCount, history = { current: tables.settings } } = options;
	const nowMs = Date.parse(now.instant);
	const cacheKey = JSON.stringify([history, getUtcOffsetMin(new Date(nowMs))]);
	const input = { tables, today: now.planningDate, nowMs, history, cacheKey };
	return allocateSlots(groupNotifications(listCandidates(input, slotCount)), slotCount, nowMs);
}
