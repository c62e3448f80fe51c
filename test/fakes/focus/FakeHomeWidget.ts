import type { Clock } from '@/types/adapters/core';
import type { HomeWidget } from '@/types/adapters/focus';
import type { WidgetContent, WidgetEntry, WidgetTimeline } from '@/types/widget';

export class FakeHomeWidget implements HomeWidget {
	timeline: WidgetEntry[] = [];
	updateCount = 0;

	constructor(private readonly clock: Clock) {}

	update(timeline: WidgetTimeline): void {
		this.timeline = timeline;
		this.updateCount += 1;
	}

	/** Returns what WidgetKit would display at `date`. */
	getContent(date = this.clock.getNow()): WidgetContent | undefined {
		return this.timeline.findLast(entry => new Date(entry.startsAt) <= date)?.content;
	}
}
