import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { DragHandleContext, useCalendarDrag } from '@/hooks/useCalendarDrag';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { CalendarPage } from '@/lib/calendar/calendarItems';
import type { PageDirection } from '@/lib/calendar/calendarRange';
import type { DragGeometry } from '@/lib/calendar/dragGeometry';

import { DragPreview } from './DragPreview';
import { PageStack } from './PageStack';
import { Timeline } from './Timeline';
import { TimelineDays } from './TimelineDays';
import { getWeekHeaderLayout, WeekHeader } from './WeekHeader';

const GUTTER_WIDTH = 26;
const TWELVE_HOUR_GUTTER_WIDTH = 38;

interface WeekViewProps {
	page: CalendarPage;
	onTurnPage: (direction: PageDirection) => void;
}

export function WeekView({ page, onTurnPage }: WeekViewProps) {
	const { isCompact } = useTheme();
	const { locale } = useFormatter();
	const [size, setSize] = useState({ width: 0, height: 0 });
	const scrollRef = useAnimatedRef<Animated.ScrollView>();
	const scrollOffset = useScrollOffset(scrollRef);

	const gutterWidth = locale.uses24HourClock ? GUTTER_WIDTH : TWELVE_HOUR_GUTTER_WIDTH;
	const { daysHeight, allDayHeight } = getWeekHeaderLayout(page, locale.language, isCompact);
	const geometry: DragGeometry = {
		...size,
		gridLeft: gutterWidth,
		gridTop: daysHeight,
		rowCount: 1,
		rowHeight: allDayHeight,
		hasTimeline: true,
	};
	const { gesture, handle, motion, source, originPage } = useCalendarDrag({ page, geometry, scrollOffset, onTurnPage });

	return (
		<GestureDetector gesture={gesture}>
			<View
				collapsable={false}
				onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
				style={styles.view}
			>
				<DragHandleContext value={handle}>
					<PageStack
						page={page}
						originPage={originPage}
						renderPage={stackedPage => <WeekHeader page={stackedPage} gutterWidth={gutterWidth} />}
					/>
					<Timeline range={page} gutterWidth={gutterWidth} scrollRef={scrollRef}>
						<PageStack
							page={page}
							originPage={originPage}
							renderPage={stackedPage => <TimelineDays itemsByDate={stackedPage.itemsByDate} />}
							style={StyleSheet.absoluteFill}
						/>
					</Timeline>
				</DragHandleContext>
				{source && (
					<DragPreview
						source={source}
						pageStart={page.start}
						geometry={geometry}
						motion={motion}
						timeline={{ scrollRef, scrollOffset }}
						onTurnPage={onTurnPage}
					/>
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	view: { flex: 1 },
});
