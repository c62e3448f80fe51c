import type { TFunction } from 'i18next';

import type { LocationReminder } from '@/types/location';

import { formatCoordinate } from './coordinates';

const METERS_PER_KILOMETER = 1000;

export function formatRadius(radiusM: number, t: TFunction): string {
	return radiusM < METERS_PER_KILOMETER
		? t('location.meters', { distance: radiusM })
		: t('location.kilometers', { distance: radiusM / METERS_PER_KILOMETER });
}

export function formatLocationName({ label, lat, lng }: LocationReminder): string {
	return label || `${formatCoordinate(lat)}, ${formatCoordinate(lng)}`;
}
