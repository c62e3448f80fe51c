import { minutesInDay } from 'date-fns/constants';

import { toMinuteOfDay } from '@/lib/dates/localTime';

import type { CalendarItem } from './calendarItems';

/** The shortest block that still fits a title. */
const MIN_BLOCK_DURATION_MIN = 30;
/** Two lanes are wide enough to read. The third is for the items that remain. */
export const MAX_LANE_COUNT = 3;

export interface TimelineBlock {
	startMinute: number;
	endMinute: number;
	laneIndex: number;
	laneCount: number;
	/** One item, or the several that share the last lane when the lanes run out. */
	items: [CalendarItem, ...CalendarItem[]];
}

/** A deadline is a point in time, so its block ignores the estimate. */
export function getBlockDuration({ kind, card }: CalendarItem): number {
	return Math.max(MIN_BLOCK_DURATION_MIN, kind === 'deadline' ? 0 : (card.estimateMin ?? 0));
}

function createBlocks(item: CalendarItem): TimelineBlock[] {
	if (item.time === null) return [];
	const startMinute = Math.min(toMinuteOfDay(item.time), minutesInDay - MIN_BLOCK_DURATION_MIN);
	const endMinute = Math.min(startMinute + getBlockDuration(item), minutesInDay);
	return [{ startMinute, endMinute, laneIndex: 0, laneCount: 1, items: [item] }];
}

/** Splits `blocks`, which are sorted by start, into runs that overlap directly or through one another. */
function groupOverlappingBlocks(blocks: TimelineBlock[]): TimelineBlock[][] {
	const groups: TimelineBlock[][] = [];
	let groupEndMinute = 0;
	for (const block of blocks) {
		if (block.startMinute >= groupEndMinute) groups.push([]);
		groups.at(-1)?.push(block);
		groupEndMinute = Math.max(groupEndMinute, block.endMinute);
	}
	return groups;
}

/** Gives each block the first free lane. With none free, it merges into the block in the last lane. */
function assignLanes(group: TimelineBlock[]): TimelineBlock[] {
	const blocks: TimelineBlock[] = [];
	const lastBlockByLane: TimelineBlock[] = [];
	for (const block of group) {
		const freeLaneIndex = lastBlockByLane.findIndex(other => other.endMinute <= block.startMinute);
		const sharedBlock = freeLaneIndex === -1 ? lastBlockByLane[MAX_LANE_COUNT - 1] : undefined;
		if (sharedBlock) {
			sharedBlock.items.push(...block.items);
			sharedBlock.endMinute = Math.max(sharedBlock.endMinute, block.endMinute);
		} else {
			block.laneIndex = freeLaneIndex === -1 ? lastBlockByLane.length : freeLaneIndex;
			lastBlockByLane[block.laneIndex] = block;
			blocks.push(block);
		}
	}
	return blocks.map(block => ({ ...block, laneCount: lastBlockByLane.length }));
}

/** Positions the timed items of one day so that overlapping ones stand side by side. */
export function layOutTimeline(items: readonly CalendarItem[]): TimelineBlock[] {
	const blocks = items.flatMap(createBlocks).sort((a, b) => a.startMinute - b.startMinute);
	return groupOverlappingBlocks(blocks).flatMap(assignLanes);
}
