import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { handleFinishLink } from '@/services/capture/finishLink';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

/** Handles each delivery of the finish link once. Returns the card to show: null for none, undefined until known. */
export function useFinishLink(): string | null | undefined {
	const context = useAppContext();
	const { delivery = '' } = useLocalSearchParams<{ delivery?: string }>();
	// A link can arrive before the foreground event, and today's hand is dealt only after it.
	const isForeground = useAppStore(state => state.isForeground);
	const handledDelivery = useRef<string | null>(null);
	const [cardId, setCardId] = useState<string | null>();

	useEffect(() => {
		if (!isForeground || handledDelivery.current === delivery) return;
		handledDelivery.current = delivery;
		void handleFinishLink(context).then(setCardId);
	}, [context, delivery, isForeground]);

	return cardId;
}
