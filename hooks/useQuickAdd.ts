import { useMemo, useState } from 'react';

import { QUICK_ADD_DRAFT_FLAG } from '@/config/capture';
import { isMonthFirst } from '@/lib/format/dateText';
import { listLines, readDraft, readLine } from '@/lib/quickAdd/readDraft';
import { addDraftCards } from '@/services/capture/addDraftCards';
import { parseDrafts, updateDraft } from '@/services/capture/drafts';
import type { QuickAddOptions, QuickAddToken } from '@/types/quickAdd';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useFormatter } from './useFormatter';

export type DefaultPlan = Pick<QuickAddOptions, 'defaultDate' | 'defaultTime'>;

const PREVIEW_LINE_COUNT = 3;

/** Returns the current draft, what it reads as, and the actions of the quick add sheet. */
export function useQuickAdd(initialPlan: DefaultPlan) {
	const context = useAppContext();
	const { locale } = useFormatter();
	const storedDrafts = useAppStore(state => state.flags[QUICK_ADD_DRAFT_FLAG]);
	// "In 30 min" moves with the clock.
	useAppStore(state => state.time);
	const [defaultPlan, setDefaultPlan] = useState(initialPlan);

	const { current: draft, earlier: earlierDrafts } = useMemo(() => parseDrafts(storedDrafts), [storedDrafts]);
	const lines = useMemo(() => listLines(draft.text), [draft.text]);
	const options = { ...defaultPlan, isDayFirst: !isMonthFirst(locale) };
	const now = context.adapters.clock.getNow();
	const isCardPerLine = draft.isCardPerLine && lines.length > 1;

	function removeToken({ kind, name, phrases }: QuickAddToken) {
		if (phrases.length > 0) {
			updateDraft(context, { ignoredPhrases: [...draft.ignoredPhrases, ...phrases] });
		} else if (kind === 'person') {
			updateDraft(context, { confirmedPeople: draft.confirmedPeople.filter(person => person !== name) });
		} else {
			setDefaultPlan(kind === 'time' ? { defaultDate: defaultPlan.defaultDate } : {});
		}
	}

	return {
		draft,
		earlierDrafts,
		result: readDraft(draft, now, options),
		lineCount: lines.length,
		isCardPerLine,
		linePreviews: isCardPerLine ? lines.slice(0, PREVIEW_LINE_COUNT).map(line => readLine(line, now, options)) : [],
		removeToken,
		addCards: () => addDraftCards(context, options),
	};
}
