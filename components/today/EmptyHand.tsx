import { useRouter } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTables } from '@/hooks/useTables';
import { useTranslator } from '@/hooks/useTranslator';
import { listDealCandidates, listUndealtTodayCards } from '@/lib/deal/candidates';
import { summarizeHand } from '@/lib/deal/hand';

import { useDealAction } from './useDealAction';

export function EmptyHand() {
	const t = useTranslator();
	const router = useRouter();
	const { availability, reason, button } = useDealAction();
	const doneCount = useTables(summarizeHand).doneCards.length;
	const waitingCount = useTables(listDealCandidates).length;
	const undealtCount = useTables(listUndealtTodayCards).length;
	const isDeckEmpty = availability === 'deckEmpty';

	function describeNextStep(): string {
		if (doneCount === 0) return t('today.empty.waiting', { count: waitingCount });
		return undealtCount > 0 ? t('today.empty.undealt', { count: undealtCount }) : t('today.empty.dayIsDone');
	}

	const nextStep = reason ?? describeNextStep();
	const message = doneCount > 0 ? t('today.empty.doneCount', { count: doneCount, nextStep }) : nextStep;

	return (
		<>
			<EmptyState
				title={t('today.empty.title')}
				message={message}
				color={doneCount > 0 ? 'actionComplete' : undefined}
			/>
			<SegmentBar roundEdge="bottom">
				<ActionButton {...button} icon={isDeckEmpty ? undefined : button.icon} />
				{isDeckEmpty && <ActionButton label={t('common.addCard')} onPress={() => router.navigate('/add')} />}
			</SegmentBar>
		</>
	);
}
