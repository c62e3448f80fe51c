import type { DatabaseProvider } from './database';
import type { Permissions } from './permissions';

export type Unsubscribe = () => void;

export interface Clock {
	getNow(): Date;
	/** Calls `listener` at the start of each minute. */
	subscribe(listener: () => void): Unsubscribe;
}

export interface Lifecycle {
	isForeground(): boolean;
	subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
	/** The user's BCP 47 tags, most preferred first. */
	languageTags: string[];
	uses24HourClock: boolean;
	/** The ISO weekday on which the phone's weeks start: 1 is Monday. */
	firstWeekday: number;
}

export interface Device {
	getLocale(): DeviceLocale;
	/** Returns the system's IANA time zone, which `Date` on Hermes does not follow until a reload. */
	getTimeZone(): string | null;
	reloadApp(): Promise<void>;
	hideSplashScreen(): void;
}

export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
	play(effect: HapticEffect): void;
}

/** Small values that belong to this installation and stay out of backups. */
export interface FlagStorage {
	readAll(): Promise<Record<string, string>>;
	/** A null `value` removes the flag. */
	write(name: string, value: string | null): Promise<void>;
}

export interface IdGenerator {
	createId(): string;
}

export interface CoreAdapters {
	clock: Clock;
	lifecycle: Lifecycle;
	device: Device;
	haptics: Haptics;
	flagStorage: FlagStorage;
	idGenerator: IdGenerator;
	databaseProvider: DatabaseProvider;
	permissions: Permissions;
}
