import { listActiveLocations } from '@/lib/location/activeLocations';
import { calculateDistanceM } from '@/lib/location/coordinates';
import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { runInBackground, startReconciler } from '@/services/app/backgroundTasks';
import type { Coordinates, GeofenceRegion } from '@/types/adapters/reminders';
import type { LocationReminder } from '@/types/location';

import { readGeofenceStates, writeGeofenceStates } from './geofenceStates';

function listLocations({ store }: AppContext): LocationReminder[] {
	const { tables, planningDate } = store.getState();
	return listActiveLocations(tables, planningDate);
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

/** A fix can take many seconds, so the reconciler does not await it. */
function seedStatesFromPosition(context: AppContext): void {
	if (!context.store.getState().isForeground || listUnseededLocations(context).length === 0) return;
	context.adapters.locationMonitor.getCurrentPosition().then(
		position => runInBackground(context, () => seedStates(context, position), { name: 'Geofence state' }),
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

	const requestReconciliation = startReconciler(
		context,
		({ tables, planningDate, permissions }) => [tables, planningDate, permissions],
		reconcileGeofences,
		{
			name: 'Geofences',
			onFailure: () => showToast(context, { tone: 'error', message: i18n.t('location.monitoringFailed') }),
		},
	);
	context.subscriptions.push(
		context.adapters.lifecycle.subscribe(isForeground => {
			if (!isForeground) return;
			// Android silently drops its geofences when location is switched off, so each return registers them again.
			registrationKey = null;
			requestReconciliation();
		}),
	);
}
