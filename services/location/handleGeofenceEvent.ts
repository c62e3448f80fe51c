import { LOCATION_ALERT_COOLDOWN_MS } from '@/config/reminders';
import { findAlertCard, listActiveLocations } from '@/lib/location/activeLocations';
import { buildLocationAlertBody, getLocationAlertId } from '@/lib/reminders/buildNotifications';
import { findDeferral } from '@/lib/reminders/closingTime';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground } from '@/services/app/backgroundTasks';
import { refreshDay } from '@/services/hand/refreshDay';
import { selectFormatter } from '@/store/selectors';
import type { GeofenceEvent } from '@/types/adapters/reminders';
import type { Card } from '@/types/card';
import type { LocationReminder } from '@/types/location';

import { readGeofenceStates, writeGeofenceStates, type GeofenceState } from './geofenceStates';

/** An unknown previous state is no arrival: the system also reports "inside" when a region is registered. */
function isAlertDue(previous: GeofenceState | undefined, event: GeofenceEvent, now: Date): boolean {
	if (!event.isInside || previous?.regionId !== event.regionId || previous.isInside) return false;
	// The absolute value keeps a clock that was set back from suppressing alerts.
	return (
		previous.notifiedAt === null ||
		Math.abs(now.getTime() - Date.parse(previous.notifiedAt)) >= LOCATION_ALERT_COOLDOWN_MS
	);
}

function sendAlert({ adapters, store }: AppContext, card: Card, location: LocationReminder): Promise<void> {
	const { clock, notifier } = adapters;
	const state = store.getState();
	const history = { current: state.tables.settings };
	const deferral = card.ignoresClosingTime ? null : findDeferral(clock.getNow().getTime(), history);
	const formatter = selectFormatter(state);
	const body = buildLocationAlertBody(card, location, deferral !== null, formatter);
	const id = getLocationAlertId(card.id);
	return deferral
		? notifier.schedule(id, new Date(deferral.morningAtMs).toISOString(), body)
		: notifier.present(id, body);
}

function saveState(context: AppContext, cardId: string, changes: Partial<GeofenceState>): Promise<void> {
	const states = readGeofenceStates(context);
	const state = states.get(cardId);
	return state ? writeGeofenceStates(context, states.set(cardId, { ...state, ...changes })) : Promise.resolve();
}

async function processEvent(context: AppContext, event: GeofenceEvent): Promise<void> {
	// The store's clock does not advance while the process is suspended.
	await refreshDay(context);
	const { tables, planningDate, permissions } = context.store.getState();
	const location = listActiveLocations(tables, planningDate).find(({ id }) => id === event.regionId);
	if (!location) return;

	const now = context.adapters.clock.getNow();
	const states = readGeofenceStates(context);
	const previous = states.get(location.cardId);
	// The store takes the new state before the next await, so a duplicate event is no second arrival.
	states.set(location.cardId, { ...event, notifiedAt: previous?.notifiedAt ?? null });
	void runInBackground(context, () => writeGeofenceStates(context, states), { name: 'Geofence state' });

	const canAlert = permissions.notifications === 'granted' && isAlertDue(previous, event, now);
	const card = canAlert ? findAlertCard(tables, planningDate, location) : undefined;
	if (!card) return;
	await sendAlert(context, card, location);
	await saveState(context, location.cardId, { notifiedAt: now.toISOString() });
}

/** Records whether the phone is inside a region, and alerts on an outside-to-inside transition. */
export function handleGeofenceEvent(context: AppContext, event: GeofenceEvent): Promise<void> {
	return runInBackground(context, () => processEvent(context, event), { name: 'Geofence event' });
}
