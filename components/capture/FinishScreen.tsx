import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useCard } from '@/hooks/useCard';
import { useFinishLink } from '@/hooks/useFinishLink';
import { useTables } from '@/hooks/useTables';
import { useTheme } from '@/hooks/useTheme';
import { summarizeHand } from '@/lib/deal/hand';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

const SHORT_TITLE_LENGTH = 48;

function FinishedCard({ cardId, onOpenToday }: { cardId: string; onOpenToday: () => void }) {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const context = useAppContext();
	const { card } = useCard(cardId);
	if (!card) return null;

	const isDone = card.status === 'done';
	const statusColor = isDone ? 'onAccent' : 'cardTextMuted';
	return (
		<>
			<View aria-live="polite" style={[styles.card, { backgroundColor: colors[isDone ? 'actionComplete' : 'card'] }]}>
				<View style={styles.status}>
					{isDone && <Icon name="check" size={30} color={statusColor} />}
					<Text role="heading" variant={isDone ? 'headline' : 'label'} color={statusColor}>
						{t(isDone ? 'common.done' : 'capture.finish.confirm')}
					</Text>
				</View>
				<Text
					variant="title"
					size={card.title.length > SHORT_TITLE_LENGTH ? 22 : 38}
					color={isDone ? 'onAccent' : 'cardText'}
					style={styles.title}
				>
					{card.title}
				</Text>
			</View>
			<SegmentBar roundEdge="bottom">
				{isDone ? (
					<ActionButton
						variant="outline"
						color="actionComplete"
						icon="rotate-left"
						label={t('capture.finish.undo')}
						onPress={() => reopenCard(context, cardId)}
					/>
				) : (
					<ActionButton
						color="actionComplete"
						icon="check"
						label={t('common.done')}
						onPress={() => completeCard(context, cardId)}
					/>
				)}
				<ActionButton variant={isDone ? 'fill' : 'outline'} label={t('capture.openToday')} onPress={onOpenToday} />
			</SegmentBar>
		</>
	);
}

/** The answer to the finish link: the card that it completed, or the one to confirm. */
export function FinishScreen() {
	const { t } = useTranslation();
	const router = useRouter();
	const cardId = useFinishLink();
	const { openCards } = useTables(summarizeHand);
	const openToday = () => router.dismissTo('/');

	return (
		<Screen>
			<BackHeader
				title={t('common.today')}
				detail={t('capture.count.left', { count: openCards.length })}
				backIcon="xmark"
				backLabel={t('common.close')}
			/>
			{cardId === null && (
				<EmptyState
					title={t('capture.count.empty')}
					message={t('capture.finish.nothingToFinish')}
					color="actionComplete"
					action={{ label: t('capture.openToday'), variant: 'fill', onPress: openToday }}
				/>
			)}
			{cardId ? <FinishedCard cardId={cardId} onOpenToday={openToday} /> : null}
		</Screen>
	);
}

const styles = StyleSheet.create({
	card: { ...SHAPES.card, flex: 1, justifyContent: 'center', gap: SPACING.inset, padding: SPACING.section },
	status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.screenMargin },
	title: { flexShrink: 1, overflow: 'hidden' },
});
