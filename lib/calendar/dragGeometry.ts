// The functions are worklets, because a drag runs on the UI thread. Coordinates are relative to the drag area.

export const HOUR_HEIGHT = 64;
export const MINUTE_HEIGHT = HOUR_HEIGHT / 60;
/** The extra hour lets the top of a dragged block reach the last slot. */
export const TIMELINE_HEIGHT = 25 * HOUR_HEIGHT;

const SNAP_MIN = 15;
const LAST_SLOT_MINUTE = 24 * 60 - SNAP_MIN;
const PAGING_EDGE_WIDTH = 8;
const AUTO_SCROLL_EDGE_HEIGHT = 48;
/** In points per millisecond. */
const MAX_AUTO_SCROLL_SPEED = 0.6;

export interface Point {
	x: number;
	y: number;
}

/** Seven columns of day cells. The week has one row of them, with the timeline under it. */
export interface DragGeometry {
	width: number;
	height: number;
	/** The left edge of the first column. */
	gridLeft: number;
	/** The top edge of the first row. */
	gridTop: number;
	rowCount: number;
	rowHeight: number;
	hasTimeline: boolean;
}

export interface DropTarget {
	/** Days since the Monday of the first row. */
	dayIndex: number;
	/** Null over a day cell. */
	minuteOfDay: number | null;
}

function clampValue(value: number, min: number, max: number): number {
	'worklet';
	return Math.min(max, Math.max(min, value));
}

function getGridBottom(geometry: DragGeometry): number {
	'worklet';
	return geometry.gridTop + geometry.rowCount * geometry.rowHeight;
}

export function getColumnWidth(geometry: DragGeometry): number {
	'worklet';
	return (geometry.width - geometry.gridLeft) / 7;
}

/** Returns the y coordinate of `minuteOfDay` on the timeline. */
export function getMinuteTop(geometry: DragGeometry, minuteOfDay: number, scrollOffset: number): number {
	'worklet';
	return getGridBottom(geometry) + minuteOfDay * MINUTE_HEIGHT - scrollOffset;
}

/**
 * Returns null above or below the calendar, where a drop cancels. `grabOffset` is the distance from the top of the
 * dragged block to `pointer`.
 */
export function findDropTarget(
	geometry: DragGeometry,
	pointer: Point,
	grabOffset: number,
	scrollOffset: number,
): DropTarget | null {
	'worklet';
	if (pointer.y < 0 || pointer.y > geometry.height + (geometry.hasTimeline ? AUTO_SCROLL_EDGE_HEIGHT : 0)) return null;
	const columnIndex = clampValue(Math.floor((pointer.x - geometry.gridLeft) / getColumnWidth(geometry)), 0, 6);
	if (geometry.hasTimeline && pointer.y >= getGridBottom(geometry)) {
		const minuteOfDay = (pointer.y - grabOffset - getMinuteTop(geometry, 0, scrollOffset)) / MINUTE_HEIGHT;
		return {
			dayIndex: columnIndex,
			minuteOfDay: clampValue(Math.round(minuteOfDay / SNAP_MIN) * SNAP_MIN, 0, LAST_SLOT_MINUTE),
		};
	}
	const rowIndex = clampValue(
		Math.floor((pointer.y - geometry.gridTop) / geometry.rowHeight),
		0,
		geometry.rowCount - 1,
	);
	return { dayIndex: rowIndex * 7 + columnIndex, minuteOfDay: null };
}

/** Returns -1 at the left edge, 1 at the right edge and 0 between them. */
export function getPagingDirection(geometry: DragGeometry, pointer: Point): -1 | 0 | 1 {
	'worklet';
	if (pointer.x < PAGING_EDGE_WIDTH) return -1;
	return pointer.x > geometry.width - PAGING_EDGE_WIDTH ? 1 : 0;
}

/** Returns the timeline's scroll offset after `pointer` has stayed where it is for `elapsedMs`. */
export function getAutoScrollOffset(geometry: DragGeometry, pointer: Point, scrollOffset: number, elapsedMs: number) {
	'worklet';
	const timelineTop = getGridBottom(geometry);
	if (!geometry.hasTimeline || pointer.y < timelineTop) return scrollOffset;
	const topDepth = clampValue(timelineTop + AUTO_SCROLL_EDGE_HEIGHT - pointer.y, 0, AUTO_SCROLL_EDGE_HEIGHT);
	const bottomDepth = clampValue(pointer.y - geometry.height + AUTO_SCROLL_EDGE_HEIGHT, 0, AUTO_SCROLL_EDGE_HEIGHT);
	const speed = (MAX_AUTO_SCROLL_SPEED * (bottomDepth - topDepth)) / AUTO_SCROLL_EDGE_HEIGHT;
	return clampValue(scrollOffset + speed * elapsedMs, 0, TIMELINE_HEIGHT - (geometry.height - timelineTop));
}
