import { listActiveLocations } from '@/lib/places/activeLocations';
import { calculateDistanceM } from '@/lib/places/coordinates';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground, startReconciler } from '@/services/app/backgroundTasks';
import { reportFirstFailure } from '@/services/reminders/reportFirstFailure';
import type { Coordinates, GeofenceRegion } from '@/types/adapters/reminders';
import type { LocationReminder } from '@/types/location';

import { readGeofenceStates, writeGeofenceStates } from './geofenceStates';

function listLocations({ store }: AppContext): LocationReminder[] {
	const { tables, planningDate: date } = store.getState();
	return listActiveLocations(tables, date);
}

function listUnseededLocations(context: AppContext): LocationReminder[] {
	const states = readGeofenceStates(context);
	return listLocations(context).filter(({ id, cardId }) => states.get(cardId)?.regionId !== id);
}

function seedStates(context: AppContext, position: Coordinates): Promise<void> {
	const states = readGeofenceStates(context);
	for (const location of listUnseededLocations(context)) {
		states.set(location.cardId, {
			regionId: location.id,
			isInside: calculateDistanceM(position, location) <= location.radiusM,
			notifiedAt: states.get(location.cardId)?.notifiedAt ?? null,
		});
	}
	return writeGeofenceStates(context, states);
}

/** A fix can take many seconds, so it is awaited outside the background queue. */
function seedStatesFromPosition(context: AppContext): void {
	if (!context.store.getState().isForeground || listUnseededLocations(context).length === 0) return;
	context.adapters.locationMonitor.getCurrentPosition().then(
		position => runInBackground(context, () => seedStates(context, position)),
		// Without a fix, the event that the system sends on registration seeds the state.
		() => undefined,
	);
}

function deleteInactiveStates(context: AppContext): Promise<void> {
	const activeCardIds = new Set(listLocations(context).map(({ cardId }) => cardId));
	const activeEntries = [...readGeofenceStates(context)].filter(([cardId]) => activeCardIds.has(cardId));
	return writeGeofenceStates(context, new Map(activeEntries));
}

/** Keeps the monitored regions equal to the active location reminders. */
export function startGeofences(context: AppContext): void {
	const { locationMonitor } = context.adapters;
	let registrationKey: string | null = null;

	async function canMonitor(): Promise<boolean> {
		const isPermitted = context.store.getState().permissions.backgroundLocation === 'granted';
		return isPermitted && (await locationMonitor.getAvailability()) !== 'unsupported';
	}

	async function reconcileGeofences(): Promise<void> {
		await deleteInactiveStates(context);
		const regions = listLocations(context).map(({ id, lat, lng, radiusM }): GeofenceRegion => ({
			id,
			lat,
			lng,
			radiusM,
		}));
		const key = JSON.stringify(regions);
		if (key === registrationKey || (regions.length > 0 && !(await canMonitor()))) return;
		await locationMonitor.setRegions(regions);
		registrationKey = key;
		seedStatesFromPosition(context);
	}

	context.subscriptions.push(
		context.adapters.lifecycle.subscribe(isForeground => {
			// Android silently drops its geofences when location is switched off, so each return registers them again.
			if (isForeground) registrationKey = null;
		}),
	);
	startReconciler(
		context,
		({ tables, planningDate: date, isForeground, permissions }) => [tables, date, isForeground, permissions],
		reportFirstFailure(context, reconcileGeofences, 'places.monitoringFailed'),
	);
}
