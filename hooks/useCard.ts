import { useRouter } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';

import { findCard, listSteps, resolveCard } from '@/lib/cards/findCard';
import { type ActionResult, isSuccess } from '@/services/actions/runAction';
import { loadCard } from '@/services/actions/runCardAction';
import type { Card, Step } from '@/types/card';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

export type CardLookup =
	| { state: 'found'; card: Card; steps: readonly Step[] }
	| { state: 'loading' | 'missing'; card?: undefined; steps?: undefined };

/** Returns any card by id: open, virtual, lapsed, or finished and still in the database. */
export function useCard(cardId: string): CardLookup {
	const context = useAppContext();
	const tables = useAppStore(state => state.tables);
	const today = useAppStore(state => state.planningDate);
	const isAbsent = findCard(tables, today, cardId) === undefined;
	// Until the database has answered, a finished occurrence would look like a lapsed one.
	const [loadedCardId, setLoadedCardId] = useState(isAbsent ? null : cardId);
	const isLoaded = loadedCardId === cardId;

	useEffect(() => {
		const finishLoading = () => setLoadedCardId(cardId);
		loadCard(context, cardId).then(finishLoading, finishLoading);
	}, [context, cardId, isAbsent]);

	const card = isAbsent && !isLoaded ? undefined : resolveCard(tables, today, cardId);
	const steps = useMemo(() => card && listSteps(tables, today, card), [tables, today, card]);
	if (card && steps) return { state: 'found', card, steps };
	return { state: isLoaded ? 'missing' : 'loading' };
}

/** Returns a function that points the editor at the card that replaces `cardId` after a series action, if one does. */
export function useFollowCard(cardId: string): (result: ActionResult<string>) => void {
	const router = useRouter();
	return result => {
		if (isSuccess(result) && result.value !== cardId) router.setParams({ id: result.value, previousId: cardId });
	};
}
