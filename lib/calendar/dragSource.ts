import { addDays, getWeekStart } from '@/lib/dates/localDate';
import { fromMinuteOfDay, toMinuteOfDay } from '@/lib/dates/localTime';
import type { LocalDate, LocalTime } from '@/types/dates';

import type { CalendarItem } from './calendarItems';
import type { DropTarget } from './dragGeometry';
import { getBlockDuration } from './layOutTimeline';

/** The part of an item that a drag copies to the UI thread. */
export interface DragSource {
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
		minuteOfDay: item.time === null ? null : toMinuteOfDay(item.time),
		durationMin: getBlockDuration(item),
	};
}

/** Returns the plan that a drop gives. A week's all-day row clears the time; a month's cell keeps it. */
export function getDropPlan(
	source: DragSource,
	target: DropTarget,
	pageStart: LocalDate,
	hasTimeline: boolean,
): { date: LocalDate; time: LocalTime | null } {
	const date = addDays(getWeekStart(pageStart), target.dayIndex);
	if (!hasTimeline) return { date, time: source.plannedTime };
	return { date, time: target.minuteOfDay === null ? null : fromMinuteOfDay(target.minuteOfDay) };
}
