import {
	AndroidImportance,
	cancelScheduledNotificationAsync,
	SchedulableTriggerInputTypes,
	scheduleNotificationAsync,
	setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { FOCUS_ALERT_ID, FOCUS_ROUTE } from '@/config/focus';
import { i18n } from '@/locales/i18n';
import type { FocusAlert } from '@/types/adapters/focus';

const CHANNEL_ID = 'focus';

export const focusAlert: FocusAlert = {
	async schedule({ fireAt, title, body }) {
		if (Platform.OS === 'android') {
			await setNotificationChannelAsync(CHANNEL_ID, {
				name: i18n.t('focus.alertChannel'),
				importance: AndroidImportance.HIGH,
			});
		}
		// A request replaces the pending one with the same identifier.
		await scheduleNotificationAsync({
			identifier: FOCUS_ALERT_ID,
			content: { title, body, sound: true, data: { url: FOCUS_ROUTE } },
			trigger: {
				type: SchedulableTriggerInputTypes.DATE,
				date: new Date(fireAt),
				channelId: CHANNEL_ID,
				// Some Android builds defer the default kind of alarm by minutes.
				delivery: 'alarmClock',
			},
		});
	},

	cancel() {
		return cancelScheduledNotificationAsync(FOCUS_ALERT_ID);
	},
};
