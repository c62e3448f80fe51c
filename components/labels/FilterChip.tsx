import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import type { FilterMode } from '@/lib/deck/cardFilter';
import type { LabelCount } from '@/lib/labels/cardLabels';
import { isTag } from '@/lib/labels/editLabels';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

const MAX_LABEL_WIDTH = 160;

/** `label` starts with its `#` or `@`. */
export function getLabelColor(label: string): ColorName {
	return isTag(label) ? 'actionSnooze' : 'actionSplit';
}

interface FilterChipProps extends Omit<TouchableProps, 'children'> {
	fill: ColorName;
	children: ReactNode;
}

export function FilterChip({ fill, children, ...touchableProps }: FilterChipProps) {
	const { colors } = useTheme();
	return (
		<Touchable style={styles.target} {...touchableProps}>
			<View style={[styles.chip, { backgroundColor: colors[fill] }]}>{children}</View>
		</Touchable>
	);
}

interface LabelFilterChipProps {
	labelCount: LabelCount;
	mode: FilterMode | null;
	onChangeMode: (mode: FilterMode | null) => void;
}

/** A press includes the label or resets it. A long press excludes it. */
export function LabelFilterChip({ labelCount: { label, cardCount }, mode, onChangeMode }: LabelFilterChipProps) {
	const t = useTranslator();
	const isExcluded = mode === 'excluded';
	const fill = mode === null ? 'surfaceLow' : isExcluded ? 'actionDelete' : getLabelColor(label);
	const color = mode === null ? 'textMuted' : 'onAccent';
	const detail = isExcluded ? t('deck.filter.hidden') : t('deck.cardCount', { count: cardCount });
	return (
		<FilterChip
			label={t('deck.nameWithDetail', { name: label, detail })}
			aria-selected={mode !== null}
			fill={fill}
			onPress={() => onChangeMode(mode === null ? 'included' : null)}
			onLongPress={() => onChangeMode('excluded')}
			accessibilityActions={[{ name: 'exclude', label: t('deck.filter.exclude', { label }) }]}
			onAccessibilityAction={() => onChangeMode('excluded')}
		>
			{isExcluded && <Icon name="eye-slash" size={12} color={color} />}
			<Text variant="chip" color={color} numberOfLines={1} style={styles.label}>
				{label}
			</Text>
			<Text variant="chip" color={color}>
				{t('deck.number', { value: cardCount })}
			</Text>
		</FilterChip>
	);
}

const styles = StyleSheet.create({
	target: { minHeight: SIZES.touchTarget, minWidth: SIZES.touchTarget, justifyContent: 'center' },
	chip: {
		...SHAPES.chip,
		minHeight: 36,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.segmentGap,
		paddingHorizontal: SPACING.screenMargin,
	},
	label: { maxWidth: MAX_LABEL_WIDTH },
});
