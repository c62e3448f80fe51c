import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CardFan } from '@/components/ui/CardFan';
import { Headline } from '@/components/ui/Headline';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { TRIAGE_BATCH_SIZE } from '@/config/triage';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { TriageAction } from '@/types/triage';

import { TRIAGE_STYLES } from './triageStyles';

interface TriageSummaryProps {
	chosenActions: TriageAction[];
	/** The stale cards that remain. */
	staleCount: number;
	onContinue: () => void;
}

export function TriageSummary({ chosenActions, staleCount, onContinue }: TriageSummaryProps) {
	const t = useTranslator();
	const goBack = useGoBack();
	const hasMore = staleCount > 0;
	const continueLabel =
		staleCount >= TRIAGE_BATCH_SIZE ? t('triage.summary.tenMore') : t('triage.summary.more', { count: staleCount });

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
				<CardFan color="actionComplete" />
				<Headline
					lines={[{ text: t('triage.summary.title', { count: chosenActions.length }), color: 'actionComplete' }]}
				/>
				<Text color="textMuted">
					{hasMore ? t('triage.summary.remaining', { count: staleCount }) : t('triage.summary.allClear')}
				</Text>
			</View>
			<View style={styles.tiles}>
				<SegmentBar>
					{renderTile('doNow')}
					{renderTile('schedule')}
				</SegmentBar>
				<SegmentBar>
					{renderTile('delegate')}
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
