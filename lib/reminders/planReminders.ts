import { millisecondsInDay } from 'date-fns/constants';

import { RESERVED_SLOT_DAY_COUNT, RESERVED_SLOT_RATIO } from '@/config/reminders';
import { findRule } from '@/lib/cards/findCard';
import { addDays } from '@/lib/dates/localDate';
import { listStoredOpenCards } from '@/lib/deck/listOpenCards';
import { getLeadDays, listSeries, type Series } from '@/lib/series/listSeries';
import { findVirtualOccurrence, listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import type { Card } from '@/types/card';
import type { LocalDate, Moment } from '@/types/dates';
import type { Frequency } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

import { isFrequent, listReminders, type Reminder } from './cardReminders';
import { type ClosingHistory, type FormerClosedPeriod, toEpochMs } from './closingTime';

/** Series are expanded over each of these spans in turn, until their reminders fill the slots. */
const EXPANSION_DAY_COUNTS = [15, 30, 60, 120, 240, 480, 730];

/** Which reminders get the reserved slots. A lower rank goes first, and `unreserved` gets none. */
const RANKS = { firstDeadlineAlert: 0, reserved: 1, unreserved: 2 };

export interface CardReminder {
	card: Card;
	reminder: Reminder;
	rank: number;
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
	formerClosedPeriods?: readonly FormerClosedPeriod[];
}

interface PlanInput {
	tables: Tables;
	today: LocalDate;
	nowMs: number;
	history: ClosingHistory;
	/** Changes with `history` and with the time zone. */
	cacheKey: string;
}

const reminderCache = new WeakMap<Card, { cacheKey: string; frequency?: Frequency; reminders: Reminder[] }>();

/** Caches `listReminders`, because every write plans again and changes few cards. */
function listCachedReminders({ history, cacheKey }: PlanInput, card: Card, frequency?: Frequency): Reminder[] {
	const entry = reminderCache.get(card);
	if (entry?.cacheKey === cacheKey && entry.frequency === frequency) return entry.reminders;
	const reminders = listReminders(card, frequency, history);
	reminderCache.set(card, { cacheKey, frequency, reminders });
	return reminders;
}

function listUpcomingReminders(input: PlanInput, card: Card): CardReminder[] {
	const { tables, nowMs } = input;
	if (card.plannedDate === null && card.dueAt === null && card.extraReminderAt === null) return [];
	const frequency = findRule(tables, card)?.freq;
	const upcoming = listCachedReminders(input, card, frequency).filter(({ fireAtMs }) => fireAtMs > nowMs);
	if (upcoming.length === 0) return [];
	const firstDeadlineAlert = upcoming.find(({ subject }) => subject?.kind === 'due');

	function getRank(reminder: Reminder): number {
		const isDistant = reminder.fireAtMs > nowMs + RESERVED_SLOT_DAY_COUNT * millisecondsInDay;
		if (isDistant || (isFrequent(frequency) && reminder.type !== 'extra')) return RANKS.unreserved;
		return reminder === firstDeadlineAlert ? RANKS.firstDeadlineAlert : RANKS.reserved;
	}

	return upcoming.map(reminder => ({ card, reminder, rank: getRank(reminder) }));
}

/** Returns a function that lists the reminders of further occurrences, up to all that fire within `dayCount` days. */
function createSeriesExpander(input: PlanInput, series: Series): (dayCount: number) => CardReminder[] {
	const { tables, today } = input;
	const sample = findVirtualOccurrence(tables, series);
	const frequency = series.rule.freq;
	const [firstReminder] = sample ? listCachedReminders(input, sample, frequency) : [];
	if (!sample || !firstReminder) return () => [];

	// A reminder can precede its occurrence by weeks. The sample's run-up may be cut short, and DST can add a day.
	const leadMs = toEpochMs(sample.occurrenceDate, '00:00') - firstReminder.fireAtMs;
	const leadDayCount = Math.max(0, Math.ceil(leadMs / millisecondsInDay)) + getLeadDays(series) + 1;
	let start = series.currentDate ?? today;

	return dayCount => {
		const spanDayCount = isFrequent(frequency) ? dayCount : Math.max(dayCount, RESERVED_SLOT_DAY_COUNT);
		const end = addDays(today, spanDayCount + leadDayCount);
		const occurrences = start > end ? [] : listVirtualOccurrences(tables, series, start, end);
		start = addDays(end, 1);
		return occurrences.flatMap(card => listUpcomingReminders(input, card));
	};
}

/** Returns the upcoming reminders of the stored cards, and of enough occurrences to exceed `slotCount`. */
function listCandidates(input: PlanInput, slotCount: number): CardReminder[] {
	const { tables, today, nowMs } = input;
	const expanders = listSeries(tables, today).map(series => createSeriesExpander(input, series));
	let candidates = listStoredOpenCards(tables, today).flatMap(card => listUpcomingReminders(input, card));
	for (const dayCount of EXPANSION_DAY_COUNTS) {
		candidates = candidates.concat(expanders.flatMap(expandSeries => expandSeries(dayCount)));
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

/** Fills the reserved slots by rank, and all other slots with the earliest of the remaining `notifications`. */
function allocateSlots(notifications: PlannedNotification[], slotCount: number): PlannedNotification[] {
	if (notifications.length <= slotCount) return notifications;
	const listRanked = (rank: number) => notifications.filter(({ entries }) => entries.some(each => each.rank === rank));
	const ranked = new Set([...listRanked(RANKS.firstDeadlineAlert), ...listRanked(RANKS.reserved)]);
	const reserved = [...ranked].slice(0, Math.floor(slotCount * RESERVED_SLOT_RATIO));
	const reservedSet = new Set(reserved);
	const others = notifications.filter(entry => !reservedSet.has(entry)).slice(0, slotCount - reserved.length);

	const selected = new Set([...reserved, ...others]);
	const lastOther = others.at(-1);
	return notifications
		.filter(entry => selected.has(entry))
		.map(entry => (entry === lastOther ? { ...entry, isAtLimit: true } : entry));
}

/** Returns the notifications to have pending for the open cards and the future occurrences, earliest first. */
export function planReminders(
	tables: Tables,
	now: Moment,
	{ slotCount, formerClosedPeriods = [] }: PlanOptions,
): PlannedNotification[] {
	const nowMs = Date.parse(now.instant);
	// An entry from the future is left over from before the clock was set back.
	const former = formerClosedPeriods.filter(({ replacedAtMs }) => replacedAtMs <= nowMs);
	const { closingTime, dayStartTime } = tables.settings;
	const history = { current: { closingTime, dayStartTime }, former };
	const cacheKey = JSON.stringify([history, new Date(nowMs).getTimezoneOffset()]);
	const input = { tables, today: now.planningDate, nowMs, history, cacheKey };
	return allocateSlots(groupNotifications(listCandidates(input, slotCount)), slotCount);
}
