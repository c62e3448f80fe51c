import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Note } from '@/components/ui/Note';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { StatTile } from '@/components/ui/StatTile';
import { DELETED_CARD_RETENTION_DAYS } from '@/config/defaults';
import { useTranslator } from '@/hooks/useTranslator';
import type { CardImportPreview } from '@/services/import/previewImport';
import { SPACING } from '@/styles/tokens';

import { ImportPage } from './ImportPage';
import { SampleCards } from './SampleCards';
import { WarningList } from './WarningList';

interface CardsPreviewProps {
	preview: CardImportPreview;
	fileName: string;
	onConfirm: (preview: CardImportPreview) => void;
	onCancel: () => void;
}

function PreviewNotes({ preview: { rows, presentCount } }: { preview: CardImportPreview }) {
	const t = useTranslator();
	const doneCount = rows.cards.filter(card => card.status === 'done').length;
	const burnedCount = rows.cards.filter(card => card.status === 'burned').length;
	const hasSessions = rows.warnings.some(warning => warning.code === 'focusSessionsOmitted');
	if (presentCount + doneCount + burnedCount === 0 && !hasSessions) return null;
	return (
		<View style={styles.notes}>
			{presentCount > 0 && <Note icon="clone">{t('importing.preview.present', { count: presentCount })}</Note>}
			{doneCount > 0 && <Note icon="check">{t('importing.preview.done', { count: doneCount })}</Note>}
			{burnedCount > 0 && (
				<Note icon="fire">
					{t('importing.preview.burned', { count: burnedCount, dayCount: DELETED_CARD_RETENTION_DAYS })}
				</Note>
			)}
			{hasSessions && <Note icon="stopwatch">{t('importing.warnings.focusSessionsOmitted')}</Note>}
		</View>
	);
}

export function CardsPreview({ preview, fileName, onConfirm, onCancel }: CardsPreviewProps) {
	const t = useTranslator();
	const { rows, presentCount } = preview;
	if (rows.cards.length === 0) {
		return (
			<EmptyState
				title={t('importing.preview.nothingNewTitle')}
				message={
					presentCount > 0
						? t('importing.preview.allPresent', { count: presentCount })
						: t('importing.preview.noTasks', { fileName })
				}
				action={{ label: t('importing.otherSource'), onPress: onCancel }}
			/>
		);
	}

	// Omitted focus sessions need no decision per card, so one note covers them all.
	const warnings = rows.warnings.filter(warning => warning.code !== 'focusSessionsOmitted');
	return (
		<ImportPage
			headline={[
				{ text: t('common.cardCount', { count: rows.cards.length }), color: 'actionComplete' },
				{ text: t('importing.preview.ready') },
			]}
			message={t(`importing.preview.from.${rows.format}`, { fileName })}
			actions={[
				<ActionButton key="cancel" label={t('common.cancel')} variant="outline" color="textMuted" onPress={onCancel} />,
				<ActionButton
					key="confirm"
					label={t('importing.confirm')}
					color="actionComplete"
					onPress={() => onConfirm(preview)}
				/>,
			]}
		>
			<SegmentBar>
				<StatTile value={rows.steps.length} label={t('importing.preview.steps')} color="actionSplit" />
				<StatTile value={rows.rules.length} label={t('importing.preview.repeating')} color="actionSchedule" />
				<StatTile value={warnings.length} label={t('importing.preview.toCheck')} color="actionPrimary" />
			</SegmentBar>
			<PreviewNotes preview={preview} />
			{warnings.length > 0 && <WarningList warnings={warnings} />}
			<SampleCards rows={rows} />
		</ImportPage>
	);
}

const styles = StyleSheet.create({
	notes: { gap: SPACING.segmentGap, paddingHorizontal: SPACING.inset, paddingVertical: SPACING.segmentGap },
});
