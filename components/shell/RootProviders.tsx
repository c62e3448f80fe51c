import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/locales/i18n';
import { DAY_PALETTE } from '@/styles/palettes';

/** The providers that need no database. */
export function RootProviders({ children }: { children: ReactNode }) {
	return (
		<GestureHandlerRootView style={styles.root}>
			{/* The canvas is black in both palettes. */}
			<StatusBar style="light" />
			<SafeAreaProvider>
				<KeyboardProvider>
					<I18nextProvider i18n={i18n}>{children}</I18nextProvider>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({
	root: { flex: 1, backgroundColor: DAY_PALETTE.background },
});
