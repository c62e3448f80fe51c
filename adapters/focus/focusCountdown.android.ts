import { i18n } from '@/locales/i18n';
import { hideCountdownNotification, showCountdownNotification } from '@/modules/handful-platform';
import type { FocusCountdown } from '@/types/adapters/focus';

export const focusCountdown: FocusCountdown = {
	async show({ title, statusText, accentColor, url, timer }) {
		showCountdownNotification({
			channelName: i18n.t('focus.countdownChannel'),
			title,
			text: statusText,
			color: accentColor,
			url,
			endsAtMs: timer.isPaused ? null : timer.endsAtMs,
		});
	},

	async hide() {
		hideCountdownNotification();
	},
};
