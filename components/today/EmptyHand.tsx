import { useRouter } from 'expo-router';
import { useCallback } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IllustrationName } from '@/components/ui/illustrations/Illustration';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { PREVIOUS_ACTIVE_DATE_FLAG } from '@/config/today';
import { useAppStore } from '@/hooks/useAppStore';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useTranslator } from '@/hooks/useTranslator';
import { listAutomaticCandidates } from '@/lib/deal/candidates';
import { summarizeHand } from '@/lib/deal/hand';
import { groupUndealtCards, listUndealtTodayCards } from '@/lib/deal/undealtCards';
import { listStoredOpenCards } from '@/lib/deck/listOpenCards';
import type { AppContext } from '@/services/app/AppContext';
import { readDoneCount } from '@/services/review/readReview';
import type { LocalDate } from '@/types/dates';
import type { Tables } from '@/types/tables';

import type { TodaySectionProps } from './TodaySheets';
import { UndealtGroupCounts } from './UndealtGroupCounts';
import { useDealAction } from './useDealAction';

/** Counts every card done on `today`, as Review does. Until the database answers, it counts those in the hand. */
function useDoneCount(tables: Tables, today: LocalDate): number {
	const count = useDatabaseQuery(useCallback((context: AppContext) => readDoneCount(context, today), [today]));
	return count ?? summarizeHand(tables, today).doneCards.length;
}

function hasNoDealHistory(tables: Tables, today: LocalDate): boolean {
	return !tables.hands.has(today) && listStoredOpenCards(tables, today).every(card => card.lastDealtDate === null);
}

export function EmptyHand({ tables, now, onOpenSheet }: TodaySectionProps) {
	const t = useTranslator();
	const router = useRouter();
	const today = now.planningDate;
	const { availability, reason, isFirstDeal, dealButton, filterButton } = useDealAction(tables, now);
	const doneCount = useDoneCount(tables, today);
	const isFirstDate = useAppStore(state => state.flags[PREVIOUS_ACTIVE_DATE_FLAG] === undefined);
	const waitingCount = listAutomaticCandidates(tables, today).length;
	const hasUndealtCards = listUndealtTodayCards(tables, today).length > 0;
	const isFirstNight = isFirstDate && availability === 'closed' && hasNoDealHistory(tables, today);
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
				{hasUndealtCards && (
					<UndealtGroupCounts
						groups={groupUndealtCards(tables, now)}
						onPress={() => onOpenSheet({ name: 'undealt' })}
					/>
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
