import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Headline } from '@/components/ui/Headline';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { TRIAGE_BATCH_SIZE } from '@/config/triage';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { TriageAction, TriageSource } from '@/types/triage';

import { TRIAGE_STYLES } from './triageStyles';

interface TriageSummaryProps {
	source: TriageSource;
	chosenActions: TriageAction[];
	/** The cards of `source` that remain. */
	remainingCount: number;
	onContinue: () => void;
}

export function TriageSummary({ source, chosenActions, remainingCount, onContinue }: TriageSummaryProps) {
	const t = useTranslator();
	const goBack = useGoBack();
	const hasMore = remainingCount > 0;
	const continueLabel =
		remainingCount >= TRIAGE_BATCH_SIZE
			? t('triage.summary.tenMore')
			: t('triage.summary.more', { count: remainingCount });

	const renderTile = (action: TriageAction) => (
		<StatTile
			value={chosenActions.filter(chosenAction => chosenAction === action).length}
			label={t(`triage.summary.tiles.${action}`)}
			color={TRIAGE_STYLES[action].color}
		/>
	);

	return (
		<>
			<View style={styles.intro}>
				<Illustration name="handDone" />
				<Headline
					lines={[{ text: t('triage.summary.title', { count: chosenActions.length }), color: 'actionComplete' }]}
				/>
				<Text color="textMuted">
					{hasMore ? t('triage.summary.remaining', { count: remainingCount }) : t(`triage.${source}.allClear`)}
				</Text>
			</View>
			<View style={styles.tiles}>
				<SegmentBar>
					{renderTile('doNow')}
					{renderTile('schedule')}
					{renderTile('delegate')}
				</SegmentBar>
				<SegmentBar>
					{renderTile('keep')}
					{renderTile('complete')}
					{renderTile('burn')}
				</SegmentBar>
			</View>
			<SegmentBar roundEdge="bottom">
				<ActionButton
					label={t('triage.summary.finish')}
					variant={hasMore ? 'outline' : 'fill'}
					color={hasMore ? 'textMuted' : 'actionComplete'}
					onPress={() => goBack()}
				/>
				{hasMore && <ActionButton label={continueLabel} onPress={onContinue} />}
			</SegmentBar>
		</>
	);
}

const styles = StyleSheet.create({
	intro: { flex: 1, justifyContent: 'flex-end', gap: SPACING.groupGap, padding: SPACING.groupGap },
	tiles: { gap: SPACING.segmentGap },
});
