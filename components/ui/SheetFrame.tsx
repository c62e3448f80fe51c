import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
	Easing,
	ReduceMotion,
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { DURATIONS_MS, OPACITY, RADII, SIZES, SPACING } from '@/styles/tokens';

import { AnnouncementScope } from './announcements';
import { useDoubleTapFilter } from './doubleTap';
import { useOverlayStatus } from './OverlayHost';
import { useScreenPadding } from './Screen';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

interface SheetFrameProps {
	label: string;
	/** The draggable area under the handle. */
	header: ReactNode;
	onClose: () => void;
	children: ReactNode;
}

/** The scrim, the panel and their motion. */
export function SheetFrame({ label, header, onClose, children }: SheetFrameProps) {
	const t = useTranslator();
	const { colors, isCompact } = useTheme();
	const { isClosing, isActive } = useOverlayStatus();
	const { paddingTop, paddingBottom } = useScreenPadding();
	const isMotionReduced = useReducedMotion();
	const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
	const progress = useSharedValue(0);
	const dragOffset = useSharedValue(0);
	const scrimHandlers = useDoubleTapFilter({ onPress: () => onClose() });

	useEffect(() => {
		const duration = isClosing ? DURATIONS_MS.fast : DURATIONS_MS.normal;
		const easing = Easing.out(Easing.cubic);
		// Reduced motion turns the slide into a fade, which still needs the timing.
		progress.set(withTiming(isClosing ? 0 : 1, { duration, easing, reduceMotion: ReduceMotion.Never }));
	}, [progress, isClosing]);

	useAndroidBackButton(isActive, onClose);

	const dragGesture = usePanGesture({
		activeOffsetY: 6,
		onUpdate: event => {
			dragOffset.set(Math.max(0, event.translationY));
		},
		onDeactivate: event => {
			if (dragOffset.get() > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
			dragOffset.set(withTiming(0, { duration: DURATIONS_MS.normal, easing: Easing.in(Easing.cubic) }));
		},
	});

	const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() * OPACITY.scrim }));
	const panelStyle = useAnimatedStyle(() => ({
		opacity: isMotionReduced ? progress.get() : 1,
		transform: [
			{ translateY: `${isMotionReduced ? 0 : (1 - progress.get()) * 100}%` },
			{ translateY: dragOffset.get() },
		],
	}));
	// keyboardOffset is the negated keyboard height.
	const bottomSpacerStyle = useAnimatedStyle(() => ({
		height: Math.max(paddingBottom, SPACING.groupGap - keyboardOffset.get()),
	}));

	return (
		<View style={[styles.container, { paddingTop }]}>
			<Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, scrimStyle]}>
				<Pressable role="button" aria-label={t('common.close')} style={styles.scrimButton} {...scrimHandlers} />
			</Animated.View>
			<Animated.View
				role="dialog"
				aria-label={label}
				onAccessibilityEscape={onClose}
				style={[styles.panel, !isCompact && styles.belowHeader, { backgroundColor: colors.surfaceLow }, panelStyle]}
			>
				<AnnouncementScope>
					<GestureDetector gesture={dragGesture}>
						<View collapsable={false}>
							<View style={[styles.handle, { backgroundColor: colors.textMuted }]} />
							{header}
						</View>
					</GestureDetector>
					{children}
				</AnnouncementScope>
				<Animated.View style={bottomSpacerStyle} />
			</Animated.View>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1, justifyContent: 'flex-end' },
	scrimButton: { flex: 1 },
	panel: {
		flexShrink: 1,
		marginTop: SPACING.segmentGap,
		paddingHorizontal: SPACING.screenMargin,
		borderTopLeftRadius: RADII.outer,
		borderTopRightRadius: RADII.outer,
	},
	belowHeader: { marginTop: SIZES.segment + SPACING.segmentGap },
	handle: {
		alignSelf: 'center',
		width: 40,
		height: 4,
		borderRadius: 2,
		marginTop: 10,
		marginBottom: SPACING.segmentGap,
	},
});
