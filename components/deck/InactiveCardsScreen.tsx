import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SelectionBar } from '@/components/selection/SelectionBar';
import { SelectionHeader } from '@/components/selection/SelectionHeader';
import type { CardSelection } from '@/components/selection/useCardSelection';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Header';
import type { IllustrationName } from '@/components/ui/illustrations/Illustration';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/hooks/useGoBack';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import { CardList } from './CardList';

interface InactiveCardsScreenProps {
	title: string;
	explanation: string;
	emptyTitle: string;
	emptyMessage: string;
	illustration: IllustrationName;
	/** A string is a heading. Undefined while loading. */
	items: readonly (Card | string)[] | undefined;
	renderRow: (card: Card) => ReactElement;
	selection?: CardSelection;
	/** Overlays. */
	children?: ReactNode;
}

/** The layout of the lists of snoozed, delegated and deleted cards. */
export function InactiveCardsScreen(props: InactiveCardsScreenProps) {
	const { title, explanation, emptyTitle, emptyMessage, illustration, items, renderRow, selection, children } = props;
	const t = useTranslator();
	const goBack = useGoBack();
	const cardCount = items?.filter(item => typeof item !== 'string').length;
	return (
		<Screen>
			{selection?.isActive ? (
				<SelectionHeader selection={selection} />
			) : (
				<BackHeader title={title} detail={cardCount ? t('deck.cardCount', { count: cardCount }) : undefined} />
			)}
			{items?.length === 0 && (
				<EmptyState
					title={emptyTitle}
					message={emptyMessage}
					illustration={illustration}
					action={{ label: t('deck.backToDeck'), onPress: () => goBack() }}
				/>
			)}
			{items && items.length > 0 && (
				<CardList
					data={items}
					keyExtractor={item => (typeof item === 'string' ? `heading:${item}` : `card:${item.id}`)}
					getItemType={item => typeof item}
					renderItem={({ item }) => (typeof item === 'string' ? <SectionLabel>{item}</SectionLabel> : renderRow(item))}
					ListHeaderComponent={
						<Text color="textMuted" style={styles.explanation}>
							{explanation}
						</Text>
					}
				/>
			)}
			{selection?.isActive && <SelectionBar selection={selection} />}
			{children}
		</Screen>
	);
}

const styles = StyleSheet.create({
	explanation: { paddingHorizontal: SPACING.inset, paddingTop: SPACING.groupGap, paddingBottom: SPACING.inset },
});
