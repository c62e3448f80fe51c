import { findRule } from '@/lib/cards/findCard';
import type { Card } from '@/types/card';
import type { Frequency } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

const INFREQUENT_FREQUENCIES: readonly (Frequency | undefined)[] = ['monthly', 'yearly', 'lunarYearly'];

/** Returns whether `card` repeats by the month or the year, as rent and birthdays do. */
export function isInfrequentOccurrence(tables: Tables, card: Card): boolean {
	return INFREQUENT_FREQUENCIES.includes(findRule(tables, card)?.freq);
}
