import type { ParseKeys } from 'i18next';

import { i18n } from '@/locales/i18n';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';

/** Wraps `reconcile` to show one toast per run of failures; a toast per retry would replace every undo toast. */
export function reportFirstFailure(context: AppContext, reconcile: () => Promise<void>, messageKey: ParseKeys) {
	let isFailing = false;
	return async () => {
		try {
			await reconcile();
			isFailing = false;
		} catch {
			if (!isFailing) showToast(context, { tone: 'error', message: i18n.t(messageKey) });
			isFailing = true;
		}
	};
}
