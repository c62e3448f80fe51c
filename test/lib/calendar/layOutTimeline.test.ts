import fc from 'fast-check';

import { layOutTimeline } from '@/lib/calendar/layOutTimeline';
import { fromMinuteOfDay } from '@/lib/dates/localTime';

const createItem = (time, estimateMin = null) => ({ kind: 'plan', time, card: { estimateMin } });

test('a block lasts as long as its estimate', () => {
	expect(layOutTimeline([createItem('10:00', 90)])).toMatchObject([{ startMinute: 600, endMinute: 690 }]);
});

test('a short block has the minimum duration', () => {
	expect(layOutTimeline([createItem('10:00', 5)])).toMatchObject([{ endMinute: 630 }]);
});

test('a late block stays within the day', () => {
	expect(layOutTimeline([createItem('23:55', 120)])).toMatchObject([{ startMinute: 1410, endMinute: 1440 }]);
});

test('an untimed item has no block', () => {
	expect(layOutTimeline([createItem(null)])).toEqual([]);
});

test('overlapping blocks stand side by side, and a later one has the full width', () => {
	expect(layOutTimeline([createItem('10:00', 60), createItem('10:30'), createItem('11:00')])).toMatchObject([
		{ laneIndex: 0, laneCount: 2 },
		{ laneIndex: 1, laneCount: 2 },
		{ laneIndex: 0, laneCount: 1 },
	]);
});

test('items beyond the last lane share one block', () => {
	const blocks = layOutTimeline(Array.from({ length: 30 }, () => createItem('10:00')));
	expect(blocks.map(block => block.items.length)).toEqual([1, 1, 28]);
});

test('every item is in one block and no two blocks of a lane overlap', () => {
	const anyItem = fc
		.tuple(fc.nat(1439), fc.nat(240))
		.map(([minuteOfDay, estimateMin]) => createItem(fromMinuteOfDay(minuteOfDay), estimateMin));
	const doOverlap = (a, b) =>
		a !== b && a.laneIndex === b.laneIndex && a.startMinute < b.endMinute && b.startMinute < a.endMinute;
	fc.assert(
		fc.property(fc.array(anyItem, { maxLength: 40, size: 'max' }), items => {
			const blocks = layOutTimeline(items);
			expect(blocks.flatMap(block => block.items)).toHaveLength(items.length);
			expect(blocks.filter(block => blocks.some(other => doOverlap(block, other)))).toEqual([]);
		}),
		{ seed: 7, numRuns: 100 },
	);
});
