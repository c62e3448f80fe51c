import { createLiveActivity } from 'expo-widgets';

import type { FocusCountdown } from '@/types/adapters/focus';

import { FocusActivity } from './FocusActivity';

const activityFactory = createLiveActivity('FocusActivity', FocusActivity);

/** Returns whether `error` says that the user has turned Live Activities off for the app. */
function isActivitiesDisabledError(error: unknown): boolean {
	return error instanceof Error && 'code' in error && error.code === 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';
}

export const focusCountdown: FocusCountdown = {
	async show(content) {
		// The system redraws the activity at its stale date, which shows the finished state without the app.
		const staleDate = content.timer.isPaused ? undefined : new Date(content.timer.endsAtMs);
		const [activity] = activityFactory.getInstances();
		if (activity) return activity.update(content, staleDate);
		try {
			activityFactory.start(content, content.url, staleDate);
		} catch (error) {
			if (!isActivitiesDisabledError(error)) throw error;
		}
	},

	async hide() {
		await Promise.all(activityFactory.getInstances().map(activity => activity.end('immediate')));
	},
};
