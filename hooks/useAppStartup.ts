import { useEffect, useState } from 'react';

import { resolveDisplayLocale } from '@/lib/resolveDisplayLocale';
import { i18n } from '@/locales/i18n';
import type { AppContext } from '@/services/app/AppContext';
import { initializeApp } from '@/services/app/initializeApp';

import { useAdapters } from './useAdapters';

export type StartupState =
	| { status: 'loading' }
	| { status: 'ready'; context: AppContext }
	| { status: 'failed'; error: unknown; attemptCount: number };

/** Starts the app. After a failure, `retry` starts it again. */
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
				setStartup({ status: 'failed', error, attemptCount });
			},
		);
	}, [adapters, attemptCount]);

	return { startup, retry: () => setAttemptCount(count => count + 1) };
}
