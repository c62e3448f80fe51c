import { useRouter } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentBar } from '@/components/ui/SegmentBar';
import type { ImportOutcome } from '@/hooks/useImportFlow';
import { useTranslator } from '@/hooks/useTranslator';
import { getTotalCount } from '@/lib/import/countCards';
import { CARD_STATUSES } from '@/types/card';

interface ImportResultProps {
	outcome: ImportOutcome;
	onImportMore: () => void;
}

export function ImportResult({ outcome, onImportMore }: ImportResultProps) {
	const t = useTranslator();
	const router = useRouter();
	const counts = outcome.name === 'merged' ? null : outcome.counts;
	const cardCount = outcome.name === 'merged' ? outcome.cardCount : getTotalCount(outcome.counts);
	const statusTexts = CARD_STATUSES.flatMap(status =>
		counts?.[status] ? t(`importing.result.${status}`, { count: counts[status] }) : [],
	);
	return (
		<>
			<EmptyState
				illustration="imported"
				title={t(`importing.result.${outcome.name}`, { count: cardCount })}
				message={statusTexts.join('\n') || t('importing.result.body')}
			/>
			<SegmentBar roundEdge="bottom">
				<ActionButton
					label={t('importing.result.importMore')}
					variant="outline"
					color="textMuted"
					onPress={onImportMore}
				/>
				<ActionButton
					label={t('importing.result.openDeck')}
					color="actionComplete"
					onPress={() => router.dismissTo('/deck')}
				/>
			</SegmentBar>
		</>
	);
}
