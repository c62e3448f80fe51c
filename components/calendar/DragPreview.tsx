import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
	useAnimatedReaction,
	useAnimatedStyle,
	useDerivedValue,
	type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { useDragEdges, type DragEdgeOptions } from '@/hooks/useDragEdges';
import { useTheme } from '@/hooks/useTheme';
import { findDropTarget, getPagingDirection, getTargetFrame, type DropTarget } from '@/lib/calendar/dragGeometry';
import { getDropPlan, type DragSource } from '@/lib/calendar/dragSource';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';
import type { LocalDate } from '@/types/dates';

import { DraggedCard, DropLabel } from './DraggedCard';

const EDGE_HINT_HEIGHT = 56;

interface DragPreviewProps extends DragEdgeOptions {
	source: DragSource;
	pageStart: LocalDate;
}

function isSameTarget(first: DropTarget | null, second: DropTarget | null): boolean {
	'worklet';
	if (first === null || second === null) return first === second;
	return first.dayIndex === second.dayIndex && first.area === second.area && first.minuteOfDay === second.minuteOfDay;
}

/** The only part of a drag that React renders, and only when the target slot changes. */
function TargetLabel({ target, source, pageStart }: DragPreviewProps & { target: DerivedValue<DropTarget | null> }) {
	const [shownTarget, setShownTarget] = useState<DropTarget | null>();
	useAnimatedReaction(
		() => target.get(),
		(current, previous) => {
			if (!isSameTarget(current, previous)) scheduleOnRN(setShownTarget, current);
		},
	);
	if (shownTarget === undefined) return null;
	return <DropLabel source={source} plan={shownTarget && getDropPlan(source, shownTarget, pageStart)} />;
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

/** The dragged card, the slot that it would take and its live label. Mounted for the length of a drag. */
export function DragPreview(props: DragPreviewProps) {
	const { source, geometry, motion, timeline } = props;
	const { colors } = useTheme();
	useDragEdges(props);
	const scrollOffset = timeline?.scrollOffset;

	const target = useDerivedValue(() => {
		const { pointer, grabOffset } = motion.get();
		return findDropTarget(geometry, pointer, grabOffset, scrollOffset?.get() ?? 0);
	});
	const slotStyle = useAnimatedStyle(() => {
		const currentTarget = target.get();
		if (!currentTarget) return { opacity: 0 };
		const frame = getTargetFrame(geometry, currentTarget, source.durationMin, scrollOffset?.get() ?? 0);
		const transform = [{ translateX: frame.left }, { translateY: frame.top }];
		return { opacity: 1, width: frame.width, height: frame.height, transform };
	});

	return (
		<View style={styles.layer}>
			<View style={styles.clip}>
				<Animated.View style={[styles.slot, { borderColor: colors.actionSchedule }, slotStyle]} />
			</View>
			<EdgeHint direction={-1} {...props} />
			<EdgeHint direction={1} {...props} />
			<DraggedCard title={source.title} motion={motion} areaWidth={geometry.width}>
				<TargetLabel target={target} {...props} />
			</DraggedCard>
		</View>
	);
}

const styles = StyleSheet.create({
	layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
	clip: { flex: 1, overflow: 'hidden' },
	slot: { ...SHAPES.segment, position: 'absolute', borderWidth: 2 },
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
