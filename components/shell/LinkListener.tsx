import { addEventListener, clearInitialURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

import { useDismissQuickAdd } from '@/hooks/useDismissQuickAdd';
import { leavesQuickAdd } from '@/lib/links/resolveIncomingUrl';

/**
 * Clears each link once the router has it. expo-linking keeps the last URL for the life of the process, and the router
 * would open it again after a reload or in a new activity or scene. Mount it once, inside the router.
 */
export function LinkListener() {
	const dismissQuickAdd = useDismissQuickAdd();

	// The router awaits redirectSystemPath before it navigates, so this runs first.
	const handleUrl = useEffectEvent((url: string) => {
		clearInitialURL();
		if (leavesQuickAdd(url)) dismissQuickAdd();
	});

	useEffect(() => {
		clearInitialURL();
		const subscription = addEventListener('url', ({ url }) => handleUrl(url));
		return () => subscription.remove();
	}, []);

	return null;
}
