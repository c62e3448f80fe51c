import { GeofencingEventType, type LocationRegion } from 'expo-location';
import type { NotificationTaskPayload } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { GEOFENCE_TASK_NAME, NOTIFICATION_ACTION_TASK_NAME } from '@/config/reminders';
import { waitUntilIdle } from '@/services/app/backgroundTasks';
import { initializeApp } from '@/services/app/initializeApp';
import { handleGeofenceEvent } from '@/services/location/handleGeofenceEvent';
import { handleNotificationAction } from '@/services/reminders/handleNotificationAction';
import type { Adapters } from '@/types/adapters';

import { parseActionEvent } from './notificationPayload';

interface GeofenceTaskPayload {
	eventType: GeofencingEventType;
	region: LocationRegion;
}

/**
 * Defines the tasks that the system runs without an interface. Call it at module scope of the entry file.
 * Each task awaits reconciliation, because the process may be suspended as soon as the task returns.
 */
export function defineBackgroundTasks(adapters: Adapters): void {
	defineTask<GeofenceTaskPayload>(GEOFENCE_TASK_NAME, async ({ data, error }) => {
		// An error means that monitoring stopped. The next return to the foreground registers the regions again.
		if (error || !data.region.identifier) return;
		const context = await initializeApp(adapters);
		const isInside = data.eventType === GeofencingEventType.Enter;
		await handleGeofenceEvent(context, { regionId: data.region.identifier, isInside });
		await waitUntilIdle(context);
	});

	defineTask<NotificationTaskPayload>(NOTIFICATION_ACTION_TASK_NAME, async ({ data, error }) => {
		const event = !error && 'actionIdentifier' in data && parseActionEvent(data);
		if (!event) return;
		const context = await initializeApp(adapters);
		await handleNotificationAction(context, event);
		await waitUntilIdle(context);
	});
}
