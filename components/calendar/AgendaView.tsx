import { type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { clamp, type SharedValue, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/Section';
import { SegmentButton } from '@/components/ui/Segment';
import { VirtualList } from '@/components/ui/VirtualList';
import { useAppContext } from '@/hooks/useAppContext';
import { useOpenItemsSelector } from '@/hooks/useCalendarItems';
import { useCardFilter } from '@/hooks/useCardFilter';
import { useFormatter } from '@/hooks/useFormatter';
import { DragHandleContext, type DragMotion, useItemDrag } from '@/hooks/useItemDrag';
import { AGENDA_MONTH_COUNT, type AgendaRow, buildAgenda, findRowDate } from '@/lib/calendar/agendaRows';
import { getAutoScrollDistance, MAX_FRAME_DURATION_MS, type Point } from '@/lib/calendar/dragGeometry';
import type { HolidaysByDate } from '@/lib/calendar/holidays';
import { addMonths, getMonthStart } from '@/lib/dates/localMonth';
import { EMPTY_FILTER, isFilterActive } from '@/lib/deck/cardFilter';
import { listNumbers } from '@/lib/format/wheelValues';
import { saveCardFilter } from '@/services/labels/cardFilter';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { AGENDA_GUTTER_WIDTH, EmptyDatesRow, ItemRow, StickyDate } from './AgendaRows';
import { useCalendarActions } from './CalendarActions';
import { DraggedCard, DropLabel } from './DraggedCard';

/** Months are computed as the list approaches them, at least this many rows at a time. */
const BATCH_ROW_COUNT = 60;
/** A drop this far under the list still counts, because the finger rests there to scroll. */
const BOTTOM_DROP_MARGIN = 48;
const VIEWABILITY_CONFIG = { minimumViewTime: 50, itemVisiblePercentThreshold: 50 };

/** Returns the date that `list` shows at `pointer`, or null outside the list. */
function findDateAt(list: FlashListRef<AgendaRow> | null, { x, y }: Point): LocalDate | null {
	if (!list) return null;
	const { width, height } = list.getWindowSize();
	if (y < 0 || y > height + BOTTOM_DROP_MARGIN) return null;
	const contentY = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset() + Math.min(y, height);
	const { startIndex, endIndex } = list.computeVisibleIndices();
	const index = listNumbers(startIndex, endIndex).findLast(index => (list.getLayout(index)?.y ?? 0) <= contentY);
	const row = list.props.data?.[index ?? startIndex];
	return row ? findRowDate(row, (x - AGENDA_GUTTER_WIDTH) / (width - AGENDA_GUTTER_WIDTH)) : null;
}

interface DragTrackerProps {
	motion: SharedValue<DragMotion>;
	listHeight: number;
	onFrame: (pointer: Point, scrollDistance: number) => void;
}

/** While mounted, reports each frame of a drag. The list's layout, which decides the target, is not on the UI thread. */
function DragTracker({ motion, listHeight, onFrame }: DragTrackerProps) {
	useFrameCallback(({ timeSincePreviousFrame }) => {
		const { pointer, hasMoved } = motion.get();
		const elapsedMs = hasMoved ? Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) : 0;
		scheduleOnRN(onFrame, pointer, getAutoScrollDistance(pointer.y, 0, listHeight, elapsedMs));
	});
	return null;
}

function EmptyAgenda({ startDate }: { startDate: LocalDate }) {
	const { t } = useFormatter();
	const context = useAppContext();
	const { addCard } = useCalendarActions();
	const isFiltered = isFilterActive(useCardFilter());
	const addAction = { label: t('common.addCard'), onPress: () => addCard(startDate, null) };
	const clearAction = { label: t('deck.filter.showAll'), onPress: () => void saveCardFilter(context, EMPTY_FILTER) };
	const textKey = isFiltered ? 'noMatch' : 'empty';
	return (
		<View style={styles.empty}>
			<EmptyState
				illustration={isFiltered ? 'filter' : 'agenda'}
				title={t(`calendar.agenda.${textKey}.title`)}
				message={t(`calendar.agenda.${textKey}.message`)}
				action={isFiltered ? clearAction : addAction}
			/>
		</View>
	);
}

interface AgendaViewProps {
	startDate: LocalDate;
	holidays: HolidaysByDate;
	/** Receives the date of the first visible row, or null at the top of the list. */
	onScrollToDate: (date: LocalDate | null) => void;
}

/** The open cards of a year from `startDate`, by date. Dragging a card to another date keeps its time. */
export function AgendaView({ startDate, holidays, onScrollToDate }: AgendaViewProps) {
	const { t, formatMonthYear } = useFormatter();
	const { selectDate } = useCalendarActions();
	const listRef = useRef<FlashListRef<AgendaRow>>(null);
	// `getAbsoluteLastScrollOffset` lags `scrollToOffset` by several frames.
	const dragScrollOffset = useRef(0);
	const [size, setSize] = useState({ width: 0, height: 0 });
	const [minRowCount, setMinRowCount] = useState(BATCH_ROW_COUNT);
	const [targetDate, setTargetDate] = useState<LocalDate | null>();
	const [stickyDate, setStickyDate] = useState<LocalDate | null>(null);
	const getItemsByDate = useOpenItemsSelector();
	const { rows, isComplete } = useMemo(
		() => buildAgenda(getItemsByDate, startDate, minRowCount),
		[getItemsByDate, startDate, minRowCount],
	);

	// The list reports only changes of the visible indexes, and a write or a filter changes the rows at them.
	useEffect(() => {
		// `VirtualList` has the new rows by the next frame.
		const frameId = requestAnimationFrame(() => listRef.current?.recomputeViewableItems());
		return () => cancelAnimationFrame(frameId);
	}, [rows]);

	const { gesture, handle, motion, source } = useItemDrag({
		onStart: () => {
			dragScrollOffset.current = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
			setTargetDate(undefined);
		},
		findDropPlan: ({ plannedTime }, { pointer }) => {
			const date = findDateAt(listRef.current, pointer);
			return date === null ? null : { date, time: plannedTime };
		},
	});
	const dropDate = source ? (targetDate ?? null) : null;

	function trackDrag(pointer: Point, scrollDistance: number) {
		const list = listRef.current;
		if (list && scrollDistance !== 0) {
			const maxOffset = Math.max(list.getChildContainerDimensions().height - size.height, dragScrollOffset.current);
			dragScrollOffset.current = clamp(dragScrollOffset.current + scrollDistance, 0, maxOffset);
			list.scrollToOffset({ offset: dragScrollOffset.current, animated: false });
		}
		setTargetDate(findDateAt(list, pointer));
	}

	function reportFirstVisibleDate({ viewableItems: [first] }: { viewableItems: ViewToken<AgendaRow>[] }) {
		if (!first) return;
		const { index, item: row } = first;
		onScrollToDate(index === 0 ? null : row.date);
		setStickyDate(row.type === 'item' && row.summary === null ? row.date : null);
	}

	function renderRow({ item: row }: { item: AgendaRow }) {
		if (row.type === 'month') return <SectionLabel>{formatMonthYear(row.date)}</SectionLabel>;
		if (row.type === 'emptyDates') return <EmptyDatesRow row={row} holidays={holidays} dropDate={dropDate} />;
		return <ItemRow row={row} holiday={holidays.get(row.date)} isDropTarget={row.date === dropDate} />;
	}

	if (isComplete && !rows.some(row => row.type === 'item')) return <EmptyAgenda startDate={startDate} />;

	const nextStartDate = getMonthStart(addMonths(startDate, AGENDA_MONTH_COUNT + 1));
	const footer = isComplete ? (
		<SegmentButton
			label={t('calendar.agenda.continue', { month: formatMonthYear(nextStartDate, 'short') })}
			color="textMuted"
			onPress={() => selectDate(nextStartDate)}
			style={styles.footer}
		/>
	) : null;

	return (
		<GestureDetector gesture={gesture}>
			<View
				testID="agenda-view"
				collapsable={false}
				onLayout={({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })}
				style={styles.view}
			>
				<DragHandleContext value={handle}>
					<VirtualList
						ref={listRef}
						data={rows}
						keyExtractor={row => row.key}
						getItemType={row => row.type}
						renderItem={renderRow}
						onEndReached={isComplete ? undefined : () => setMinRowCount(rows.length + BATCH_ROW_COUNT)}
						onEndReachedThreshold={2}
						viewabilityConfig={VIEWABILITY_CONFIG}
						onViewableItemsChanged={reportFirstVisibleDate}
						// Anchoring would follow a row that was moved to another date.
						maintainVisibleContentPosition={{ disabled: true }}
						showsVerticalScrollIndicator={false}
						ListFooterComponent={footer}
					/>
				</DragHandleContext>
				{stickyDate && <StickyDate date={stickyDate} holiday={holidays.get(stickyDate)} />}
				{source && (
					<>
						<DragTracker motion={motion} listHeight={size.height} onFrame={trackDrag} />
						<DraggedCard title={source.title} motion={motion} areaWidth={size.width}>
							{targetDate !== undefined && (
								<DropLabel source={source} plan={targetDate ? { date: targetDate, time: source.plannedTime } : null} />
							)}
						</DraggedCard>
					</>
				)}
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	// The first row of a date has its own top padding.
	view: { flex: 1, marginTop: -SPACING.segmentGap },
	empty: { flex: 1, paddingBottom: SPACING.inset },
	footer: { marginVertical: SPACING.inset },
});
