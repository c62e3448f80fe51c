import type { Instant } from '../dates';

export interface ImportFile {
	name: string;
	byteCount: number;
	/** Resolves to `length` bytes from `offset`, or fewer at the end of the file. */
	readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface PickedFile extends ImportFile {
	/** Deletes the temporary copy that the picker made. */
	release(): void;
}

export interface FilePicker {
	/** Resolves to null when the user cancels. */
	pickFile(): Promise<PickedFile | null>;
	/** Lets the user select several files. Resolves to none when the user cancels. */
	pickFiles(): Promise<PickedFile[]>;
}

export interface SystemReminder {
	id: string;
	title: string;
	notes: string;
	url: string;
	location: string;
	createdAt: Instant | null;
	/** Local midnight for a reminder that has a date and no time. */
	dueAt: Instant | null;
	/** The times at which the reminder alerts. */
	alarms: Instant[];
	/** An RFC 5545 RRULE value. */
	recurrence: string | null;
}

export interface SystemReminderList {
	id: string;
	title: string;
	/** The reminders that are not completed. */
	reminders: SystemReminder[];
}

export interface SystemReminderStore {
	/** False on Android, which has no system reminders store. */
	isAvailable(): boolean;
	/** Requires the `systemReminders` permission. */
	readLists(): Promise<SystemReminderList[]>;
}

export interface ImportAdapters {
	filePicker: FilePicker;
	systemReminderStore: SystemReminderStore;
}
