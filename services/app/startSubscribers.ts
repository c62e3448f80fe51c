import type { AppContext } from './AppContext';
import { followLanguage, followSystemEvents } from './followSystem';

/** Starts everything that reacts to the store or to the phone. No action schedules anything itself. */
export function startSubscribers(context: AppContext): void {
	followLanguage(context);
	followSystemEvents(context);
}
