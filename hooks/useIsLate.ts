import { isLate } from '@/lib/cards/deadline';
import type { Card } from '@/types/card';

import { useAppStore } from './useAppStore';

/** Renders again when the deadline of `card` passes, and not every minute. */
export function useIsLate(card: Card): boolean {
	return useAppStore(state => isLate(card, state));
}
