import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsLate } from '@/hooks/useIsLate';
import { useTheme } from '@/hooks/useTheme';
import { getDueDate } from '@/lib/cards/deadline';
import { addDays, getIsoWeekday } from '@/lib/dates/localDate';
import { getTimeOn } from '@/lib/deal/hand';
import type { Formatter } from '@/lib/format/createFormatter';
import { fitTitle } from '@/lib/format/fitTitle';
import { PRIORITY_COLORS } from '@/styles/palettes';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

/** `fitTitle` has the sizes of a full card, so a small card's title is fitted to a larger box and scaled back. */
const SMALL_TITLE_SCALE = 1.4;
const MAX_TITLE_SIZE = 30;
const REASON_HEIGHT = 20;
const CORNER_HEIGHT_RATIO = 0.28;
const LARGE_CARD_WIDTH = 150;

/** Returns why `card` is in tomorrow's hand, in two or three words. */
function describeReason(card: Card, isLate: boolean, formatter: Formatter): string {
	const { t, today } = formatter;
	const tomorrow = addDays(today, 1);
	const time = getTimeOn(card, tomorrow);
	const dueDate = getDueDate(card);
	if (isLate) return t('nextHand.reason.late');
	if (dueDate === today) return t('nextHand.reason.dueToday');
	if (time !== null) return formatter.formatTime(time);
	if (dueDate !== null) {
		const weekday = formatter.formatWeekdayName(getIsoWeekday(dueDate));
		return t('nextHand.reason.due', { date: dueDate === tomorrow ? weekday : formatter.formatRelativeDate(dueDate) });
	}
	if (card.plannedDate === tomorrow) return t('nextHand.reason.planned');
	return t(card.lastDealtDate === today ? 'nextHand.reason.inHand' : 'nextHand.reason.deck');
}

interface PreviewCardFaceProps {
	card: Card;
	isPinned: boolean;
	width: number;
	height: number;
}

/** A small card. A press opens it. */
export function PreviewCardFace({ card, isPinned, width, height }: PreviewCardFaceProps) {
	const router = useRouter();
	const formatter = useFormatter();
	const { colors } = useTheme();
	const isLate = useIsLate(card);
	const isLarge = width >= LARGE_CARD_WIDTH && height > width;
	const padding = isLarge ? SPACING.inset : width * 0.085;
	const cornerSize = Math.round(height * CORNER_HEIGHT_RATIO);
	const titleScale = isLarge ? 1 : SMALL_TITLE_SCALE;
	const titleHeight = height - padding - REASON_HEIGHT - cornerSize * 0.85;
	const title = fitTitle(card.title, (width - 2 * padding) * titleScale, titleHeight * titleScale, MAX_TITLE_SIZE);
	const reason = isPinned ? formatter.t('nextHand.reason.picked') : describeReason(card, isLate, formatter);
	const estimate = card.estimateMin === null ? null : formatter.formatDuration(card.estimateMin);
	const cornerStyle = {
		width: cornerSize,
		height: cornerSize,
		borderTopLeftRadius: cornerSize,
		padding: cornerSize / 7,
	};

	return (
		<Touchable
			label={card.title}
			aria-valuetext={[reason, estimate].filter(Boolean).join(', ')}
			onPress={() => router.navigate({ pathname: '/card/[id]', params: { id: card.id } })}
			style={[styles.card, { padding, backgroundColor: colors.card }]}
		>
			<View style={[styles.corner, cornerStyle, { backgroundColor: colors[PRIORITY_COLORS[card.priority]] }]}>
				<Text variant="action" size={Math.round(cornerSize * 0.38)} color="onAccent" maxFontSizeMultiplier={1}>
					{card.estimateMin}
				</Text>
			</View>
			<View style={styles.reason}>
				{isPinned && <Icon name="thumbtack" size={10} color="cardTextMuted" />}
				<Text
					variant="labelTiny"
					size={isLarge ? 14 : undefined}
					color="cardTextMuted"
					numberOfLines={1}
					adjustsFontSizeToFit
					maxFontSizeMultiplier={1}
					style={styles.reasonText}
				>
					{reason}
				</Text>
			</View>
			<Text
				variant="title"
				size={Math.round(title.fontSize / titleScale)}
				color="cardText"
				numberOfLines={title.maxLineCount}
				maxFontSizeMultiplier={1}
			>
				{card.title}
			</Text>
		</Touchable>
	);
}

/** The face-down side of a small card. */
export function PreviewCardBack() {
	const { colors } = useTheme();
	return (
		<View style={[styles.card, styles.back, { backgroundColor: colors.surface, borderColor: colors.cardLayerBottom }]}>
			<View style={[styles.backFrame, { borderColor: colors.textMuted }]}>
				<Icon name="diamond" size={28} color="actionPrimary" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	card: { ...SHAPES.card, flex: 1, overflow: 'hidden' },
	reason: { height: REASON_HEIGHT, flexDirection: 'row', alignItems: 'baseline', gap: SPACING.segmentGap },
	reasonText: { flexShrink: 1 },
	corner: { position: 'absolute', right: 0, bottom: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
	back: { padding: SPACING.groupGap, borderWidth: 1 },
	backFrame: { ...SHAPES.segment, flex: 1, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
