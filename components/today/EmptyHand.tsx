import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IllustrationName } from '@/components/ui/illustrations/Illustration';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { PREVIOUS_ACTIVE_DATE_FLAG } from '@/config/today';
import { useAppStore } from '@/hooks/useAppStore';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { listAutomaticCandidates } from '@/lib/deal/candidates';
import { summarizeHand } from '@/lib/deal/hand';
import { listStoredOpenCards } from '@/lib/deck/listOpenCards';
import type { AppContext } from '@/services/app/AppContext';
import { readDoneCount } from '@/services/hand/readDoneCount';
import type { AppState } from '@/store/appStore';

import type { TodaySheet } from './TodaySheets';
import { UndealtGroupCounts, useUndealtGroups } from './UndealtGroups';
import { useDealAction } from './useDealAction';

/** Counts every card done today, as Review does. Until the database answers, it counts those in the hand. */
function useDoneCount(): number {
	const { today } = useFormatter();
	const handCount = useTables(summarizeHand).doneCards.length;
	const count = useDatabaseQuery(useCallback((context: AppContext) => readDoneCount(context, today), [today]));
	return count ?? handCount;
}

function selectIsBeforeFirstHand({ tables, planningDate, flags }: AppState): boolean {
	if (flags[PREVIOUS_ACTIVE_DATE_FLAG] !== undefined || tables.hands.has(planningDate)) return false;
	return listStoredOpenCards(tables, planningDate).every(card => card.lastDealtDate === null);
}

export function EmptyHand({ onOpenSheet }: { onOpenSheet: (sheet: TodaySheet) => void }) {
	const t = useTranslator();
	const router = useRouter();
	const { availability, reason, isFirstDeal, dealButton, filterButton } = useDealAction();
	const doneCount = useDoneCount();
	const waitingCount = useTables(listAutomaticCandidates).length;
	const groups = useUndealtGroups();
	const hasUndealtCards = Object.values(groups).some(cards => cards.length > 0);
	const isFirstNight = useAppStore(selectIsBeforeFirstHand) && availability === 'closed';
	const isAddOffered = availability === 'deckEmpty' || isFirstNight;

	function describeNextStep(): string {
		if (isFirstNight) return t('today.empty.firstNight');
		if (reason !== null) return reason;
		const isDayDone = doneCount > 0 && !isFirstDeal && !hasUndealtCards;
		return isDayDone ? t('today.empty.dayIsDone') : t('today.empty.waiting', { count: waitingCount });
	}

	function selectIllustration(): IllustrationName {
		if (availability === 'closed') return 'closed';
		if (isFirstDeal) return 'undealt';
		return doneCount > 0 ? 'handDone' : 'handEmpty';
	}

	const nextStep = describeNextStep();
	return (
		<>
			<EmptyState
				title={t(isFirstDeal ? 'today.empty.readyTitle' : 'today.empty.title')}
				message={doneCount > 0 ? t('today.empty.doneCount', { count: doneCount, nextStep }) : nextStep}
				illustration={selectIllustration()}
			>
				{hasUndealtCards && !isFirstDeal && (
					<UndealtGroupCounts groups={groups} onPress={() => onOpenSheet({ name: 'undealt' })} />
				)}
			</EmptyState>
			<SegmentBar roundEdge="bottom">
				{filterButton && !isFirstDeal && (
					<ActionButton {...filterButton} onPress={() => onOpenSheet({ name: 'dealFilter' })} />
				)}
				<ActionButton {...dealButton} />
				{isAddOffered && <ActionButton label={t('common.addCard')} onPress={() => router.navigate('/add')} />}
			</SegmentBar>
		</>
	);
}
