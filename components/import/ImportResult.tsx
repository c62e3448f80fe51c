import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentBar } from '@/components/ui/SegmentBar';
import type { ImportOutcome } from '@/hooks/useImportFlow';
import { useTranslator } from '@/hooks/useTranslator';
import { getTotalCount } from '@/lib/import/countCards';

interface ImportResultProps {
	outcome: ImportOutcome;
	onImportMore: () => void;
}

/** Says where the cards are. After a merge the phone may hold newer versions, so it only says what the backup held. */
function describeCounts({ name, counts }: ImportOutcome, t: TFunction): string {
	if (name === 'merged') return t('importing.result.mergedBody', { ...counts });
	const countsByScreen = { ...counts, open: counts.open - counts.snoozed };
	return (['open', 'snoozed', 'done', 'burned'] as const)
		.filter(key => countsByScreen[key] > 0)
		.map(key => t(`importing.result.${key}`, { count: countsByScreen[key] }))
		.join('\n');
}

export function ImportResult({ outcome, onImportMore }: ImportResultProps) {
	const t = useTranslator();
	const router = useRouter();
	const cardCount = outcome.name === 'merged' ? outcome.changedCount : getTotalCount(outcome.counts);
	return (
		<>
			<EmptyState
				illustration="imported"
				title={t(`importing.result.${outcome.name}`, { count: cardCount })}
				message={describeCounts(outcome, t)}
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
