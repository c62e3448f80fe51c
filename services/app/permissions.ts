import type { AppState } from '@/store/appStore';
import {
	PERMISSION_NAMES,
	type PermissionName,
	type Permissions,
	type PermissionStatus,
} from '@/types/adapters/permissions';

import type { AppContext } from './AppContext';

export async function readPermissions(permissions: Permissions): Promise<AppState['permissions']> {
	// A status that cannot be read turns off its feature, and must not stop the launch.
	const readEntry = async (name: PermissionName) => [name, await permissions.getStatus(name).catch(() => 'denied')];
	return Object.fromEntries(await Promise.all(PERMISSION_NAMES.map(readEntry)));
}

export async function refreshPermissions({ adapters, store }: AppContext): Promise<void> {
	store.setState({ permissions: await readPermissions(adapters.permissions) });
}

/** Asks for a permission unless it is already granted, and resolves to whether it is granted now. */
export async function requestPermission({ adapters, store }: AppContext, name: PermissionName): Promise<boolean> {
	if (store.getState().permissions[name] === 'granted') return true;
	const status = await adapters.permissions.request(name).catch((): PermissionStatus => 'denied');
	store.setState(state => ({ permissions: { ...state.permissions, [name]: status } }));
	return status === 'granted';
}
