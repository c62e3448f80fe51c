import { i18n } from '@/locales/i18n';
import { refreshDay } from '@/services/hand/refreshDay';
import type { AppState } from '@/store/appStore';
import { selectLocale } from '@/store/selectors';

import type { AppContext } from './AppContext';
import { BACKGROUND_TASK_TIMEOUT_MS, runInBackground } from './backgroundTasks';
import { startPermissionSync } from './permissions';
import { withTimeout } from './withTimeout';

/** Keeps the language of `i18n` equal to the store's. */
export function subscribeToLanguage({ store, subscriptions }: AppContext): void {
	function applyLanguage(state: AppState) {
		const { language } = selectLocale(state);
		if (i18n.language !== language) void i18n.changeLanguage(language);
	}
	applyLanguage(store.getState());
	subscriptions.push(store.subscribe(applyLanguage));
}

/** Follows the clock, and on each return to the foreground re-reads what may have changed meanwhile. */
export function subscribeToSystemEvents(context: AppContext): void {
	const { clock, device, lifecycle } = context.adapters;
	const launchTimeZone = device.getTimeZone();

	function handleLifecycleChange(isForeground: boolean) {
		context.store.setState({ isForeground });
		if (!isForeground) return;

		if (device.getTimeZone() !== launchTimeZone) {
			// `Date` on Hermes keeps the launch zone until a reload. Drafts were saved on leaving the foreground.
			const reloadApp = () => withTimeout(device.reloadApp(), BACKGROUND_TASK_TIMEOUT_MS, 'reloadApp');
			void runInBackground(context, () => context.databaseQueue.enqueue(reloadApp), { name: 'Reload' });
			return;
		}
		context.store.setState({ deviceLocale: device.getLocale() });
		void refreshDay(context);
	}

	context.subscriptions.push(
		clock.subscribe(() => void refreshDay(context)),
		lifecycle.subscribe(handleLifecycleChange),
	);
	startPermissionSync(context);
}
