import {
	findDropTarget,
	getAutoScrollOffset,
	getPagingDirection,
	HOUR_HEIGHT,
	listColumnEdges,
} from '@/lib/calendar/dragGeometry';
import { getDropPlan } from '@/lib/calendar/dragSource';

// Wednesday spans x = 90 to 255, and the other days are 30 wide. The timeline starts at y = 80.
const WEEK = {
	width: 375,
	height: 600,
	columnEdges: listColumnEdges(30, 375, 2),
	gridTop: 50,
	rowCount: 1,
	rowHeight: 30,
	blankCellCount: 0,
	dayCount: 7,
	hasTimeline: true,
};
// Columns are 50 wide. The month starts in the fifth column and ends in the sixth.
const MONTH = {
	width: 350,
	height: 420,
	columnEdges: listColumnEdges(0, 350),
	gridTop: 20,
	rowCount: 5,
	rowHeight: 80,
	blankCellCount: 4,
	dayCount: 30,
	hasTimeline: false,
};

test('the selected column is wider than the others', () => {
	expect(WEEK.columnEdges).toEqual([30, 60, 90, 255, 285, 315, 345, 375]);
});

describe('findDropTarget', () => {
	test('snaps the top of the block to 15 minutes', () => {
		const target = findDropTarget(WEEK, { x: 250, y: 80 + 10 + 19 }, 10, 9 * HOUR_HEIGHT);
		expect(target).toEqual({ dayIndex: 2, area: 'timeline', minuteOfDay: 555 });
	});

	test('finds a narrow day', () => {
		expect(findDropTarget(WEEK, { x: 260, y: 200 }, 0, 0).dayIndex).toBe(3);
	});

	test.each([
		[20, 'date'],
		[60, 'allDay'],
	])('at y = %i of the week the area is %s', (y, area) => {
		expect(findDropTarget(WEEK, { x: 40, y }, 10, 300)).toEqual({ dayIndex: 0, area, minuteOfDay: null });
	});

	test('stops at 23:45 on the last day', () => {
		expect(findDropTarget(WEEK, { x: 390, y: 620 }, 0, 1216)).toMatchObject({ dayIndex: 6, minuteOfDay: 1425 });
	});

	test('counts month cells from the first date', () => {
		expect(findDropTarget(MONTH, { x: 160, y: 190 }, 0, 0)).toEqual({ dayIndex: 13, area: 'date', minuteOfDay: null });
	});

	test.each([
		['above the month', 300, -1],
		['below the month', 100, 421],
		['over a blank cell before the 1st', 190, 50],
		['over a blank cell after the last date', 310, 400],
	])('is null %s', (_title, x, y) => {
		expect(findDropTarget(MONTH, { x, y }, 0, 0)).toBeNull();
	});
});

test.each([
	[2, -1],
	[355, 0],
	[373, 1],
])('at x = %i the paging direction is %i', (x, expected) => {
	expect(getPagingDirection(WEEK, { x, y: 300 })).toBe(expected);
});

test.each([
	['scrolls up at the top', 80, 500, 494],
	['scrolls down at the bottom', 600, 500, 506],
	['rests in the middle', 300, 500, 500],
	['rests over the all-day row', 60, 500, 500],
	['stops at its end', 600, 1280, 1280],
])('the timeline %s', (_title, y, scrollOffset, expected) => {
	expect(getAutoScrollOffset(WEEK, { x: 100, y }, scrollOffset, 10)).toBeCloseTo(expected);
});

test.each([
	['date', null, '10:00'],
	['allDay', null, null],
	['timeline', 555, '09:15'],
])('a drop on the area %s at minute %s gives the time %s', (area, minuteOfDay, time) => {
	const plan = getDropPlan({ plannedTime: '10:00' }, { dayIndex: 1, area, minuteOfDay }, '2027-01-11');
	expect(plan).toEqual({ date: '2027-01-12', time });
});
