import { useRouter } from 'expo-router';

import { FOCUS_ROUTE } from '@/config/focus';
import { findActiveSession } from '@/lib/focus/sessionState';

import { useAppContext } from './useAppContext';

/** Returns a function that opens the focus screen for a card or a virtual occurrence. */
export function useOpenFocus(): (cardId: string) => void {
	const router = useRouter();
	const { store } = useAppContext();
	return cardId => {
		// The parameter requests a new session; without it the screen shows the current one.
		const hasSession = findActiveSession(store.getState().tables)?.cardId === cardId;
		router.navigate({ pathname: FOCUS_ROUTE, params: hasSession ? {} : { cardId } });
	};
}
