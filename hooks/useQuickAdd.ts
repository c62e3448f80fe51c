import { useEffect, useMemo, useState } from 'react';

import { QUICK_ADD_DRAFT_FLAG } from '@/config/capture';
import { listKnownLabels } from '@/lib/labels/cardLabels';
import { listAcceptedOffers, listLines, readDraft, readLine } from '@/lib/quickAdd/draft';
import { parseQuickAddText, WARM_UP_TEXTS } from '@/lib/quickAdd/parseQuickAddText';
import { isDayFirstLocale } from '@/lib/resolveDisplayLocale';
import { addDraftCards } from '@/services/capture/addDraftCards';
import { parseDrafts, updateDraft } from '@/services/capture/drafts';
import { selectSettings } from '@/store/selectors';
import type { QuickAddOptions, QuickAddToken } from '@/types/quickAdd';

import { useAppContext } from './useAppContext';
import { useAppStore } from './useAppStore';
import { useDeferredTables } from './useDeferredTables';
import { useFormatter } from './useFormatter';
import { useNow } from './useNow';

export type DefaultPlan = Pick<QuickAddOptions, 'defaultDate' | 'defaultTime'>;
export type QuickAdd = ReturnType<typeof useQuickAdd>;

/** Compiles the parser's patterns while the sheet and keyboard open. Input is handled between the timers. */
function useParserWarmUp(): void {
	const { clock } = useAppContext().adapters;
	useEffect(() => {
		let timer: ReturnType<typeof setTimeout>;
		function scheduleParse([text, ...remainingTexts]: string[]) {
			if (text === undefined) return;
			timer = setTimeout(() => {
				parseQuickAddText(text, clock.getNow());
				scheduleParse(remainingTexts);
			});
		}
		scheduleParse(WARM_UP_TEXTS);
		return () => clearTimeout(timer);
	}, [clock]);
}

/** Returns the current draft, what it reads as, and the actions of the quick add sheet. */
export function useQuickAdd(initialPlan: DefaultPlan) {
	const context = useAppContext();
	const { locale } = useFormatter();
	const storedDrafts = useAppStore(state => state.flags[QUICK_ADD_DRAFT_FLAG]);
	const dayStartTime = useAppStore(state => selectSettings(state).dayStartTime);
	const knownLabels = useDeferredTables(listKnownLabels);
	const now = useNow();
	const [defaultPlan, setDefaultPlan] = useState(initialPlan);
	useParserWarmUp();

	const { current: draft, earlier: earlierDrafts } = useMemo(() => parseDrafts(storedDrafts), [storedDrafts]);
	const lines = useMemo(() => listLines(draft.text), [draft.text]);
	const options = { ...defaultPlan, isDayFirst: isDayFirstLocale(locale), dayStartTime, knownLabels };
	const result = readDraft(draft, now, options);
	const isCardPerLine = draft.isCardPerLine && lines.length > 1;
	const acceptedOffers = isCardPerLine ? [] : listAcceptedOffers(draft, result);

	function removeToken({ kind, name, phrases }: QuickAddToken) {
		if (phrases.length > 0) {
			updateDraft(context, { ignoredPhrases: [...draft.ignoredPhrases, ...phrases] });
		} else if (kind === 'person') {
			updateDraft(context, { confirmedPeople: draft.confirmedPeople.filter(person => person !== name) });
		} else {
			setDefaultPlan(
				kind === 'time' ? { defaultDate: defaultPlan.defaultDate } : { defaultTime: defaultPlan.defaultTime },
			);
		}
	}

	function swapDayHalf({ phrases }: QuickAddToken) {
		const otherPhrases = draft.swappedPhrases.filter(phrase => !phrases.includes(phrase));
		const wasSwapped = otherPhrases.length < draft.swappedPhrases.length;
		updateDraft(context, { swappedPhrases: wasSwapped ? otherPhrases : [...otherPhrases, ...phrases] });
	}

	function chooseName(token: QuickAddToken, name: string) {
		updateDraft(context, { chosenNames: [...draft.chosenNames.filter(other => other !== token.name), name] });
	}

	return {
		draft,
		earlierDrafts,
		knownLabels,
		result,
		lines,
		isCardPerLine,
		acceptedOffers,
		cardCount: isCardPerLine ? lines.length : acceptedOffers.length || 1,
		readLine: (line: string) => readLine(line, draft, now, options),
		removeToken,
		swapDayHalf,
		chooseName,
		addCards: (addsToHand: boolean) => addDraftCards(context, options, { addsToHand }),
	};
}
