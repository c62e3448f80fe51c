import { useMemo, useState } from 'react';

import type { AppContext } from '@/services/app/AppContext';
import { recordError } from '@/services/app/errorLog';

import { useDatabaseQuery } from './useDatabaseQuery';

interface ReviewQuery<Value> {
	/** Null until the first result and after a failure. */
	value: Value | null;
	hasFailed: boolean;
	reload: () => void;
}

/** `useDatabaseQuery` for a screen that has nothing else to show, and so offers a retry. `read` must be stable. */
export function useReviewQuery<Value>(read: (context: AppContext) => Promise<Value>): ReviewQuery<Value> {
	const [attempt, setAttempt] = useState(0);
	const query = useMemo(
		() => async (context: AppContext) => {
			try {
				return { attempt, value: await read(context) };
			} catch (error) {
				recordError(context.adapters, 'readReview', error);
				return { attempt, value: null };
			}
		},
		[read, attempt],
	);
	const result = useDatabaseQuery(query);
	return {
		value: result?.value ?? null,
		hasFailed: result?.value === null && result.attempt === attempt,
		reload: () => setAttempt(attempt + 1),
	};
}
