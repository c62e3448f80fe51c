import type { SystemReminder, SystemReminderList, SystemReminderStore } from '@/types/adapters/import';
import type { Permissions } from '@/types/adapters/permissions';

export function buildSystemReminder(fields: Pick<SystemReminder, 'title'> & Partial<SystemReminder>): SystemReminder {
	return {
		id: fields.title,
		notes: '',
		url: '',
		location: '',
		createdAt: null,
		dueAt: null,
		alarms: [],
		recurrence: null,
		...fields,
	};
}

export class FakeSystemReminderStore implements SystemReminderStore {
	lists: SystemReminderList[] = [];
	isSupported = true;
	readError: Error | null = null;

	constructor(private readonly permissions: Permissions) {}

	isAvailable(): boolean {
		return this.isSupported;
	}

	async readLists(): Promise<SystemReminderList[]> {
		const status = await this.permissions.getStatus('systemReminders');
		if (status !== 'granted') throw new Error(`readLists requires the systemReminders permission; it is ${status}.`);
		if (this.readError) throw this.readError;
		return this.lists;
	}
}
