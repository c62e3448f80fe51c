import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that opens the focus screen for a card or a virtual occurrence. */
export function useOpenFocus(): (cardId: string) => void {
	const router = useRouter();
	return useCallback(cardId => router.navigate({ pathname: '/focus', params: { cardId } }), [router]);
}
