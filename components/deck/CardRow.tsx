import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionMark } from '@/components/selection/SelectionMark';
import { Chip } from '@/components/ui/Chip';
import { PRIORITY_LABEL_KEYS, PriorityDots } from '@/components/ui/PriorityDots';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useCardRelations } from '@/hooks/useCardRelations';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLate } from '@/hooks/useIsLate';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { type CardRelations, describeDeadline, listDetailParts } from '@/lib/format/describeCard';
import type { ColorName } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';
import type { LocalDate } from '@/types/dates';

import { CardCheckbox } from './CardCheckbox';
import { DetailLine } from './DetailLine';
import { HighlightedText } from './HighlightedText';

const CONTENT_GAP = 10;
const URGENCY_FILLS: Record<string, ColorName> = { overdue: 'actionDelete', soon: 'actionPrimary' };

export interface CardRowProps {
	card: Card;
	/** Replaces the detail line. */
	detail?: string;
	/** Replaces the steps, rule and location from the store, for a card that is not in it. */
	relations?: Partial<CardRelations>;
	/** The planned date that the list already states. Defaults to today. */
	impliedDate?: LocalDate;
	/** Replaces the checkbox. Null leaves it out. */
	leading?: ReactNode;
	/** Replaces the due chip and the priority dots, and may hold controls. The deadline then leads the detail line. */
	trailing?: ReactNode;
	/** Use `surface` in a sheet. */
	fill?: 'surface' | 'surfaceLow';
	/** Defaults to opening the editor. Null makes the row plain text. */
	onPress?: (() => void) | null;
	/** Defined in selection mode, in which a selection mark replaces the row's controls. */
	isSelected?: boolean;
	touchableProps?: Pick<TouchableProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'>;
}

export const CardRow = memo(function CardRow(props: CardRowProps) {
	const { card, detail, onPress, isSelected, touchableProps } = props;
	const isSelecting = isSelected !== undefined;
	const leading = isSelecting ? null : props.leading;
	const trailing = isSelecting ? null : props.trailing;
	const fill = isSelected ? 'surface' : (props.fill ?? 'surfaceLow');
	const t = useTranslator();
	const { colors, isCompact } = useTheme();
	const router = useRouter();
	const formatter = useFormatter();
	const relations = { ...useCardRelations(card), ...props.relations };

	const parts =
		detail === undefined ? listDetailParts(card, relations, formatter, props.impliedDate) : [{ text: detail }];
	const deadline = describeDeadline(card, formatter, useIsLate(card));
	const neutralFill = fill === 'surface' ? 'surfaceLow' : 'surface';
	const summary = [...parts.map(part => part.text), deadline?.accessibleText, t(PRIORITY_LABEL_KEYS[card.priority])];
	const openEditor = () => router.navigate({ pathname: '/card/[id]', params: { id: card.id } });

	const deadlineChip = !trailing && deadline && (
		<Chip isUpperCase label={deadline.text} fill={URGENCY_FILLS[deadline.urgency] ?? neutralFill} />
	);

	// On a narrow screen the chip moves under the title, which would otherwise have room for one word.
	const content = (
		<>
			{isSelecting && (
				<View style={styles.mark}>
					<SelectionMark isSelected={isSelected} />
				</View>
			)}
			<View style={styles.text}>
				<Text variant="rowTitle" numberOfLines={3}>
					<HighlightedText>{card.title}</HighlightedText>
				</Text>
				<View style={styles.detail}>
					{isCompact && deadlineChip && <View>{deadlineChip}</View>}
					<DetailLine
						parts={trailing && deadline ? [{ text: deadline.accessibleText }, ...parts] : parts}
						lineCount={detail === undefined && !trailing ? 1 : 2}
					/>
				</View>
			</View>
			{!isCompact && deadlineChip && <View>{deadlineChip}</View>}
			{!trailing && <PriorityDots priority={card.priority} />}
		</>
	);

	return (
		<View style={[styles.row, leading === null && !isSelecting && styles.insetRow, { backgroundColor: colors[fill] }]}>
			{leading === undefined ? <CardCheckbox card={card} /> : leading}
			{onPress === null ? (
				<View style={styles.content}>{content}</View>
			) : (
				<Touchable
					label={card.title}
					aria-valuetext={summary.filter(Boolean).join(', ')}
					onPress={() => (onPress ?? openEditor)()}
					aria-selected={isSelected}
					style={styles.content}
					{...touchableProps}
				>
					{content}
				</Touchable>
			)}
			{trailing ? <View style={styles.trailing}>{trailing}</View> : null}
		</View>
	);
});

const styles = StyleSheet.create({
	row: { ...SHAPES.segment, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.rowGap },
	insetRow: { paddingLeft: SPACING.inset },
	content: {
		flex: 1,
		minHeight: SIZES.action,
		flexDirection: 'row',
		alignItems: 'center',
		gap: CONTENT_GAP,
		paddingVertical: SPACING.groupGap,
		paddingRight: SPACING.screenMargin,
	},
	mark: { marginRight: -CONTENT_GAP },
	text: { flex: 1 },
	detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
	trailing: { flexDirection: 'row', gap: SPACING.segmentGap, paddingVertical: 6, paddingRight: SPACING.groupGap },
});
