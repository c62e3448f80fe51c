import type { Deadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { fromMinuteOfDay, toMinuteOfDay } from '@/lib/dates/localTime';
import type { LocalDate, LocalTime } from '@/types/dates';

import type { CalendarItem } from './calendarItems';
import type { DropTarget } from './dragGeometry';
import { getBlockDuration } from './layOutTimeline';

/** The part of an item that a drag copies to the UI thread. */
export interface DragSource extends Deadline {
	itemKey: string;
	cardId: string;
	title: string;
	plannedTime: LocalTime | null;
	/** The time at which the item is drawn, which for a deadline is its due time. */
	minuteOfDay: number | null;
	durationMin: number;
}

export function createDragSource(item: CalendarItem): DragSource {
	return {
		itemKey: item.key,
		cardId: item.card.id,
		title: item.card.title,
		plannedTime: item.card.plannedTime,
		dueAt: item.card.dueAt,
		isDueAllDay: item.card.isDueAllDay,
		minuteOfDay: item.time === null ? null : toMinuteOfDay(item.time),
		durationMin: getBlockDuration(item),
	};
}

export interface DropPlan {
	date: LocalDate;
	time: LocalTime | null;
}

/** Returns the plan that a drop gives. A month's cell and a week's heading keep the time; the all-day row clears it. */
export function getDropPlan(source: DragSource, target: DropTarget, pageStart: LocalDate): DropPlan {
	const date = addDays(pageStart, target.dayIndex);
	if (target.area === 'date') return { date, time: source.plannedTime };
	return { date, time: target.minuteOfDay === null ? null : fromMinuteOfDay(target.minuteOfDay) };
}
