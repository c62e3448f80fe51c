import { useRouter } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { TRIAGE_DISMISSED_FLAG, TRIAGE_WEEKDAY } from '@/config/triage';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useDeferredTables } from '@/hooks/useDeferredTables';
import { useTranslator } from '@/hooks/useTranslator';
import { getIsoWeekday } from '@/lib/dates/localDate';
import { listStaleCards } from '@/lib/triage/listStaleCards';
import { setFlag } from '@/services/app/flags';

function StaleCountBanner() {
	const t = useTranslator();
	const router = useRouter();
	const context = useAppContext();
	const today = useAppStore(state => state.planningDate);
	const staleCount = useDeferredTables(listStaleCards).length;
	if (staleCount === 0) return null;

	return (
		<SegmentBar>
			<SegmentButton
				icon="inbox"
				fill="actionSnooze"
				label={t('triage.banner', { count: staleCount })}
				onPress={() => router.navigate('/triage')}
			/>
			<IconButton
				icon="xmark"
				fill="surfaceLow"
				label={t('triage.dismissBanner')}
				onPress={() => void setFlag(context, TRIAGE_DISMISSED_FLAG, today)}
			/>
		</SegmentBar>
	);
}

/** Offers triage on Sundays while cards are stale, until it is dismissed for the day. */
export function TriageBanner() {
	const isOffered = useAppStore(
		({ planningDate: date, flags }) => getIsoWeekday(date) === TRIAGE_WEEKDAY && flags[TRIAGE_DISMISSED_FLAG] !== date,
	);
	return isOffered && <StaleCountBanner />;
}
