import { useRouter } from 'expo-router';

import { Row } from '@/components/ui/Row';
import { MAX_LOCATION_REMINDER_COUNT } from '@/config/limits';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { findLocationOwner, findLocationReminder } from '@/lib/cards/findCard';
import { isLocationLimitReached } from '@/lib/location/activeLocations';
import { formatLocationName } from '@/lib/location/formatLocation';
import type { Card } from '@/types/card';

import { useLocationAlertNotice } from './useLocationAlertNotice';

/** The card editor's row for the location reminder. */
export function LocationRow({ card }: { card: Card }) {
	const t = useTranslator();
	const router = useRouter();
	const notice = useLocationAlertNotice();
	const location = useTables((tables, today) => findLocationReminder(tables, today, card));
	const isLimitReached = useTables((tables, today) =>
		isLocationLimitReached(tables, today, findLocationOwner(tables, today, card)),
	);
	const note = isLimitReached ? t('location.limitReached', { limit: MAX_LOCATION_REMINDER_COUNT }) : notice;
	return (
		<Row
			icon="location-dot"
			label={t('location.title')}
			value={location ? formatLocationName(location) : t('common.none')}
			note={location && card.status === 'open' ? note : null}
			onPress={() => router.navigate({ pathname: '/place/[id]', params: { id: card.id } })}
		/>
	);
}
