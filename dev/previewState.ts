import type { DeviceLocale } from '@/types/adapters/core';
import type { PermissionName, PermissionStatus } from '@/types/adapters/permissions';

const STORAGE_KEY = 'previewState';

/** The state of the simulated phone that outlives a reload. */
export interface PreviewState {
	clockOffsetMs: number;
	permissions: Partial<Record<PermissionName, PermissionStatus>>;
	isOpenFailing: boolean;
	/** Null follows the browser. */
	locale: DeviceLocale | null;
}

export function loadPreviewState(): PreviewState {
	const savedState: Partial<PreviewState> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
	return { clockOffsetMs: 0, permissions: {}, isOpenFailing: false, locale: null, ...savedState };
}

export function savePreviewState(state: PreviewState): void {
	localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
