import { useState } from 'react';

import { ShareErrorLogRow } from '@/components/backup/ErrorLog';
import { RecoverySheet } from '@/components/backup/RecoverySheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { Screen } from '@/components/ui/Screen';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTranslator } from '@/hooks/useTranslator';

const ILLUSTRATIONS = { openFailed: 'databaseError', damaged: 'recovery', reloadFailed: 'readError' } as const;
const SECONDARY_BUTTON = { variant: 'outline', color: 'textMuted' } as const;

interface DatabaseErrorScreenProps {
	cause: keyof typeof ILLUSTRATIONS;
	hasRetried: boolean;
	onRetry: () => void;
}

export function DatabaseErrorScreen({ cause, hasRetried, onRetry }: DatabaseErrorScreenProps) {
	const t = useTranslator();
	const [isRecoveryOpen, setIsRecoveryOpen] = useState(false);
	const retryButton = { label: t('common.retry'), onPress: onRetry };
	const restoreButton = { label: t('backup.snapshots.restore'), onPress: () => setIsRecoveryOpen(true) };
	const isDamaged = cause === 'damaged';

	function finishRecovery() {
		setIsRecoveryOpen(false);
		onRetry();
	}

	return (
		<OverlayHost>
			<Screen>
				<EmptyState
					title={t(`backup.recovery.causes.${cause}.title`)}
					message={t(`backup.recovery.causes.${cause}.message`)}
					illustration={ILLUSTRATIONS[cause]}
				>
					{hasRetried && (
						<Note icon="triangle-exclamation" color="actionDelete">
							{t('backup.recovery.retryFailed')}
						</Note>
					)}
				</EmptyState>
				<ShareErrorLogRow />
				<SegmentBar roundEdge="bottom">
					<ActionButton {...(isDamaged ? retryButton : restoreButton)} {...SECONDARY_BUTTON} />
					<ActionButton {...(isDamaged ? restoreButton : retryButton)} />
				</SegmentBar>
				{isRecoveryOpen && <RecoverySheet onRecovered={finishRecovery} onClose={() => setIsRecoveryOpen(false)} />}
			</Screen>
		</OverlayHost>
	);
}
