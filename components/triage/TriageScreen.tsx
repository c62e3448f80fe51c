import { useLocalSearchParams } from 'expo-router';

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

/** Sorts the stale cards or, with the parameter `source=missedPlans`, the missed plans. */
export function TriageScreen() {
	const t = useTranslator();
	const goBack = useGoBack();
	const source = useLocalSearchParams().source === 'missedPlans' ? 'missedPlans' : 'stale';
	const isTriageDay = useAppStore(state => getIsoWeekday(state.planningDate) === TRIAGE_WEEKDAY);
	const { batchSize, pendingCards, remainingCount, chosenActions, recordChoice, startNextBatch } =
		useTriageBatch(source);
	const [topCard] = pendingCards;

	return (
		<Screen>
			<BackHeader
				title={t(isTriageDay && source === 'stale' ? 'triage.sundayTitle' : 'triage.title')}
				detail={topCard && t('triage.progress', { position: batchSize - pendingCards.length + 1, total: batchSize })}
				backIcon="xmark"
				backLabel={t('common.close')}
			/>
			{topCard && <TriageProgress batchSize={batchSize} chosenActions={chosenActions} />}
			{topCard && <TriageBoard source={source} topCard={topCard} cards={pendingCards} onChoose={recordChoice} />}
			{!topCard && batchSize > 0 && (
				<TriageSummary
					source={source}
					chosenActions={chosenActions}
					remainingCount={remainingCount}
					onContinue={startNextBatch}
				/>
			)}
			{batchSize === 0 && (
				<EmptyState
					title={t(`triage.${source}.emptyTitle`)}
					message={t(`triage.${source}.emptyMessage`, { dayCount: STALE_DAY_COUNT })}
					illustration="triage"
					action={{ label: t(source === 'stale' ? 'deck.backToDeck' : 'common.back'), onPress: () => goBack() }}
				/>
			)}
		</Screen>
	);
}
