import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CardFace } from '@/components/stack/CardFace';
import { ActionButton } from '@/components/ui/ActionButton';
import { useAnnouncement } from '@/components/ui/announcements';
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
import { useTranslator } from '@/hooks/useTranslator';
import { summarizeHand } from '@/lib/deal/hand';
import { completeCard, reopenCard } from '@/services/cards/completeCard';
import { CARD_ASPECT_RATIO, SPACING } from '@/styles/tokens';

const CARD_WIDTH_RATIO = 0.78;
const MAX_CARD_HEIGHT_RATIO = 0.55;

function LinkedCard({ cardId, onOpenToday }: { cardId: string; onOpenToday: () => void }) {
	const t = useTranslator();
	const windowSize = useWindowDimensions();
	const context = useAppContext();
	const { card } = useCard(cardId);
	const isDone = card?.status === 'done';
	const heading = t(isDone ? 'common.done' : 'capture.finish.confirm');
	useAnnouncement(heading, { includesInitialText: true });
	if (!card) return null;

	const width = Math.round(windowSize.width * CARD_WIDTH_RATIO);
	const size = {
		width,
		height: Math.round(Math.min(width / CARD_ASPECT_RATIO, windowSize.height * MAX_CARD_HEIGHT_RATIO)),
	};
	return (
		<>
			<View style={styles.content}>
				<View style={styles.status}>
					{isDone && <Icon name="check" size={30} color="actionComplete" />}
					<Text
						role="heading"
						variant="headline"
						color={isDone ? 'actionComplete' : 'text'}
						maxFontSizeMultiplier={1}
						style={styles.heading}
					>
						{heading}
					</Text>
				</View>
				<View style={size}>
					<CardFace card={card} size={size} badge={null} footer={null} corner={null} />
				</View>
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
	const t = useTranslator();
	const router = useRouter();
	const cardId = useFinishLink();
	const { openCards } = useTables(summarizeHand);
	const openToday = () => router.dismissTo('/');

	return (
		<Screen>
			<BackHeader
				title={t('common.today')}
				detail={t('today.status.leftLabel', { count: openCards.length })}
				backIcon="xmark"
				backLabel={t('common.close')}
			/>
			{cardId === null && (
				<EmptyState
					title={t('today.empty.title')}
					message={t('capture.finish.nothingToFinish')}
					illustration="handDone"
					action={{ label: t('capture.openToday'), variant: 'fill', onPress: openToday }}
				/>
			)}
			{cardId ? <LinkedCard cardId={cardId} onOpenToday={openToday} /> : null}
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.inset },
	heading: { flexShrink: 1, textAlign: 'center' },
	status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.screenMargin },
});
