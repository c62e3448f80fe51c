import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type AnimatedRef } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { HOUR_HEIGHT, MINUTE_HEIGHT, TIMELINE_HEIGHT } from '@/lib/calendar/dragGeometry';
import { countDaysBetween } from '@/lib/dates/localDate';
import { toMinuteOfDay } from '@/lib/dates/localTime';
import { listNumbers } from '@/lib/format/wheelValues';
import type { LocalDate } from '@/types/dates';

const HOURS = listNumbers(1, 24);
/** The distance from the top of the timeline to the current time when the week opens. */
const INITIAL_NOW_OFFSET = 2 * HOUR_HEIGHT;
const NOW_DOT_SIZE = 10;
const HOUR_LABEL_HEIGHT = 14;

function HourLines({ gutterWidth }: { gutterWidth: number }) {
	const { colors } = useTheme();
	const { locale, formatHour } = useFormatter();
	return HOURS.map(hour => (
		<View key={hour} aria-hidden style={[styles.hour, { top: hour * HOUR_HEIGHT - HOUR_LABEL_HEIGHT / 2 }]}>
			<Text
				variant="chip"
				size={locale.uses24HourClock ? 12 : 9}
				color="textMuted"
				maxFontSizeMultiplier={1}
				style={{ width: gutterWidth }}
			>
				{formatHour(hour)}
			</Text>
			<View style={[styles.line, { backgroundColor: colors.surfaceLow }]} />
		</View>
	));
}

/** Shown in the week of the calendar date, which is ahead of the planning date until the day starts. */
function NowLine({ weekStart, columnEdges }: Pick<TimelineProps, 'weekStart' | 'columnEdges'>) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { formatTime } = useFormatter();
	const dayIndex = useAppStore(state => countDaysBetween(weekStart, state.calendarDate));
	const time = useAppStore(state => state.time);
	if (dayIndex < 0 || dayIndex > 6) return null;

	const left = (columnEdges[dayIndex] ?? 0) - (columnEdges[0] ?? 0);
	const fill = { backgroundColor: colors.actionFocus };
	return (
		<View
			accessible
			role="img"
			aria-label={t('calendar.now', { time: formatTime(time) })}
			style={[styles.now, { top: toMinuteOfDay(time) * MINUTE_HEIGHT - NOW_DOT_SIZE / 2 }]}
		>
			<View style={[styles.line, fill]} />
			<View style={[styles.nowDot, fill, { left }]} />
		</View>
	);
}

interface TimelineProps {
	weekStart: LocalDate;
	columnEdges: number[];
	gutterWidth: number;
	scrollRef: AnimatedRef<Animated.ScrollView>;
	/** Fills the area right of the hour labels. */
	children: ReactNode;
}

/** The 24 hours of the week, opened at the current time. */
export function Timeline({ weekStart, columnEdges, gutterWidth, scrollRef, children }: TimelineProps) {
	const { store } = useAppContext();
	const hasScrolledToNow = useRef(false);

	function scrollToNow() {
		if (hasScrolledToNow.current) return;
		hasScrolledToNow.current = true;
		const y = toMinuteOfDay(store.getState().time) * MINUTE_HEIGHT - INITIAL_NOW_OFFSET;
		scrollRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
	}

	return (
		<Animated.ScrollView
			ref={scrollRef}
			onContentSizeChange={scrollToNow}
			scrollEventThrottle={16}
			showsVerticalScrollIndicator={false}
			style={styles.fill}
			contentContainerStyle={styles.content}
		>
			<HourLines gutterWidth={gutterWidth} />
			<View style={[styles.days, { marginLeft: gutterWidth }]}>
				{children}
				<NowLine weekStart={weekStart} columnEdges={columnEdges} />
			</View>
		</Animated.ScrollView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	content: { height: TIMELINE_HEIGHT },
	days: { height: 24 * HOUR_HEIGHT },
	hour: {
		position: 'absolute',
		left: 0,
		right: 0,
		height: HOUR_LABEL_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
	},
	line: { flex: 1, height: 2 },
	now: {
		position: 'absolute',
		left: 0,
		right: 0,
		height: NOW_DOT_SIZE,
		flexDirection: 'row',
		alignItems: 'center',
		pointerEvents: 'none',
	},
	nowDot: {
		position: 'absolute',
		width: NOW_DOT_SIZE,
		height: NOW_DOT_SIZE,
		marginLeft: -NOW_DOT_SIZE / 2,
		borderRadius: NOW_DOT_SIZE / 2,
	},
});
