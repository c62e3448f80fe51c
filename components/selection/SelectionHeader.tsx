import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/components/ui/announcements';
import { HeaderTitle } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentButton } from '@/components/ui/Segment';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';

import type { CardSelection } from './useCardSelection';

/** Replaces a screen's header while cards are selected. */
export function SelectionHeader({ selection }: { selection: CardSelection }) {
	const t = useTranslator();
	const { selectedCards, listedCards, toggleCards, clear } = selection;
	const countText = t('deck.selection.count', { count: selectedCards.length });
	useAnnouncement(countText);
	return (
		<SegmentBar roundEdge="top">
			<IconButton icon="xmark" label={t('deck.selection.end')} onPress={clear} />
			<HeaderTitle>
				<Text role="heading" variant="label" numberOfLines={1} adjustsFontSizeToFit>
					{countText}
				</Text>
			</HeaderTitle>
			{selectedCards.length < listedCards.length && (
				<SegmentButton
					label={t('deck.selection.selectAll')}
					fill="surface"
					color="textMuted"
					onPress={() => toggleCards(listedCards)}
					style={styles.selectAll}
				/>
			)}
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	selectAll: { flexGrow: 0, flexBasis: 'auto', paddingHorizontal: SPACING.inset },
});
