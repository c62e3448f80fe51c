import { createContext, use } from 'react';

import type { Formatter } from '@/lib/format/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns the formatter for the current locale and date. */
export function useFormatter(): Formatter {
	const formatter = use(FormatterContext);
	if (formatter === null) throw new Error('useFormatter requires a FormatterContext provider.');
	return formatter;
}
