import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { CALENDAR_MODES, type CalendarMode, type PageDirection } from '@/lib/calendar/calendarRange';
import { getDayOfMonth } from '@/lib/dates/localMonth';
import { SIZES } from '@/styles/tokens';

/** A calendar leaf that shows today's day of the month. */
function TodayButton({ onPress }: { onPress: () => void }) {
	const { t, today } = useFormatter();
	const { colors } = useTheme();
	return (
		<SegmentButton label={t('calendar.goToToday')} onPress={onPress} style={styles.square}>
			<View style={[styles.leaf, { borderColor: colors.actionPrimary }]}>
				<Text variant="chip" size={13} color="actionPrimary" maxFontSizeMultiplier={1}>
					{getDayOfMonth(today)}
				</Text>
			</View>
		</SegmentButton>
	);
}

interface CalendarToolbarProps {
	mode: CalendarMode;
	onChangeMode: (mode: CalendarMode) => void;
	onChangePage: (direction: PageDirection) => void;
	onGoToToday: () => void;
}

export function CalendarToolbar(props: CalendarToolbarProps) {
	const { mode, onChangeMode, onChangePage, onGoToToday } = props;
	const { t } = useFormatter();
	return (
		<SegmentBar>
			<IconButton
				icon="chevron-left"
				isRepeatable
				fill="surfaceLow"
				label={t(`calendar.previous.${mode}`)}
				onPress={() => onChangePage(-1)}
				style={styles.square}
			/>
			{CALENDAR_MODES.map(value => (
				<SegmentButton
					key={value}
					role="radio"
					aria-checked={value === mode}
					label={t(`calendar.modes.${value}`)}
					fill={value === mode ? 'surface' : 'surfaceLow'}
					color={value === mode ? 'text' : 'textMuted'}
					onPress={() => onChangeMode(value)}
					style={styles.mode}
				/>
			))}
			<TodayButton onPress={onGoToToday} />
			<IconButton
				icon="chevron-right"
				isRepeatable
				fill="surfaceLow"
				label={t(`calendar.next.${mode}`)}
				onPress={() => onChangePage(1)}
				style={styles.square}
			/>
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	square: { flexGrow: 0, flexBasis: 'auto', width: SIZES.touchTarget },
	mode: { flexBasis: 'auto', flexShrink: 1, minWidth: SIZES.touchTarget, paddingHorizontal: 2 },
	leaf: {
		width: 24,
		height: 24,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: 4,
		borderWidth: 2,
		borderTopWidth: 5,
	},
});
