import type { LocalDate } from '@/types/dates';

/** In ISO order. */
export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

/** Joins the parts that have a value. */
export function joinRruleParts(parts: Record<string, string | number | null | undefined>): string {
	return Object.entries(parts)
		.filter(([, value]) => (value ?? '') !== '')
		.map(([name, value]) => `${name}=${value}`)
		.join(';');
}

export function formatBasicDate(localDate: LocalDate): string {
	return localDate.replaceAll('-', '');
}
