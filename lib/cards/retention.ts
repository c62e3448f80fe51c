import { millisecondsInDay } from 'date-fns/constants';

import { DELETED_CARD_RETENTION_DAYS } from '@/config/defaults';
import type { Instant } from '@/types/dates';

const RETENTION_MS = DELETED_CARD_RETENTION_DAYS * millisecondsInDay;

/** Returns the latest `burnedAt` that has expired at `now`. */
export function getPurgeCutoff(now: Date): Instant {
	return new Date(now.getTime() - RETENTION_MS).toISOString();
}

/** Returns the whole days, rounded up, until a card burned at `burnedAt` is purged. */
export function countRetentionDaysLeft(burnedAt: Instant, now: Date): number {
	return Math.max(0, Math.ceil((Date.parse(burnedAt) + RETENTION_MS - now.getTime()) / millisecondsInDay));
}
