import type { TFunction } from 'i18next';

import { useFormatter } from './useFormatter';

/** Returns i18next's `t` for the current language. */
export function useTranslator(): TFunction {
	return useFormatter().t;
}
