import { StyleSheet, View } from 'react-native';

import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useTranslator } from '@/hooks/useTranslator';
import { updateDraft } from '@/services/capture/drafts';
import { SPACING } from '@/styles/tokens';
import type { QuickAddResult } from '@/types/quickAdd';

import { useTokenChip } from './useTokenChip';

export function LineModeChoice({ isCardPerLine }: { isCardPerLine: boolean }) {
	const t = useTranslator();
	const context = useAppContext();
	return (
		<View style={styles.choice}>
			<SegmentedChoice
				label={t('capture.lineMode')}
				choices={[
					{ value: 'oneCard', label: t('capture.oneCard') },
					{ value: 'cardPerLine', label: t('capture.cardPerLine') },
				]}
				value={isCardPerLine ? 'cardPerLine' : 'oneCard'}
				fill="surface"
				selectedFill="actionSplit"
				onSelect={value => updateDraft(context, { isCardPerLine: value === 'cardPerLine' })}
			/>
		</View>
	);
}

/** The first cards of a list, each with what was recognised in its line. */
export function LinePreviewList({ previews, lineCount }: { previews: QuickAddResult[]; lineCount: number }) {
	const t = useTranslator();
	const getTokenChip = useTokenChip();
	return (
		<View style={styles.list}>
			{previews.map((result, index) => (
				<View key={index} style={styles.row}>
					<Text variant="rowTitle" numberOfLines={1} style={styles.title}>
						{result.title}
					</Text>
					<Text variant="caption" color="textMuted" numberOfLines={1} style={styles.fields}>
						{result.tokens.map(token => getTokenChip(token, result).label).join(' · ')}
					</Text>
				</View>
			))}
			{lineCount > previews.length && (
				<Text variant="caption" color="textMuted">
					{t('capture.moreLines', { count: lineCount - previews.length })}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	choice: { paddingVertical: SPACING.segmentGap },
	list: { gap: SPACING.segmentGap, padding: SPACING.segmentGap },
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.groupGap },
	title: { flex: 1 },
	fields: { maxWidth: '55%' },
});
