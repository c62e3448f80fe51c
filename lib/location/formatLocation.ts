import { i18n } from '@/locales/i18n';
import type { LocationReminder } from '@/types/location';

import { formatCoordinate } from './coordinates';

const METERS_PER_KILOMETER = 1000;

export function formatRadius(radiusM: number): string {
	return radiusM < METERS_PER_KILOMETER
		? i18n.t('location.meters', { distance: radiusM })
		: i18n.t('location.kilometers', { distance: radiusM / METERS_PER_KILOMETER });
}

export function formatLocationName({ label, lat, lng }: LocationReminder): string {
	return label || `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;
}
