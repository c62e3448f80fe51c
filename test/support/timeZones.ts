/** Zones with distinct DST rules. In America/Havana DST starts at 00:00. */
export const TEST_TIME_ZONES = ['America/New_York', 'America/Havana', 'Pacific/Auckland', 'Asia/Shanghai'];

/** Sets the zone of `Date` until the current test ends. Available in the `logic` Jest project. */
export function setTimeZone(timeZone: string): void {
	globalThis.setTimeZone(timeZone);
}
