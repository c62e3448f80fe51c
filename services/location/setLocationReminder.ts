import { MAX_LOCATION_REMINDER_COUNT } from '@/config/limits';
import { findLocationOwner } from '@/lib/cards/findCard';
import { touchCard } from '@/lib/cards/writeCard';
import { ValidationError } from '@/lib/errors';
import { isLocationLimitReached } from '@/lib/location/activeLocations';
import { i18n } from '@/locales/i18n';
import { runCardAction } from '@/services/actions/runCardAction';
import type { AppContext } from '@/services/app/AppContext';
import { requestPermission } from '@/services/app/permissions';
import type { LocationReminder } from '@/types/location';

type LocationFields = Pick<LocationReminder, 'label' | 'lat' | 'lng' | 'radiusM'>;

/** Sets the location reminder of a card, or of its whole series. */
export function setLocationReminder(context: AppContext, cardId: string, fields: LocationFields) {
	return runCardAction(context, cardId, (draft, card) => {
		const owner = findLocationOwner(draft.tables, draft.now.planningDate, card);
		if (isLocationLimitReached(draft.tables, draft.now.planningDate, owner)) {
			throw new ValidationError('tooManyLocations', { limit: MAX_LOCATION_REMINDER_COUNT });
		}
		const { label, lat, lng, radiusM } = fields;
		const previous = draft.tables.locationReminders.get(owner.id);
		// A new id resets the inside state, so that moving the pin onto the user is not an arrival.
		const isSameRegion = previous?.lat === lat && previous.lng === lng && previous.radiusM === radiusM;
		const id = isSameRegion ? previous.id : draft.createId();
		const location = { id, cardId: owner.id, label: label.trim(), lat, lng, radiusM, onEnter: true };
		draft.set('locationReminders', owner.id, location);
		touchCard(draft, owner, { locationId: id });
	});
}

export function removeLocationReminder(context: AppContext, cardId: string) {
	return runCardAction(
		context,
		cardId,
		(draft, card) => {
			const owner = findLocationOwner(draft.tables, draft.now.planningDate, card);
			if (!draft.tables.locationReminders.has(owner.id)) return;
			draft.set('locationReminders', owner.id, null);
			touchCard(draft, owner, { locationId: null });
		},
		{ describeForUndo: () => ({ tone: 'delete', message: i18n.t('location.removed') }) },
	);
}

/** Asks for what a location alert needs, and stops at the first refusal. */
export async function requestLocationAlertPermissions(context: AppContext): Promise<void> {
	if ((await context.adapters.locationMonitor.getAvailability()) === 'unsupported') return;
	for (const name of ['notifications', 'location', 'backgroundLocation'] as const) {
		if (!(await requestPermission(context, name))) return;
	}
}
