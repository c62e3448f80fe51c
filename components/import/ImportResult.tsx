import { useRouter } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { SegmentBar } from '@/components/ui/SegmentBar';
import type { ImportOutcome } from '@/hooks/useImportFlow';
import { useTranslator } from '@/hooks/useTranslator';

interface ImportResultProps {
	outcome: ImportOutcome;
	cardCount: number;
	onImportMore: () => void;
}

export function ImportResult({ outcome, cardCount, onImportMore }: ImportResultProps) {
	const t = useTranslator();
	const router = useRouter();
	return (
		<>
			<EmptyState
				color="actionComplete"
				title={t(`importing.result.${outcome}`, { count: cardCount })}
				message={t(outcome === 'restored' ? 'importing.result.restoredBody' : 'importing.result.body')}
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
