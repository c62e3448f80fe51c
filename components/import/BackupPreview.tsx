import { useState } from 'react';

import { ActionButton } from '@/components/ui/ActionButton';
import { CheckMark } from '@/components/ui/Checkbox';
import { DetailRow } from '@/components/ui/DetailRow';
import { ConfirmDialog } from '@/components/ui/Dialog';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslator } from '@/hooks/useTranslator';
import { getTotalCount } from '@/lib/import/countCards';
import type { BackupImportPreview } from '@/services/import/previewImport';

import { ImportPage } from './ImportPage';
import { PreviewCounts } from './PreviewCounts';
import { SampleCards } from './SampleCards';

const IMPORT_MODES = ['merge', 'replace'] as const;

interface BackupPreviewProps {
	preview: BackupImportPreview;
	fileName: string;
	onMerge: (preview: BackupImportPreview) => void;
	onReplace: (preview: BackupImportPreview) => void;
	onCancel: () => void;
}

export function BackupPreview({ preview, fileName, onMerge, onReplace, onCancel }: BackupPreviewProps) {
	const t = useTranslator();
	const { formatInstant } = useFormatter();
	const { backup, counts, mergeCounts } = preview;
	const hasLocalCards = mergeCounts.localCardCount > 0;
	// With no cards to lose, replacing is the better default, because it also restores the settings.
	const [selectedMode, setSelectedMode] = useState<(typeof IMPORT_MODES)[number]>(hasLocalCards ? 'merge' : 'replace');
	const [isConfirming, setIsConfirming] = useState(false);
	const isDestructive = selectedMode === 'replace' && hasLocalCards;
	const hints = {
		merge: t('importing.backup.mergeHint', { ...mergeCounts }),
		replace: t('importing.backup.replaceHint', { count: mergeCounts.localCardCount }),
	};

	function startImport() {
		if (isDestructive) setIsConfirming(true);
		else if (selectedMode === 'replace') onReplace(preview);
		else onMerge(preview);
	}

	return (
		<ImportPage
			headline={[
				{ text: t('common.cardCount', { count: getTotalCount(counts) }), color: 'actionComplete' },
				{ text: t('importing.backup.headlineEnd') },
			]}
			message={t('importing.backup.from', { fileName, date: formatInstant(backup.exportedAt) })}
			actions={[
				<ActionButton key="cancel" label={t('common.cancel')} variant="outline" color="textMuted" onPress={onCancel} />,
				<ActionButton
					key="confirm"
					label={t('importing.confirm')}
					color={isDestructive ? 'actionDelete' : 'actionComplete'}
					onPress={startImport}
				/>,
			]}
		>
			<PreviewCounts rows={backup} counts={counts} />
			<Section title={t('importing.backup.modeTitle')}>
				{IMPORT_MODES.map(mode => (
					<DetailRow
						key={mode}
						role="radio"
						aria-checked={mode === selectedMode}
						leading={<CheckMark isChecked={mode === selectedMode} />}
						title={t(`importing.backup.${mode}`)}
						detail={hints[mode]}
						onPress={() => setSelectedMode(mode)}
					/>
				))}
			</Section>
			{backup.cards.length > 0 && <SampleCards rows={backup} />}
			{isConfirming && (
				<ConfirmDialog
					title={t('importing.backup.confirmTitle')}
					message={t('importing.backup.confirmBody')}
					confirmLabel={t('importing.backup.replace')}
					color="actionDelete"
					onConfirm={() => onReplace(preview)}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</ImportPage>
	);
}
