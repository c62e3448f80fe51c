import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';

import { useWeekPage } from '@/hooks/useCalendarItems';
import { useFormatter } from '@/hooks/useFormatter';
import { useGridGestures } from '@/hooks/useGridGestures';
import { DragHandleContext } from '@/hooks/useItemDrag';
import type { PageDirection } from '@/lib/calendar/calendarRange';
import { type DragGeometry, listColumnEdges } from '@/lib/calendar/dragGeometry';
import type { HolidaysByDate } from '@/lib/calendar/holidays';
import { countDaysBetween } from '@/lib/dates/localDate';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { DragPreview } from './DragPreview';
import { PageStack } from './PageStack';
import { Timeline } from './Timeline';
import { TimelineDays } from './TimelineDays';
import { useWeekHeaderLayout, type WeekColumns, WeekHeader } from './WeekHeader';

const GUTTER_WIDTH = 26;
const TWELVE_HOUR_GUTTER_WIDTHS = { en: 32, 'zh-Hans': 44 };

interface WeekViewProps {
	selectedDate: LocalDate;
	holidays: HolidaysByDate;
	onChangePage: (direction: PageDirection) => void;
}

/** Seven days on a timeline. The selected one is wide enough to read, and the others show blocks without text. */
export function WeekView({ selectedDate, holidays, onChangePage }: WeekViewProps) {
	const { locale } = useFormatter();
	const page = useWeekPage(selectedDate);
	const width = useWindowDimensions().width - 2 * SPACING.screenMargin;
	const [height, setHeight] = useState(0);
	const scrollRef = useAnimatedRef<Animated.ScrollView>();
	const scrollOffset = useScrollOffset(scrollRef);

	const gutterWidth = locale.uses24HourClock ? GUTTER_WIDTH : TWELVE_HOUR_GUTTER_WIDTHS[locale.language];
	const selectedIndex = countDaysBetween(page.start, selectedDate);
	const columns: WeekColumns = { edges: listColumnEdges(gutterWidth, width, selectedIndex), selectedIndex };
	const { headingHeight, allDayHeight } = useWeekHeaderLayout(page, holidays);
	const geometry: DragGeometry = {
		width,
		height,
		columnEdges: columns.edges,
		gridTop: headingHeight,
		rowCount: 1,
		rowHeight: allDayHeight,
		blankCellCount: 0,
		dayCount: 7,
		hasTimeline: true,
	};
	const { gesture, handle, motion, source, originPage } = useGridGestures({
		page,
		geometry,
		scrollOffset,
		onChangePage,
	});

	return (
		<GestureDetector gesture={gesture}>
			<View collapsable={false} onLayout={event => setHeight(event.nativeEvent.layout.height)} style={styles.view}>
				<DragHandleContext value={handle}>
					<PageStack
						page={page}
						originPage={originPage}
						renderPage={stackedPage => <WeekHeader page={stackedPage} columns={columns} holidays={holidays} />}
					/>
					<Timeline weekStart={page.start} columnEdges={columns.edges} gutterWidth={gutterWidth} scrollRef={scrollRef}>
						<PageStack
							page={page}
							originPage={originPage}
							renderPage={stackedPage => <TimelineDays page={stackedPage} columns={columns} />}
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
						onChangePage={onChangePage}
					/>
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	view: { flex: 1 },
});
