// A drag runs on the UI thread, so the functions that it calls are worklets. Coordinates are relative to the drag area.

export const HOUR_HEIGHT = 72;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** The extra hour lets the top of a dragged block reach the last slot. */
export const TIMELINE_HEIGHT = 25 * HOUR_HEIGHT;

/** The width of the week's selected day, in widths of another day. */
const WIDE_COLUMN_WEIGHT = 5.5;

const SNAP_MIN = 15;
const LAST_SLOT_MINUTE = 24 * 60 - SNAP_MIN;
const PAGING_EDGE_WIDTH = 8;
const AUTO_SCROLL_EDGE_HEIGHT = 48;
/** In points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.6;
/** A stalled frame counts as this long, so that it neither skips a page nor makes the view jump. */
export const MAX_FRAME_DURATION_MS = 34;

export interface Point {
	x: number;
	y: number;
}

/** Seven columns of day cells. The week has one row of them, under its headings and above the timeline. */
export interface DragGeometry {
	width: number;
	height: number;
	/** The x coordinates of the eight edges of the seven columns. */
	columnEdges: number[];
	/** The top edge of the first row. */
	gridTop: number;
	rowCount: number;
	rowHeight: number;
	/** The cells before the first date of the page. */
	blankCellCount: number;
	dayCount: number;
	hasTimeline: boolean;
}

export interface DropTarget {
	/** Days since the first date of the page. */
	dayIndex: number;
	/** `date` is a month's cell or a week's heading. */
	area: 'date' | 'allDay' | 'timeline';
	/** Null outside the timeline. */
	minuteOfDay: number | null;
}

/** Returns the `columnEdges` from `left` to `right`. The column `wideColumnIndex`, if given, is the widest. */
export function listColumnEdges(left: number, right: number, wideColumnIndex?: number): number[] {
	const extraWeight = wideColumnIndex === undefined ? 0 : WIDE_COLUMN_WEIGHT - 1;
	const unitWidth = (right - left) / (7 + extraWeight);
	return Array.from(
		{ length: 8 },
		(_, index) => left + unitWidth * (index > (wideColumnIndex ?? 0) ? index + extraWeight : index),
	);
}

function clampValue(value: number, min: number, max: number): number {
	'worklet';
	return Math.min(max, Math.max(min, value));
}

function getGridBottom(geometry: DragGeometry): number {
	'worklet';
	return geometry.gridTop + geometry.rowCount * geometry.rowHeight;
}

/** Returns the y coordinate of `minuteOfDay` on the timeline. */
export function getMinuteTop(geometry: DragGeometry, minuteOfDay: number, scrollOffset: number): number {
	'worklet';
	return getGridBottom(geometry) + minuteOfDay * MINUTE_HEIGHT - scrollOffset;
}

function findColumnIndex({ columnEdges }: DragGeometry, x: number): number {
	'worklet';
	return clampValue(columnEdges.filter(edge => edge <= x).length - 1, 0, 6);
}

/**
 * Returns null outside the calendar and over a blank cell, where a drop cancels. `grabOffset` is the distance from
 * the top of the dragged block to `pointer`.
 */
export function findDropTarget(
	geometry: DragGeometry,
	pointer: Point,
	grabOffset: number,
	scrollOffset: number,
): DropTarget | null {
	'worklet';
	const { height, gridTop, rowCount, rowHeight, hasTimeline } = geometry;
	if (pointer.y < 0 || pointer.y > height + (hasTimeline ? AUTO_SCROLL_EDGE_HEIGHT : 0)) return null;
	const rowIndex = clampValue(Math.floor((pointer.y - gridTop) / rowHeight), 0, rowCount - 1);
	const dayIndex = 7 * rowIndex + findColumnIndex(geometry, pointer.x) - geometry.blankCellCount;
	if (dayIndex < 0 || dayIndex >= geometry.dayCount) return null;

	if (!hasTimeline || pointer.y < gridTop) return { dayIndex, area: 'date', minuteOfDay: null };
	if (pointer.y < getGridBottom(geometry)) return { dayIndex, area: 'allDay', minuteOfDay: null };
	const exactMinute = (pointer.y - grabOffset - getMinuteTop(geometry, 0, scrollOffset)) / MINUTE_HEIGHT;
	const minuteOfDay = clampValue(Math.round(exactMinute / SNAP_MIN) * SNAP_MIN, 0, LAST_SLOT_MINUTE);
	return { dayIndex, area: 'timeline', minuteOfDay };
}

/** Returns the rectangle that a card of `durationMin` would take at `target`. */
export function getTargetFrame(geometry: DragGeometry, target: DropTarget, durationMin: number, scrollOffset: number) {
	'worklet';
	const { columnEdges, gridTop, rowHeight } = geometry;
	const cellIndex = target.dayIndex + geometry.blankCellCount;
	const left = columnEdges[cellIndex % 7] ?? 0;
	const width = (columnEdges[(cellIndex % 7) + 1] ?? 0) - left;
	if (target.minuteOfDay !== null) {
		const top = getMinuteTop(geometry, target.minuteOfDay, scrollOffset);
		return { left, width, top, height: durationMin * MINUTE_HEIGHT };
	}
	if (geometry.hasTimeline && target.area === 'date') return { left, width, top: 0, height: gridTop };
	return { left, width, top: gridTop + Math.floor(cellIndex / 7) * rowHeight, height: rowHeight };
}

/** Returns -1 at the left edge, 1 at the right edge and 0 between them. */
export function getPagingDirection(geometry: DragGeometry, pointer: Point): -1 | 0 | 1 {
	'worklet';
	if (pointer.x < PAGING_EDGE_WIDTH) return -1;
	return pointer.x > geometry.width - PAGING_EDGE_WIDTH ? 1 : 0;
}

/** Returns how far a view from `top` to `bottom` scrolls while the pointer stays at `y` for `elapsedMs`. */
export function getAutoScrollDistance(y: number, top: number, bottom: number, elapsedMs: number): number {
	'worklet';
	if (y < top) return 0;
	const topDepth = clampValue(top + AUTO_SCROLL_EDGE_HEIGHT - y, 0, AUTO_SCROLL_EDGE_HEIGHT);
	const bottomDepth = clampValue(y - bottom + AUTO_SCROLL_EDGE_HEIGHT, 0, AUTO_SCROLL_EDGE_HEIGHT);
	return (elapsedMs * MAX_AUTO_SCROLL_SPEED * (bottomDepth - topDepth)) / AUTO_SCROLL_EDGE_HEIGHT;
}

/** Returns the timeline's scroll offset after `pointer` has stayed where it is for `elapsedMs`. */
export function getAutoScrollOffset(geometry: DragGeometry, pointer: Point, scrollOffset: number, elapsedMs: number) {
	'worklet';
	const timelineTop = getGridBottom(geometry);
	const distance = getAutoScrollDistance(pointer.y, timelineTop, geometry.height, elapsedMs);
	return clampValue(scrollOffset + distance, 0, TIMELINE_HEIGHT - (geometry.height - timelineTop));
}
