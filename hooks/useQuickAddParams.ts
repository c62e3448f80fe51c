import { useRoute } from 'expo-router';
import { useLayoutEffect } from 'react';

import { isValidLocalDate } from '@/lib/dates/localDate';
import { isValidLocalTime } from '@/lib/dates/localTime';
import { createDraft } from '@/lib/quickAdd/editDraft';
import { openDraft } from '@/services/capture/drafts';

import { useAppContext } from './useAppContext';
import type { DefaultPlan } from './useQuickAdd';

/** Copies the route's `text` into the draft once for each `delivery`, and returns its valid `date` and `time`. */
export function useQuickAddParams(): DefaultPlan {
	const context = useAppContext();
	// useLocalSearchParams decodes values a second time, which would turn the %20 of a shared URL into a space.
	const params: Record<string, unknown> = { ...useRoute().params };
	const { text, source, delivery, date, time } = params;

	useLayoutEffect(() => {
		if (typeof text !== 'string' || text === '') return;
		openDraft(context, createDraft(text, source === 'share' ? 'share' : 'shortcut'));
	}, [context, text, source, delivery]);

	if (typeof date !== 'string' || !isValidLocalDate(date)) return {};
	return { defaultDate: date, defaultTime: typeof time === 'string' && isValidLocalTime(time) ? time : undefined };
}
