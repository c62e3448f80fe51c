import { useAppStore } from './useAppStore';

/** Returns the ISO weekday on which the phone's weeks, and so the app's grids, start. */
export function useFirstWeekday(): number {
	return useAppStore(state => state.deviceLocale.firstWeekday);
}
