import { useEffect, useState } from 'react';

import { isDamageError } from '@/db/integrity';
import { resolveDisplayLocale } from '@/lib/resolveDisplayLocale';
import { i18n } from '@/locales/i18n';
import type { AppContext } from '@/services/app/AppContext';
import { initializeApp, stopRunningApp } from '@/services/app/initializeApp';

import { useAdapters } from './useAdapters';

export type StartupState =
	| { status: 'loading' }
	| { status: 'ready'; context: AppContext }
	| { status: 'failed'; cause: 'damaged' | 'openFailed'; attemptCount: number };

/** Starts the app. `retry` stops it if it runs, and starts it again. */
export function useAppStartup(): { startup: StartupState; retry: () => void } {
	const adapters = useAdapters();
	const [startup, setStartup] = useState<StartupState>({ status: 'loading' });
	const [attemptCount, setAttemptCount] = useState(1);

	useEffect(() => {
		initializeApp(adapters).then(
			context => setStartup({ status: 'ready', context }),
			(error: unknown) => {
				// The language setting is in the database that did not open.
				void i18n.changeLanguage(resolveDisplayLocale('system', adapters.device.getLocale()).language);
				setStartup({ status: 'failed', cause: isDamageError(error) ? 'damaged' : 'openFailed', attemptCount });
			},
		);
	}, [adapters, attemptCount]);

	const restartApp = () => setAttemptCount(count => count + 1);
	return { startup, retry: () => void stopRunningApp(adapters).then(restartApp, restartApp) };
}
