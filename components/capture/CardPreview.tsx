import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/hooks/useTranslator';
import { SPACING } from '@/styles/tokens';
import type { QuickAddResult } from '@/types/quickAdd';

import { useTokenChip } from './useTokenChip';

interface CardPreviewProps {
	card: QuickAddResult;
	/** Lists the card's fields under its title, for a card that has no chips of its own. */
	showsFields?: boolean;
}

/** The title with which a card will be saved. */
export function CardPreview({ card, showsFields = false }: CardPreviewProps) {
	const t = useTranslator();
	const getTokenChip = useTokenChip();
	const fields = showsFields ? card.tokens.map(token => getTokenChip(token, card).label).join(' · ') : '';
	const label = t('capture.titlePreview', { title: card.title });
	return (
		<View accessible role="group" aria-label={fields ? `${label}, ${fields}` : label} style={styles.row}>
			<Icon name="clone" size={16} color="textMuted" />
			<View style={styles.texts}>
				<Text variant="rowTitle" numberOfLines={3}>
					{card.title}
				</Text>
				{fields !== '' && (
					<Text variant="caption" color="textMuted">
						{fields}
					</Text>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.groupGap, padding: SPACING.segmentGap },
	texts: { flex: 1 },
});
