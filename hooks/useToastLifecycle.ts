import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { TOAST_DURATION_MS } from '@/config/defaults';
import { dismissToast } from '@/services/actions/toasts';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

/** Announces each toast and dismisses it after `TOAST_DURATION_MS`, whichever screens show it meanwhile. */
export function useToastLifecycle(): void {
	const context = useAppContext();
	const toastId = useAppStore(state => state.toast?.id);
	const message = useAppStore(state => state.toast?.message);

	useEffect(() => {
		if (toastId === undefined || message === undefined) return;
		AccessibilityInfo.announceForAccessibility(message);
		const timer = setTimeout(() => dismissToast(context, toastId), TOAST_DURATION_MS);
		return () => clearTimeout(timer);
	}, [context, toastId, message]);
}
