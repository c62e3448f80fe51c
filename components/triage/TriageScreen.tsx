import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { STALE_DAY_COUNT, TRIAGE_WEEKDAY } from '@/config/triage';
import { useAppStore } from '@/hooks/useAppStore';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { getIsoWeekday } from '@/lib/dates/localDate';

import { TriageBoard } from './TriageBoard';
import { TriageProgress } from './TriageProgress';
import { TriageSummary } from './TriageSummary';
import { useTriageBatch } from './useTriageBatch';

export function TriageScreen() {
	const t = useTranslator();
	const goBack = useGoBack();
	const isTriageDay = useAppStore(state => getIsoWeekday(state.planningDate) === TRIAGE_WEEKDAY);
	const { batchSize, pendingCards, staleCount, chosenActions, recordAction, startNextBatch } = useTriageBatch();
	const [topCard] = pendingCards;

	return (
		<Screen>
			<BackHeader
				title={t(isTriageDay ? 'triage.sundayTitle' : 'triage.title')}
				detail={topCard && t('triage.progress', { position: batchSize - pendingCards.length + 1, total: batchSize })}
				backIcon="xmark"
				backLabel={t('common.close')}
			/>
			{topCard && <TriageProgress batchSize={batchSize} chosenActions={chosenActions} />}
			{topCard && <TriageBoard topCard={topCard} cards={pendingCards} onChoose={recordAction} />}
			{!topCard && batchSize > 0 && (
				<TriageSummary chosenActions={chosenActions} staleCount={staleCount} onContinue={startNextBatch} />
			)}
			{batchSize === 0 && (
				<EmptyState
					title={t('triage.empty.title')}
					message={t('triage.empty.message', { dayCount: STALE_DAY_COUNT })}
					color="actionSnooze"
					action={{ label: t('deck.backToDeck'), onPress: () => goBack() }}
				/>
			)}
		</Screen>
	);
}
