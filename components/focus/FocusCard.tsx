import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { StepRow } from '@/components/ui/StepRow';
import { Text } from '@/components/ui/Text';
import { useAppContext } from '@/hooks/useAppContext';
import { useCard } from '@/hooks/useCard';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { setStepDone } from '@/services/cards/steps';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

const MAX_WINDOW_HEIGHT_RATIO = 0.29;
const LONG_TITLE_LENGTH = 60;
const LONG_TITLE_SIZE = 19;

/** The card in focus, with its steps. It scrolls when they would crowd the ring. */
export function FocusCard({ cardId }: { cardId: string }) {
	const t = useTranslator();
	const context = useAppContext();
	const { colors } = useTheme();
	const { height } = useWindowDimensions();
	const { card, steps } = useCard(cardId);
	if (!card) return null;

	const header = (
		<View style={styles.header}>
			<Text
				variant="title"
				color="cardText"
				size={card.title.length > LONG_TITLE_LENGTH ? LONG_TITLE_SIZE : undefined}
				numberOfLines={3}
			>
				{card.title}
			</Text>
			{card.status !== 'open' && (
				<Note icon={card.status === 'done' ? 'check' : 'fire'} color="cardTextMuted">
					{t(card.status === 'done' ? 'focus.cardDone' : 'focus.cardDeleted')}
				</Note>
			)}
		</View>
	);
	return (
		<FlatList
			data={card.status === 'burned' ? [] : steps}
			ListHeaderComponent={header}
			renderItem={({ item: step }) => (
				<StepRow
					text={step.text}
					isDone={step.done}
					onChange={isDone => void setStepDone(context, cardId, step.id, isDone)}
				/>
			)}
			style={[styles.card, { backgroundColor: colors.card, maxHeight: height * MAX_WINDOW_HEIGHT_RATIO }]}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	card: { ...SHAPES.roundTop, flexGrow: 0, flexShrink: 0 },
	content: { paddingHorizontal: 20, paddingTop: 18, paddingBottom: SPACING.groupGap },
	header: { gap: SPACING.segmentGap, paddingBottom: SPACING.groupGap },
});
