import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { SIZES, SPACING } from '@/styles/tokens';

import { AnnouncementScope } from './announcements';

/** Returns the distances that keep content clear of the status bar and the home bar. */
export function useScreenPadding(): { paddingTop: number; paddingBottom: number } {
	const insets = useSafeAreaInsets();
	return {
		paddingTop: Math.max(insets.top, SPACING.screenMargin),
		paddingBottom: Math.max(insets.bottom, SPACING.screenMargin),
	};
}

interface ScreenProps {
	/** True above the tab bar, which then provides the bottom inset. */
	isTab?: boolean;
	children: ReactNode;
}

/** The canvas, with the safe-area insets, the side margins and a gap between its children. */
export function Screen({ isTab = false, children }: ScreenProps) {
	const { colors } = useTheme();
	const padding = useScreenPadding();
	return (
		<View style={[styles.screen, { backgroundColor: colors.background }, padding, isTab && styles.tab]}>
			<AnnouncementScope>{children}</AnnouncementScope>
		</View>
	);
}

/** The scrolling part of a `Screen`. It keeps the focused input above the keyboard. */
export function ScreenScrollView({ children, ref }: { children: ReactNode; ref?: Ref<KeyboardAwareScrollViewRef> }) {
	return (
		<KeyboardAwareScrollView
			ref={ref}
			bottomOffset={SIZES.touchTarget}
			keyboardDismissMode="interactive"
			keyboardShouldPersistTaps="handled"
			indicatorStyle="white"
			style={styles.scrollView}
			contentContainerStyle={styles.scrollContent}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, gap: SPACING.groupGap, paddingHorizontal: SPACING.screenMargin },
	tab: { paddingBottom: 0 },
	scrollView: { flex: 1 },
	scrollContent: { flexGrow: 1, gap: SPACING.groupGap },
});
