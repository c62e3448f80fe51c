import { useState } from 'react';

import { requestPermission } from '@/services/app/permissions';
import type { Coordinates } from '@/types/adapters/reminders';

import { useAppContext } from './useAppContext';

export type PositionStatus = 'idle' | 'locating' | 'denied' | 'failed';

/** `requestPosition` asks for the permission if needed, and passes one fix to `onPosition`. */
export function useCurrentPosition(onPosition: (position: Coordinates) => void) {
	const context = useAppContext();
	const [status, setStatus] = useState<PositionStatus>('idle');

	async function requestPosition(): Promise<void> {
		setStatus('locating');
		if (!(await requestPermission(context, 'location'))) return setStatus('denied');
		try {
			onPosition(await context.adapters.locationMonitor.getCurrentPosition());
			setStatus('idle');
		} catch {
			setStatus('failed');
		}
	}

	return { status, requestPosition };
}
