import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceLocale } from '@/types/adapters/core';
import type { PermissionName, PermissionStatus } from '@/types/adapters/permissions';
import type { LocalDate, LocalTime } from '@/types/dates';
import type { Tables } from '@/types/tables';
import type { Toast } from '@/types/toast';

export interface AppState {
	tables: Tables;
	/** Today's date. It changes together with the rows that the new date needs. */
	planningDate: LocalDate;
	calendarDate: LocalDate;
	time: LocalTime;
	isForeground: boolean;
	deviceLocale: DeviceLocale;
	permissions: Readonly<Record<PermissionName, PermissionStatus>>;
	flags: Readonly<Record<string, string>>;
	toast: Toast | null;
	/** Set when the running app can no longer rely on the database. The recovery screen then replaces every other. */
	databaseFailure: 'damaged' | 'reloadFailed' | null;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(initialState: AppState): AppStore {
	return createStore<AppState>(() => initialState);
}
