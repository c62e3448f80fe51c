import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DAY_PALETTE } from '@/styles/palettes';

/** The providers that need no database. */
export function RootProviders({ children }: { children: ReactNode }) {
	return (
		<GestureHandlerRootView style={styles.root}>
			{/* The canvas is black in both palettes. */}
			<StatusBar style="light" />
			<SafeAreaProvider>
				<KeyboardProvider>{children}</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, backgroundColor: DAY_PALETTE.background },
});
