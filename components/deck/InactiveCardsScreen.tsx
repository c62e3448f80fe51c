import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { CardList } from './CardList';

interface InactiveCardsScreenProps {
	title: string;
	explanation: string;
	emptyTitle: string;
	emptyMessage: string;
	color: ColorName;
	/** Undefined while loading. */
	cards: readonly Card[] | undefined;
	renderRow: (card: Card) => ReactElement;
	/** Overlays. */
	children?: ReactNode;
}

/** The layout of the snoozed cards and of the ash heap. */
export function InactiveCardsScreen(props: InactiveCardsScreenProps) {
	const { title, explanation, emptyTitle, emptyMessage, color, cards, renderRow, children } = props;
	const t = useTranslator();
	const goBack = useGoBack();
	return (
		<Screen>
			<BackHeader title={title} detail={cards?.length ? t('deck.cardCount', { count: cards.length }) : undefined} />
			{cards?.length === 0 && (
				<EmptyState
					title={emptyTitle}
					message={emptyMessage}
					color={color}
					action={{ label: t('deck.backToDeck'), onPress: () => goBack() }}
				/>
			)}
			{cards && cards.length > 0 && (
				<CardList
					data={cards}
					keyExtractor={card => card.id}
					renderItem={({ item }) => renderRow(item)}
					ListHeaderComponent={
						<Text color="textMuted" style={styles.explanation}>
							{explanation}
						</Text>
					}
				/>
			)}
			{children}
		</Screen>
	);
}

const styles = StyleSheet.create({
	explanation: { paddingHorizontal: SPACING.inset, paddingTop: SPACING.groupGap, paddingBottom: SPACING.inset },
});
