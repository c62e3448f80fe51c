import type { FocusCalendar, FocusCalendarEvent } from '@/types/adapters/focus';
import type { Permissions } from '@/types/adapters/permissions';

export class FakeFocusCalendar implements FocusCalendar {
	readonly events: FocusCalendarEvent[] = [];
	syncedAccountName: string | null = null;
	isFailing = false;

	constructor(private readonly permissions: Permissions) {}

	async getSyncedAccountName(): Promise<string | null> {
		await this.assertAvailable();
		return this.syncedAccountName;
	}

	async createEvent(event: FocusCalendarEvent): Promise<string> {
		await this.assertAvailable();
		this.events.push(event);
		return `event-${this.events.length}`;
	}

	private async assertAvailable(): Promise<void> {
		const status = await this.permissions.getStatus('calendar');
		if (status !== 'granted') throw new Error(`The calendar permission is ${status}.`);
		if (this.isFailing) throw new Error('The calendar call failed because isFailing is true.');
	}
}
