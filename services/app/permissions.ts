import type { AppState } from '@/store/appStore';
import {
	PERMISSION_NAMES,
	type PermissionName,
	type Permissions,
	type PermissionStatus,
} from '@/types/adapters/permissions';

import type { AppContext } from './AppContext';
import { startReconciler } from './backgroundTasks';
import { LAUNCH_READ_TIMEOUT_MS, withTimeout } from './withTimeout';

/** Reads the statuses for the launch. One that fails or times out is `denied` until `startPermissionSync` reads it. */
export async function readPermissions(permissions: Permissions): Promise<AppState['permissions']> {
	async function readEntry(name: PermissionName) {
		const status = withTimeout(permissions.getStatus(name), LAUNCH_READ_TIMEOUT_MS, `getStatus("${name}")`);
		return [name, await status.catch(() => 'denied')];
	}
	return Object.fromEntries(await Promise.all(PERMISSION_NAMES.map(readEntry)));
}

function setPermissionStatus({ store }: AppContext, name: PermissionName, status: PermissionStatus): void {
	const { permissions } = store.getState();
	if (permissions[name] !== status) store.setState({ permissions: { ...permissions, [name]: status } });
}

/** Reads each status after the launch and on each return to the foreground, and retries a read that fails. */
export function startPermissionSync(context: AppContext): void {
	const { lifecycle, permissions } = context.adapters;
	for (const name of PERMISSION_NAMES) {
		const refreshStatus = async () => setPermissionStatus(context, name, await permissions.getStatus(name));
		const requestRefresh = startReconciler(context, () => [], refreshStatus, { name: `getStatus("${name}")` });
		context.subscriptions.push(lifecycle.subscribe(isForeground => isForeground && requestRefresh()));
	}
}

/** Asks for a permission unless it is already granted, and resolves to whether it is granted now. */
export async function requestPermission(context: AppContext, name: PermissionName): Promise<boolean> {
	if (context.store.getState().permissions[name] === 'granted') return true;
	const status = await context.adapters.permissions.request(name).catch((): PermissionStatus => 'denied');
	setPermissionStatus(context, name, status);
	return status === 'granted';
}
