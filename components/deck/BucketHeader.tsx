import { StyleSheet, View } from 'react-native';

import { SelectionMark } from '@/components/selection/SelectionMark';
import type { CardSelection } from '@/components/selection/useCardSelection';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { Bucket } from '@/lib/deck/groupDeckCards';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

const BUCKET_COLORS: Record<Bucket, ColorName> = {
	today: 'actionPrimary',
	thisWeek: 'actionSchedule',
	someday: 'actionSnooze',
	noDate: 'actionSplit',
};

interface BucketHeaderProps {
	bucket: Bucket;
	cards: readonly Card[];
	selection: CardSelection;
	isExpanded: boolean;
	onToggleExpanded: () => void;
}

/** A press collapses the bucket and a long press selects it. In selection mode its name selects it too. */
export function BucketHeader({ bucket, cards, selection, isExpanded, onToggleExpanded }: BucketHeaderProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const name = t(`deck.buckets.${bucket}`);
	const isEmpty = cards.length === 0;
	const isSelectable = selection.isActive && !isEmpty;
	const isSelected = isSelectable && cards.every(selection.isSelected);
	const selectLabel = t('deck.selection.selectBucket', { bucket: name });
	const toggleCards = () => selection.toggleCards(cards);

	const title = (
		<Text variant="label" color={BUCKET_COLORS[bucket]} style={styles.wide}>
			{name}
		</Text>
	);
	return (
		<View style={[styles.header, { backgroundColor: colors.surface }]}>
			{isSelectable && (
				<Touchable
					role="checkbox"
					label={selectLabel}
					aria-checked={isSelected}
					onPress={toggleCards}
					style={[styles.target, styles.wide, styles.selectTarget]}
				>
					<SelectionMark isSelected={isSelected} />
					{title}
				</Touchable>
			)}
			<Touchable
				label={t('deck.nameWithDetail', { name, detail: t('deck.cardCount', { count: cards.length }) })}
				aria-expanded={isExpanded}
				onPress={onToggleExpanded}
				onLongPress={toggleCards}
				accessibilityActions={isEmpty ? undefined : [{ name: 'select', label: selectLabel }]}
				onAccessibilityAction={toggleCards}
				style={[styles.target, styles.expandTarget, !isSelectable && styles.wide]}
			>
				{!isSelectable && title}
				<Text variant="label" color={isEmpty ? 'textMuted' : 'text'}>
					{t('deck.number', { value: cards.length })}
				</Text>
				<Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={13} color="textMuted" />
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { ...SHAPES.segment, flexDirection: 'row' },
	target: { minHeight: SIZES.segment, flexDirection: 'row', alignItems: 'center' },
	selectTarget: { paddingLeft: SPACING.rowGap },
	expandTarget: { gap: SPACING.screenMargin, paddingHorizontal: SPACING.inset },
	wide: { flex: 1 },
});
