import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTranslator } from '@/hooks/useTranslator';
import { CALENDAR_MODES, type CalendarMode, type PageDirection } from '@/lib/calendar/calendarRange';
import { SIZES } from '@/styles/tokens';

interface CalendarToolbarProps {
	mode: CalendarMode;
	onChangeMode: (mode: CalendarMode) => void;
	onTurnPage: (direction: PageDirection) => void;
	onGoToToday: () => void;
}

export const CalendarToolbar = memo(function CalendarToolbar(props: CalendarToolbarProps) {
	const { mode, onChangeMode, onTurnPage, onGoToToday } = props;
	const t = useTranslator();
	return (
		<SegmentBar>
			<IconButton
				icon="chevron-left"
				fill="surfaceLow"
				label={t(`calendar.previous.${mode}`)}
				onPress={() => onTurnPage(-1)}
				style={styles.arrow}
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
				/>
			))}
			<SegmentButton
				label={t('calendar.goToToday')}
				text={t('common.today')}
				color="actionPrimary"
				onPress={onGoToToday}
			/>
			<IconButton
				icon="chevron-right"
				fill="surfaceLow"
				label={t(`calendar.next.${mode}`)}
				onPress={() => onTurnPage(1)}
				style={styles.arrow}
			/>
		</SegmentBar>
	);
});

const styles = StyleSheet.create({
	arrow: { width: SIZES.touchTarget },
});
