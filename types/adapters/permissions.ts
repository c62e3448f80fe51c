export const PERMISSION_NAMES = [
	'notifications',
	'exactAlarms',
	'calendar',
	'systemReminders',
	'microphone',
	'location',
	'backgroundLocation',
] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
	getStatus(name: PermissionName): Promise<PermissionStatus>;
	/** Shows the system prompt if the system still allows it, and resolves to the resulting status. */
	request(name: PermissionName): Promise<PermissionStatus>;
	/** Opens the page of the phone's settings on which the user can change the permission. */
	openSettings(name: PermissionName): Promise<void>;
}
