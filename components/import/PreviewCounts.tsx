import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { StatTile } from '@/components/ui/StatTile';
import { DELETED_CARD_RETENTION_DAYS } from '@/config/defaults';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { CardCounts, ParsedImport } from '@/types/import';

/** The cards of an import by status, and what comes with them. */
export function PreviewCounts({ rows, counts }: { rows: ParsedImport; counts: CardCounts }) {
	const t = useTranslator();
	const contents = [
		rows.rules.length > 0 && t('importing.counts.repeating', { count: rows.rules.length }),
		counts.snoozed > 0 && t('importing.counts.snoozed', { count: counts.snoozed }),
		rows.steps.length > 0 && t('importing.counts.steps', { count: rows.steps.length }),
		rows.focusSessions.length > 0 && t('importing.counts.sessions', { count: rows.focusSessions.length }),
	].filter(Boolean);
	const notes = [
		contents.length > 0 && (
			<Note key="contents" icon="layer-group">
				{contents.join(' · ')}
			</Note>
		),
		counts.burned > 0 && rows.format !== 'backup' && (
			<Note key="burned" icon="fire">
				{t('importing.preview.burned', { count: counts.burned, dayCount: DELETED_CARD_RETENTION_DAYS })}
			</Note>
		),
		rows.warnings.some(warning => warning.code === 'focusSessionsOmitted') && (
			<Note key="sessions" icon="stopwatch">
				{t('importing.warnings.focusSessionsOmitted')}
			</Note>
		),
	].filter(Boolean);
	return (
		<>
			<SegmentBar>
				<StatTile value={counts.open} label={t('importing.counts.open')} color="actionPrimary" />
				<StatTile value={counts.done} label={t('importing.counts.done')} color="actionComplete" />
				<StatTile value={counts.burned} label={t('importing.counts.burned')} color="actionDelete" />
			</SegmentBar>
			{notes.length > 0 && <View style={styles.notes}>{notes}</View>}
		</>
	);
}

const styles = StyleSheet.create({
	notes: { gap: SPACING.segmentGap, paddingHorizontal: SPACING.inset, paddingVertical: SPACING.segmentGap },
});
