import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { DragMotion } from '@/hooks/useItemDrag';
import { useTheme } from '@/hooks/useTheme';
import type { DragSource, DropPlan } from '@/lib/calendar/dragSource';
import { isPastDeadline } from '@/lib/cards/deadline';
import { SHAPES } from '@/styles/shapes';
import { RADII } from '@/styles/tokens';

const CARD_WIDTH = 124;
const LABEL_WIDTH = 280;
const LABEL_HEIGHT = 30;

/** States the plan that a drop would give. A null `plan` cancels. */
export function DropLabel({ source, plan }: { source: DragSource; plan: DropPlan | null }) {
	const { t, formatDate, formatTime } = useFormatter();
	if (plan === null) return <Chip isUpperCase label={t('calendar.dragCancel')} />;
	const isLate = isPastDeadline(source, plan.date, plan.time);
	const parts = [formatDate(plan.date), plan.time && formatTime(plan.time), isLate && t('calendar.dragLate')];
	return (
		<Chip isUpperCase fill={isLate ? 'actionDelete' : 'actionSchedule'} label={parts.filter(Boolean).join(' · ')} />
	);
}

interface DraggedCardProps {
	title: string;
	motion: SharedValue<DragMotion>;
	areaWidth: number;
	/** The label above the card. */
	children: ReactNode;
}

/** The card that follows the finger, within `areaWidth`. */
export function DraggedCard({ title, motion, areaWidth, children }: DraggedCardProps) {
	const { colors } = useTheme();
	const rotation = useReducedMotion() ? '0deg' : '3deg';
	const cardStyle = useAnimatedStyle(() => {
		const { pointer, grabOffset } = motion.get();
		const left = clamp(pointer.x - CARD_WIDTH / 2, 0, areaWidth - CARD_WIDTH);
		return { transform: [{ translateX: left }, { translateY: pointer.y - grabOffset }, { rotate: rotation }] };
	});
	const labelStyle = useAnimatedStyle(() => {
		const { pointer, grabOffset } = motion.get();
		const left = clamp(pointer.x - LABEL_WIDTH / 2, 0, areaWidth - LABEL_WIDTH);
		return { transform: [{ translateX: left }, { translateY: pointer.y - grabOffset - LABEL_HEIGHT }] };
	});

	return (
		<>
			<Animated.View testID="dragged-card" style={[styles.card, { backgroundColor: colors.actionSchedule }, cardStyle]}>
				<Text variant="chip" size={13} color="onAccent" numberOfLines={2} maxFontSizeMultiplier={1}>
					{title}
				</Text>
			</Animated.View>
			<Animated.View style={[styles.label, labelStyle]}>{children}</Animated.View>
		</>
	);
}

const styles = StyleSheet.create({
	card: {
		...SHAPES.segment,
		position: 'absolute',
		width: CARD_WIDTH,
		padding: 6,
		borderBottomRightRadius: RADII.card,
		pointerEvents: 'none',
	},
	label: { position: 'absolute', width: LABEL_WIDTH, alignItems: 'center', pointerEvents: 'none' },
});
