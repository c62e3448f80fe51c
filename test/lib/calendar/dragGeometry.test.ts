import { findDropTarget, getAutoScrollOffset, getPagingDirection, HOUR_HEIGHT } from '@/lib/calendar/dragGeometry';
import { getDropPlan } from '@/lib/calendar/dragSource';

// Columns are 50 wide. The week's timeline starts at y = 80.
const WEEK = { width: 380, height: 600, gridLeft: 30, gridTop: 50, rowCount: 1, rowHeight: 30, hasTimeline: true };
const MONTH = { width: 350, height: 420, gridLeft: 0, gridTop: 20, rowCount: 5, rowHeight: 80, hasTimeline: false };

describe('findDropTarget', () => {
	test('snaps the top of the block to 15 minutes', () => {
		expect(findDropTarget(WEEK, { x: 150, y: 80 + 10 + 19 }, 10, 9 * HOUR_HEIGHT)).toEqual({
			dayIndex: 2,
			minuteOfDay: 555,
		});
	});

	test('has no time over the all-day row', () => {
		expect(findDropTarget(WEEK, { x: 40, y: 60 }, 10, 300)).toEqual({ dayIndex: 0, minuteOfDay: null });
	});

	test('stops at 23:45 on Sunday', () => {
		expect(findDropTarget(WEEK, { x: 390, y: 620 }, 0, 1016)).toEqual({ dayIndex: 6, minuteOfDay: 1425 });
	});

	test('counts month cells by row and column', () => {
		expect(findDropTarget(MONTH, { x: 160, y: 190 }, 0, 0)).toEqual({ dayIndex: 17, minuteOfDay: null });
	});

	test.each([-1, 421])('is null at y = %i, outside the month', y => {
		expect(findDropTarget(MONTH, { x: 100, y }, 0, 0)).toBeNull();
	});
});

test.each([
	[2, -1],
	[355, 0],
	[378, 1],
])('at x = %i the paging direction is %i', (x, expected) => {
	expect(getPagingDirection(WEEK, { x, y: 300 })).toBe(expected);
});

test.each([
	['scrolls up at the top', 80, 500, 494],
	['scrolls down at the bottom', 600, 500, 506],
	['rests in the middle', 300, 500, 500],
	['rests over the all-day row', 60, 500, 500],
	['stops at its end', 600, 1080, 1080],
])('the timeline %s', (_title, y, scrollOffset, expected) => {
	expect(getAutoScrollOffset(WEEK, { x: 100, y }, scrollOffset, 10)).toBeCloseTo(expected);
});

describe('getDropPlan', () => {
	const source = { plannedTime: '10:00' };
	const dayCell = { dayIndex: 8, minuteOfDay: null };

	test('a month cell keeps the time', () => {
		expect(getDropPlan(source, dayCell, '2027-01-01', false)).toEqual({ date: '2027-01-05', time: '10:00' });
	});

	test('the all-day row clears the time', () => {
		expect(getDropPlan(source, { ...dayCell, dayIndex: 1 }, '2027-01-11', true)).toEqual({
			date: '2027-01-12',
			time: null,
		});
	});
});
