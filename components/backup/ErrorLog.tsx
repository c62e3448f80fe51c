import { useEffect, useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { DetailRow } from '@/components/ui/DetailRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/useAdapters';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import type { ErrorEntry } from '@/lib/errorEntries';
import { readErrorLog, shareErrorLog } from '@/services/app/errorLog';

import { ErrorNote } from './ErrorNote';

function useErrorLogSharing() {
	const adapters = useAdapters();
	const { hasFailed, runTask } = useExclusiveTask();
	return { hasFailed, shareLog: () => runTask(() => shareErrorLog(adapters)) };
}

/** For the error screens. It needs no running app. */
export function ShareErrorLogRow() {
	const t = useTranslator();
	const { hasFailed, shareLog } = useErrorLogSharing();
	return (
		<Row
			icon="bug"
			label={t('backup.errorLog.shareFromErrorScreen')}
			note={hasFailed && <ErrorNote>{t('backup.errorLog.shareFailed')}</ErrorNote>}
			onPress={shareLog}
		/>
	);
}

export function ErrorLogSheet({ onClose }: { onClose: () => void }) {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	const adapters = useAdapters();
	const { hasFailed, shareLog } = useErrorLogSharing();
	const [entries, setEntries] = useState<ErrorEntry[]>();
	useEffect(() => void readErrorLog(adapters).then(setEntries), [adapters]);

	if (!entries) return null;
	const buttons = [
		<ActionButton key="done" label={t('common.done')} variant="outline" color="textMuted" onPress={() => onClose()} />,
		entries.length > 0 && <ActionButton key="share" label={t('backup.errorLog.share')} onPress={shareLog} />,
	];
	return (
		<Sheet
			title={t('backup.errorLog.title')}
			message={t('backup.errorLog.message')}
			actions={buttons}
			onClose={onClose}
		>
			{hasFailed && <ErrorNote>{t('backup.errorLog.shareFailed')}</ErrorNote>}
			<Section>
				{entries.length === 0 && (
					<DetailRow
						leading={<Icon name="check" color="actionComplete" />}
						fill="surface"
						title={t('backup.errorLog.empty')}
					/>
				)}
				{entries.map(({ loggedAt, source, summary, count }, index) => (
					<DetailRow
						key={index}
						leading={<Icon name="triangle-exclamation" color="textMuted" />}
						fill="surface"
						title={count > 1 ? `${formatInstant(loggedAt)} · ${count}×` : formatInstant(loggedAt)}
						detail={`${source} · ${summary}`}
					/>
				))}
			</Section>
		</Sheet>
	);
}
