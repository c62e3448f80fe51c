import { useEffect, useMemo, useState } from 'react';

import { findCard, listSteps } from '@/lib/cards/findCard';
import { loadCard } from '@/services/actions/runCardAction';
import type { Card, Step } from '@/types/card';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

export type CardLookup =
	| { state: 'found'; card: Card; steps: readonly Step[] }
	| { state: 'loading' | 'missing'; card?: undefined; steps?: undefined };

/** Returns any card by id: open, virtual, or finished and still in the database. */
export function useCard(cardId: string): CardLookup {
	const context = useAppContext();
	const tables = useAppStore(state => state.tables);
	const today = useAppStore(state => state.planningDate);
	const [loadedCardId, setLoadedCardId] = useState<string | null>(null);

	const card = useMemo(() => findCard(tables, today, cardId), [tables, today, cardId]);
	const steps = useMemo(() => card && listSteps(tables, today, card), [tables, today, card]);
	const isAbsent = card === undefined;

	useEffect(() => {
		if (!isAbsent) return;
		const finishLoading = () => setLoadedCardId(cardId);
		loadCard(context, cardId).then(finishLoading, finishLoading);
	}, [context, cardId, isAbsent]);

	if (card && steps) return { state: 'found', card, steps };
	return { state: loadedCardId === cardId ? 'missing' : 'loading' };
}
