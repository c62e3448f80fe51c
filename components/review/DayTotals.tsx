import { StyleSheet, View } from 'react-native';

import { Segment } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { DayReview } from '@/types/review';

export function DayTotals({ day: { date, doneCount, focusMinutes } }: { day: DayReview }) {
	const t = useTranslator();
	const isToday = date === useFormatter().today;
	return (
		<View style={styles.totals}>
			<SegmentBar>
				<StatTile value={doneCount} label={t(isToday ? 'review.doneToday' : 'review.done')} color="actionComplete" />
				<StatTile value={focusMinutes} label={t('review.focusMinutes')} color="actionFocus" />
			</SegmentBar>
			{doneCount === 0 && (
				<Segment style={styles.note}>
					<Text color="textMuted">{t(isToday ? 'review.nothingToday' : 'review.nothingOnDay')}</Text>
				</Segment>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	totals: { gap: SPACING.segmentGap, paddingBottom: SPACING.rowGap },
	note: { justifyContent: 'flex-start', paddingHorizontal: 14, paddingVertical: SPACING.groupGap },
});
