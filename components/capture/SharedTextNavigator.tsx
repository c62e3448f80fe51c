import { usePathname, useRouter } from 'expo-router';
import { useEffect } from 'react';

import { QUICK_ADD_REQUESTED_FLAG } from '@/config/capture';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { setFlag } from '@/services/app/flags';

/** Opens the quick add sheet when text has been shared with the app. Mount it once, inside the router. */
export function SharedTextNavigator() {
	const context = useAppContext();
	const router = useRouter();
	const pathname = usePathname();
	const isRequested = useAppStore(state => QUICK_ADD_REQUESTED_FLAG in state.flags);

	useEffect(() => {
		if (!isRequested) return;
		void setFlag(context, QUICK_ADD_REQUESTED_FLAG, null);
		if (pathname !== '/add') router.push('/add');
	}, [context, isRequested, pathname, router]);

	return null;
}
