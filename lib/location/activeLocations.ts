import { MAX_LOCATION_REMINDER_COUNT } from '@/config/limits';
import { isDeferred, isTemplate } from '@/lib/cards/cardState';
import { compareNullLast } from '@/lib/compare';
import { findSeries } from '@/lib/series/listSeries';
import { findCurrentVirtualOccurrence, findVirtualOccurrence } from '@/lib/series/virtualOccurrences';
import { memoizeSelector } from '@/lib/tables/memoizeSelector';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';
import type { LocationReminder } from '@/types/location';
import type { Tables } from '@/types/tables';

function hasOpenCard(tables: Tables, today: LocalDate, owner: Card): boolean {
	if (!isTemplate(owner)) return owner.status === 'open';
	const series = findSeries(tables, today, owner);
	return series !== undefined && (series.openOccurrences.length > 0 || !!findVirtualOccurrence(tables, series));
}

/**
 * Returns the location reminders to monitor. Restoring cards can exceed the limit; the most recently touched
 * cards then take precedence.
 */
export const listActiveLocations = memoizeSelector((tables, today): LocationReminder[] =>
	[...tables.locationReminders.values()]
		.flatMap(location => {
			const owner = tables.cards.get(location.cardId);
			return location.onEnter && owner && hasOpenCard(tables, today, owner) ? [{ location, owner }] : [];
		})
		.sort((first, second) => compareNullLast(second.owner.lastTouchedAt, first.owner.lastTouchedAt))
		.slice(0, MAX_LOCATION_REMINDER_COUNT)
		.map(({ location }) => location)
		.sort((first, second) => compareNullLast(first.id, second.id)),
);

/** Returns the owner of `location`, or an occurrence of its series, that is neither snoozed nor planned for later. */
export function findAlertCard(tables: Tables, today: LocalDate, location: LocationReminder): Card | undefined {
	const owner = tables.cards.get(location.cardId);
	const series = owner && isTemplate(owner) ? findSeries(tables, today, owner) : undefined;
	const candidates = series ? [findCurrentVirtualOccurrence(tables, series), ...series.openOccurrences] : [owner];
	return candidates.find(card => card && !isDeferred(card, today));
}

/** Returns whether the locations of other cards leave no room for one on `owner`. */
export function isLocationLimitReached(tables: Tables, today: LocalDate, owner: Card): boolean {
	const otherLocations = listActiveLocations(tables, today).filter(({ cardId }) => cardId !== owner.id);
	return otherLocations.length >= MAX_LOCATION_REMINDER_COUNT;
}
