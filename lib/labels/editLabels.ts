import { ISO_WEEKDAYS } from '@/config/weekdays';
import { normalizeLabels, toLabelKey } from '@/lib/cards/normalizeCardFields';
import type { Card } from '@/types/card';
import type { TagSchedule } from '@/types/settings';

// A `label` parameter starts with its `#` or `@`; a `name` or a `tag` does not. Letter case never matters.

export function isTag(label: string): boolean {
	return label.startsWith('#');
}

export function getLabelName(label: string): string {
	return label.slice(1);
}

/** Returns a label of the same kind as `label`. */
export function withLabelName(label: string, name: string): string {
	return label.charAt(0) + name;
}

export function isSameName(first: string, second: string): boolean {
	return toLabelKey(first) === toLabelKey(second);
}

/** Returns the fields of `card` with `newName` in place of `label`. A null `newName` removes the label. */
export function replaceLabel(card: Card, label: string, newName: string | null): Partial<Card> {
	const replaceName = (name: string) => (isSameName(name, getLabelName(label)) ? newName : name);
	const replaceNames = (names: string[]) => normalizeLabels(names.flatMap(name => replaceName(name) ?? []));
	if (isTag(label)) return { tags: replaceNames(card.tags) };
	return { people: replaceNames(card.people), delegatedTo: card.delegatedTo && replaceName(card.delegatedTo) };
}

/** Returns the ISO weekdays on which the cards of `tag` are dealt: all seven unless it has a schedule. */
export function getTagWeekdays(schedules: readonly TagSchedule[], tag: string): readonly number[] {
	return schedules.find(schedule => isSameName(schedule.tag, tag))?.weekdays ?? ISO_WEEKDAYS;
}

/** Returns `schedules` with `tag` limited to `weekdays`. All seven weekdays remove its schedule. */
export function setTagWeekdays(schedules: readonly TagSchedule[], tag: string, weekdays: readonly number[]) {
	const otherSchedules = schedules.filter(schedule => !isSameName(schedule.tag, tag));
	const sortedWeekdays: number[] = ISO_WEEKDAYS.filter(weekday => weekdays.includes(weekday));
	if (sortedWeekdays.length === ISO_WEEKDAYS.length) return otherSchedules;
	return [...otherSchedules, { tag, weekdays: sortedWeekdays }];
}

/** Moves the schedule of `tag` to `newTag`. A null `newTag` removes it. */
export function moveTagSchedule(schedules: readonly TagSchedule[], tag: string, newTag: string | null): TagSchedule[] {
	const otherSchedules = setTagWeekdays(schedules, tag, ISO_WEEKDAYS);
	return newTag === null ? otherSchedules : setTagWeekdays(otherSchedules, newTag, getTagWeekdays(schedules, tag));
}
