import { useState } from 'react';

import { RecoverySheet } from '@/components/backup/RecoverySheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { Screen } from '@/components/ui/Screen';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTranslator } from '@/hooks/useTranslator';

interface DatabaseErrorScreenProps {
	hasRetried: boolean;
	onRetry: () => void;
}

export function DatabaseErrorScreen({ hasRetried, onRetry }: DatabaseErrorScreenProps) {
	const t = useTranslator();
	const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);

	function finishRecovery() {
		setIsRecoveryOpen(false);
		onRetry();
	}

	return (
		<Screen>
			<EmptyState
				title={t('shell.databaseError.title')}
				message={t('shell.databaseError.message')}
				color="actionDelete"
			>
				{hasRetried && (
					<Note icon="triangle-exclamation" color="actionDelete">
						{t('shell.databaseError.retryFailed')}
					</Note>
				)}
			</EmptyState>
			<SegmentBar roundEdge="bottom">
				<ActionButton
					label={t('backup.snapshots.restore')}
					variant="outline"
					color="textMuted"
					onPress={() => setIsRecoveryOpen(true)}
				/>
				<ActionButton label={t('common.retry')} onPress={onRetry} />
			</SegmentBar>
			{isRecoveryOpen && <RecoverySheet onRecovered={finishRecovery} onClose={() => setIsRecoveryOpen(false)} />}
		</Screen>
	);
}
