import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayHost } from '@/components/ui/OverlayHost';

import { ToastHost } from './ToastHost';

/** Stacks a screen, its sheets and the toast. Each screen has its own, since a native modal covers the root view. */
export function ScreenLayers({ children }: { children: ReactNode }) {
	const isFocused = useIsFocused();
	return (
		<View style={styles.layers}>
			<OverlayHost isFocused={isFocused}>{children}</OverlayHost>
			{isFocused && <ToastHost />}
		</View>
	);
}

const styles = StyleSheet.create({
	layers: { flex: 1 },
});
