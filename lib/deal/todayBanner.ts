import { minutesInDay } from 'date-fns/constants';

import {
	BANNER_DISMISSED_FLAGS,
	BANNER_LEAD_MIN,
	MIN_ABSENCE_DAY_COUNT,
	MIN_CATCH_UP_CARD_COUNT,
	PREVIOUS_ACTIVE_DATE_FLAG,
} from '@/config/today';
import { TRIAGE_WEEKDAY } from '@/config/triage';
import { isSnoozed } from '@/lib/cards/cardState';
import type { WallClock } from '@/lib/cards/deadline';
import { addDays, countDaysBetween, getIsoWeekday } from '@/lib/dates/localDate';
import { toMinuteOfDay } from '@/lib/dates/localTime';
import { listDeckCards, listStoredOpenCards } from '@/lib/deck/listOpenCards';
import { listSeries } from '@/lib/series/listSeries';
import { listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import { listStaleCards } from '@/lib/triage/listStaleCards';
import type { Card } from '@/types/card';
import type { LocalTime } from '@/types/dates';
import type { Tables } from '@/types/tables';

import { getTimeOn, summarizeHand } from './hand';
import { listMissedPlans, listUndealtTodayCards } from './undealtCards';

export interface TimedCardBanner {
	kind: 'timedCard';
	card: Card;
	time: LocalTime;
	/** Negative once the time has passed. */
	minutesUntil: number;
}

export type DismissibleBanner =
	| { kind: 'catchUp' | 'nextHand' }
	| { kind: 'triage'; cardCount: number }
	| { kind: 'backup'; notice: 'due' | 'failing' };

export type TodayBannerContent = TimedCardBanner | DismissibleBanner;

export interface TodayBannerInputs {
	tables: Tables;
	now: WallClock;
	flags: Readonly<Record<string, string>>;
	backupNotice: 'due' | 'failing' | null;
}

interface TimedCard {
	card: Card;
	time: LocalTime;
	/** Counted from 00:00 of the planning date, so it exceeds a day before a later day start. */
	minute: number;
}

/** Returns the open, unsnoozed cards with a planned time on `today`, or on the next date before the day starts. */
const listTimedCards = memoizeSelector((tables, today): readonly TimedCard[] => {
	const todayCards = [...summarizeHand(tables, today).openCards, ...listUndealtTodayCards(tables, today)];
	const timedCards = todayCards.flatMap(card => {
		const time = getTimeOn(card, today);
		return time === null ? [] : { card, time, minute: toMinuteOfDay(time) };
	});
	const { dayStartTime } = tables.settings;
	if (dayStartTime === '00:00') return timedCards;

	const nextDate = addDays(today, 1);
	const nextCards = listSeries(tables, today)
		.flatMap((series): Card[] => listVirtualOccurrences(tables, series, nextDate, nextDate))
		.concat(listStoredOpenCards(tables, today));
	for (const card of nextCards) {
		const time = getTimeOn(card, nextDate);
		if (time !== null && time < dayStartTime && !isSnoozed(card, nextDate)) {
			timedCards.push({ card, time, minute: minutesInDay + toMinuteOfDay(time) });
		}
	}
	return timedCards;
});

function getMinuteOfPlanningDate(now: WallClock): number {
	return toMinuteOfDay(now.time) + (now.calendarDate === now.planningDate ? 0 : minutesInDay);
}

/** Returns the nearest card, unless that is more than `BANNER_LEAD_MIN` ahead. A tie goes to the card still ahead. */
function findTimedCardBanner({ tables, now }: TodayBannerInputs): TimedCardBanner | undefined {
	const currentMinute = getMinuteOfPlanningDate(now);
	const [nearest] = listTimedCards(tables, now.planningDate)
		.map(({ card, time, minute }) => ({ kind: 'timedCard' as const, card, time, minutesUntil: minute - currentMinute }))
		.sort(
			(first, second) =>
				Math.abs(first.minutesUntil) - Math.abs(second.minutesUntil) || second.minutesUntil - first.minutesUntil,
		);
	return nearest && nearest.minutesUntil <= BANNER_LEAD_MIN ? nearest : undefined;
}

export function isReturnAfterAbsence({ flags, now }: Pick<TodayBannerInputs, 'flags' | 'now'>): boolean {
	const previousDate = flags[PREVIOUS_ACTIVE_DATE_FLAG];
	return previousDate !== undefined && countDaysBetween(previousDate, now.planningDate) >= MIN_ABSENCE_DAY_COUNT;
}

function findCatchUpBanner(inputs: TodayBannerInputs): DismissibleBanner | undefined {
	if (!isReturnAfterAbsence(inputs)) return undefined;
	const cardCount = listMissedPlans(inputs.tables, inputs.now.planningDate).length;
	return cardCount >= MIN_CATCH_UP_CARD_COUNT ? { kind: 'catchUp' } : undefined;
}

/** Returns undefined when the deck is empty or a card is already pinned for the next date. */
function findNextHandBanner({ tables, now }: TodayBannerInputs): DismissibleBanner | undefined {
	if (getMinuteOfPlanningDate(now) < toMinuteOfDay(tables.settings.closingTime) - BANNER_LEAD_MIN) return undefined;
	const nextDate = addDays(now.planningDate, 1);
	const cards = listDeckCards(tables, now.planningDate);
	return cards.length > 0 && !cards.some(card => card.pinnedDate === nextDate) ? { kind: 'nextHand' } : undefined;
}

function findTriageBanner({ tables, now }: TodayBannerInputs): DismissibleBanner | undefined {
	if (getIsoWeekday(now.planningDate) !== TRIAGE_WEEKDAY) return undefined;
	const cardCount = listStaleCards(tables, now.planningDate).length;
	return cardCount > 0 ? { kind: 'triage', cardCount } : undefined;
}

function findBackupBanner({ backupNotice }: TodayBannerInputs): DismissibleBanner | undefined {
	return backupNotice === null ? undefined : { kind: 'backup', notice: backupNotice };
}

/** Returns the first banner that applies and was not dismissed today. */
export function selectTodayBanner(inputs: TodayBannerInputs): TodayBannerContent | null {
	const timedCardBanner = findTimedCardBanner(inputs);
	if (timedCardBanner) return timedCardBanner;

	for (const findBanner of [findCatchUpBanner, findNextHandBanner, findTriageBanner, findBackupBanner]) {
		const banner = findBanner(inputs);
		if (banner && inputs.flags[BANNER_DISMISSED_FLAGS[banner.kind]] !== inputs.now.planningDate) return banner;
	}
	return null;
}
