import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Note } from '@/components/ui/Note';
import { SegmentButton } from '@/components/ui/Segment';
import { Text } from '@/components/ui/Text';
import type { HolidayState } from '@/hooks/useHolidays';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

/** Explains why enabled holidays are not shown. A press opens the setting. */
export function HolidayNotice({ status }: { status: HolidayState['status'] }) {
	const t = useTranslator();
	const router = useRouter();
	if (status === 'off' || status === 'loading' || status === 'ready') return null;
	const message = t(`calendar.holidays.notices.${status}`);
	return (
		<SegmentButton
			label={`${message} ${t('common.settings')}`}
			onPress={() => router.navigate({ pathname: '/settings', params: { section: 'holidays' } })}
			style={styles.notice}
		>
			<Note icon="circle-info">{message}</Note>
			<Text variant="label" size={14} color="actionPrimary">
				{t('common.settings')}
			</Text>
		</SegmentButton>
	);
}

const styles = StyleSheet.create({
	notice: { justifyContent: 'space-between', paddingHorizontal: SPACING.screenMargin },
});
