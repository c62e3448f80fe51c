import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PriorityDots } from '@/components/ui/PriorityDots';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { fitTitle } from '@/lib/format/fitTitle';
import { PRIORITY_COLORS } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

import type { CardSize } from './CardStack';

const SHORT_CARD_HEIGHT = 340;
const HEADER_HEIGHT = 28;
const CORNER_HEIGHT_RATIO = 0.25;
const MIN_CORNER_SIZE = 64;
const TIME_HEIGHT = 44;

interface CardFaceProps {
	card: Card;
	size: CardSize;
	/** Under everything else; a full-size control that receives the presses that nothing above it takes. */
	background?: ReactNode;
	/** At the top right. */
	badge: ReactNode;
	/** The time of day, in large type above the title or, on a short card, in the header. */
	timeText?: string;
	/** At the bottom left. */
	footer: ReactNode;
	/** The figure in the quarter-circle. */
	corner: { value: number; unit: string } | null;
	/** Under the title. With it the title takes a smaller share of the card. */
	children?: ReactNode;
}

/** The white side of a card: priority, title and the quarter-circle in the priority's color. */
export function CardFace({ card, size, background, badge, timeText, footer, corner, children }: CardFaceProps) {
	const { colors } = useTheme();
	const isShort = size.height < SHORT_CARD_HEIGHT;
	const padding = isShort ? 14 : 20;
	const cornerSize = Math.max(MIN_CORNER_SIZE, Math.round(size.height * CORNER_HEIGHT_RATIO));
	const bodyTop = isShort ? SPACING.segmentGap : SPACING.inset;
	const timeHeight = timeText === undefined || isShort ? 0 : TIME_HEIGHT;
	const bodyHeight = size.height - padding - HEADER_HEIGHT - bodyTop - timeHeight - cornerSize;
	const titleHeight = bodyHeight * (children ? 0.45 : 0.95);
	const title = fitTitle(card.title, size.width - 2 * padding, titleHeight, children ? 36 : 50);
	const cornerStyle = { width: cornerSize, height: cornerSize, borderTopLeftRadius: cornerSize, padding: padding - 4 };
	const time = timeText !== undefined && (
		<View style={[styles.time, !isShort && { height: TIME_HEIGHT }]}>
			{!isShort && <Icon name="clock" size={22} color="cardTextMuted" />}
			<Text variant="action" size={isShort ? 21 : 34} color="cardTextMuted" maxFontSizeMultiplier={1}>
				{timeText}
			</Text>
		</View>
	);

	return (
		<View style={[styles.card, { backgroundColor: colors.card, paddingTop: padding, paddingHorizontal: padding }]}>
			{background}
			<View style={styles.header}>
				<View style={styles.headerStart}>
					<PriorityDots priority={card.priority} color="cardText" size={10} />
					{isShort && time}
				</View>
				{badge}
			</View>
			<View style={[styles.body, { marginTop: bodyTop }, !children && styles.titleOnly]}>
				<View style={styles.passive}>
					{!isShort && time}
					<Text
						role="heading"
						variant="title"
						color="cardText"
						size={title.fontSize}
						numberOfLines={title.maxLineCount}
						maxFontSizeMultiplier={1}
					>
						{card.title}
					</Text>
				</View>
				{children}
			</View>
			<View style={[styles.footer, { height: cornerSize, paddingBottom: padding, marginRight: cornerSize - padding }]}>
				{footer}
			</View>
			<View style={[styles.corner, cornerStyle, { backgroundColor: colors[PRIORITY_COLORS[card.priority]] }]}>
				{corner && (
					<View accessible role="group" aria-label={`${corner.value} ${corner.unit}`} style={styles.figure}>
						<Text
							variant="headline"
							size={Math.round(cornerSize * (corner.value < 100 ? 0.35 : 0.28))}
							color="onAccent"
							maxFontSizeMultiplier={1}
						>
							{corner.value}
						</Text>
						<Text variant={isShort ? 'labelTiny' : 'labelSmall'} color="onAccent" maxFontSizeMultiplier={1}>
							{corner.unit}
						</Text>
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { ...SHAPES.card, flex: 1, overflow: 'hidden' },
	header: {
		height: HEADER_HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: SPACING.groupGap,
		pointerEvents: 'none',
	},
	headerStart: { flexDirection: 'row', alignItems: 'center', gap: SPACING.screenMargin },
	body: { flex: 1, gap: SPACING.groupGap, pointerEvents: 'box-none' },
	titleOnly: { justifyContent: 'center' },
	passive: { pointerEvents: 'none' },
	time: { flexDirection: 'row', alignItems: 'center', gap: SPACING.groupGap },
	footer: { justifyContent: 'flex-end', paddingRight: SPACING.groupGap, pointerEvents: 'none' },
	corner: { position: 'absolute', right: 0, bottom: 0, justifyContent: 'flex-end', pointerEvents: 'none' },
	figure: { alignItems: 'flex-end' },
});
