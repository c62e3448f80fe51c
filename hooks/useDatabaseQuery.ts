import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { recordError } from '@/services/app/errorLog';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';

/**
 * Runs `query` whenever it changes and after every write, while the screen is focused. It returns undefined until
 * the first result, and the previous result while a later one loads. `query` must be stable, as from `useCallback`.
 */
export function useDatabaseQuery<Result>(query: (context: AppContext) => Promise<Result>): Result | undefined {
	const context = useAppContext();
	const isFocused = useIsFocused();
	const focusedTables = useAppStore(state => (isFocused ? state.tables : null));
	const [result, setResult] = useState<Result>();

	useEffect(() => {
		if (focusedTables === null) return;
		let isCurrent = true;
		query(context).then(
			value => isCurrent && setResult(() => value),
			(error: unknown) => {
				recordError(context.adapters, 'useDatabaseQuery', error);
				if (isCurrent) showToast(context, { tone: 'error', message: i18n.t('errors.readFailed') });
			},
		);
		return () => {
			isCurrent = false;
		};
	}, [context, query, focusedTables]);

	return result;
}
