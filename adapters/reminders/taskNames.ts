// The system persists these names across updates. An event for a name that is not defined unregisters its task.
export const GEOFENCE_TASK_NAME = 'geofence';
export const NOTIFICATION_ACTION_TASK_NAME = 'notification-action';
