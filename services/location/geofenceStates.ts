import * as v from 'valibot';

import { parseJsonFlag } from '@/lib/parseJsonFlag';
import type { AppContext } from '@/services/app/AppContext';
import { setFlag } from '@/services/app/flags';
import type { Instant } from '@/types/dates';

export const GEOFENCE_STATES_FLAG = 'geofenceStates';

/** All that the app stores about the user's location. It holds no position and no history. */
export interface GeofenceState {
	/** The location reminder that `isInside` refers to. Moving the pin or changing the radius yields a new id. */
	regionId: string;
	isInside: boolean;
	notifiedAt: Instant | null;
}

const STATES_SCHEMA = v.array(
	v.tuple([v.string(), v.object({ regionId: v.string(), isInside: v.boolean(), notifiedAt: v.nullable(v.string()) })]),
);

/** Returns the states by the id of the card that owns the location reminder. */
export function readGeofenceStates({ store }: AppContext): Map<string, GeofenceState> {
	return new Map(parseJsonFlag(store.getState().flags[GEOFENCE_STATES_FLAG], STATES_SCHEMA));
}

export async function writeGeofenceStates(context: AppContext, states: Map<string, GeofenceState>): Promise<void> {
	const value = states.size > 0 ? JSON.stringify([...states]) : undefined;
	if (value === context.store.getState().flags[GEOFENCE_STATES_FLAG]) return;
	await setFlag(context, GEOFENCE_STATES_FLAG, value ?? null);
}
