import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
	clamp,
	useAnimatedReaction,
	useAnimatedStyle,
	useDerivedValue,
	useReducedMotion,
	type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDragEdges, type DragEdgeOptions } from '@/hooks/useDragEdges';
import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import {
	findDropTarget,
	getColumnWidth,
	getMinuteTop,
	getPagingDirection,
	MINUTE_HEIGHT,
	type DropTarget,
} from '@/lib/calendar/dragGeometry';
import { getDropPlan, type DragSource } from '@/lib/calendar/dragSource';
import { SHAPES } from '@/styles/shapes';
import { RADII, SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

const MIN_BLOCK_WIDTH = 56;
const MIN_BLOCK_HEIGHT = 36;
const LABEL_WIDTH = 240;
const LABEL_HEIGHT = 30;
const EDGE_HINT_HEIGHT = 56;

interface DragPreviewProps extends DragEdgeOptions {
	source: DragSource;
	pageStart: LocalDate;
}

/** The only part of a drag that React renders, and only when the target slot changes. */
function DropLabel({
	target,
	source,
	pageStart,
	geometry,
}: DragPreviewProps & { target: DerivedValue<DropTarget | null> }) {
	const t = useTranslator();
	const { formatDate, formatTime } = useFormatter();
	const [shownTarget, setShownTarget] = useState<DropTarget | null>();
	useAnimatedReaction(
		() => target.get(),
		(current, previous) => {
			const isSame = current?.dayIndex === previous?.dayIndex && current?.minuteOfDay === previous?.minuteOfDay;
			if (!isSame) scheduleOnRN(setShownTarget, current);
		},
	);

	if (shownTarget === undefined) return null;
	if (shownTarget === null) return <Chip isUpperCase label={t('calendar.dragCancel')} />;
	const { date, time } = getDropPlan(source, shownTarget, pageStart, geometry.hasTimeline);
	const label = time === null ? formatDate(date) : `${formatDate(date)} · ${formatTime(time)}`;
	return <Chip isUpperCase fill="actionSchedule" label={label} />;
}

/** Marks an edge at which holding the card turns the page. */
function EdgeHint({ direction, geometry, motion }: DragPreviewProps & { direction: -1 | 1 }) {
	const { colors } = useTheme();
	const style = useAnimatedStyle(() => ({
		opacity: getPagingDirection(geometry, motion.get().pointer) === direction ? 1 : 0.6,
	}));
	const position = direction === 1 ? styles.rightEdge : styles.leftEdge;
	return (
		<Animated.View style={[styles.edgeHint, position, { backgroundColor: colors.actionSchedule }, style]}>
			<Icon name={direction === 1 ? 'chevron-right' : 'chevron-left'} size={10} color="onAccent" />
		</Animated.View>
	);
}

/** The lifted card, the slot that it would take and its live label. Mounted for the length of a drag. */
export function DragPreview(props: DragPreviewProps) {
	const { source, geometry, motion, timeline } = props;
	const { colors } = useTheme();
	const rotation = useReducedMotion() ? '0deg' : '3deg';
	useDragEdges(props);

	const scrollOffset = timeline?.scrollOffset;
	const columnWidth = getColumnWidth(geometry);
	const timedHeight = source.durationMin * MINUTE_HEIGHT;
	const blockWidth = Math.max(MIN_BLOCK_WIDTH, columnWidth);
	const blockHeight = Math.max(MIN_BLOCK_HEIGHT, geometry.hasTimeline ? timedHeight : 0);

	const target = useDerivedValue(() => {
		const { pointer, grabOffset } = motion.get();
		return findDropTarget(geometry, pointer, grabOffset, scrollOffset?.get() ?? 0);
	});
	const slotStyle = useAnimatedStyle(() => {
		const { dayIndex, minuteOfDay } = target.get() ?? { dayIndex: 0, minuteOfDay: null };
		const top =
			minuteOfDay === null
				? geometry.gridTop + Math.floor(dayIndex / 7) * geometry.rowHeight
				: getMinuteTop(geometry, minuteOfDay, scrollOffset?.get() ?? 0);
		return {
			opacity: target.get() ? 1 : 0,
			height: minuteOfDay === null ? geometry.rowHeight : timedHeight,
			transform: [{ translateX: geometry.gridLeft + (dayIndex % 7) * columnWidth }, { translateY: top }],
		};
	});
	const blockStyle = useAnimatedStyle(() => {
		const { pointer, grabOffset } = motion.get();
		const left = clamp(pointer.x - blockWidth / 2, 0, geometry.width - blockWidth);
		return { transform: [{ translateX: left }, { translateY: pointer.y - grabOffset }, { rotate: rotation }] };
	});
	const labelStyle = useAnimatedStyle(() => {
		const { pointer, grabOffset } = motion.get();
		const left = clamp(pointer.x - LABEL_WIDTH / 2, 0, geometry.width - LABEL_WIDTH);
		return { transform: [{ translateX: left }, { translateY: Math.max(0, pointer.y - grabOffset - LABEL_HEIGHT) }] };
	});

	return (
		<View style={styles.layer}>
			<View style={styles.clip}>
				<Animated.View style={[styles.slot, { width: columnWidth, borderColor: colors.actionSchedule }, slotStyle]} />
				<Animated.View
					style={[
						styles.block,
						{ width: blockWidth, height: blockHeight, backgroundColor: colors.actionSchedule },
						blockStyle,
					]}
				>
					<Text variant="chip" size={12} color="onAccent" maxFontSizeMultiplier={1}>
						{source.title}
					</Text>
				</Animated.View>
			</View>
			<EdgeHint direction={-1} {...props} />
			<EdgeHint direction={1} {...props} />
			<Animated.View style={[styles.label, labelStyle]}>
				<DropLabel target={target} {...props} />
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
	clip: { flex: 1, overflow: 'hidden' },
	slot: { ...SHAPES.segment, position: 'absolute', borderWidth: 2 },
	block: {
		...SHAPES.segment,
		position: 'absolute',
		padding: 3,
		borderBottomRightRadius: RADII.card,
		overflow: 'hidden',
	},
	label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center' },
	edgeHint: {
		...SHAPES.segment,
		position: 'absolute',
		top: '50%',
		width: SPACING.screenMargin,
		height: EDGE_HINT_HEIGHT,
		marginTop: -EDGE_HINT_HEIGHT / 2,
		alignItems: 'center',
		justifyContent: 'center',
	},
	leftEdge: { left: 0 },
	rightEdge: { right: 0 },
});
