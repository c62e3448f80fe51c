import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { SharedTextNavigator } from '@/components/capture/SharedTextNavigator';
import { NotificationNavigator } from '@/components/reminders/NotificationNavigator';
import { DAY_PALETTE } from '@/styles/palettes';
import { DURATIONS_MS } from '@/styles/tokens';

import { LinkListener } from './LinkListener';
import { ScreenLayers } from './ScreenLayers';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: DAY_PALETTE.background } };

/** For a route that renders only a sheet over the previous screen. */
const SHEET_ROUTE_OPTIONS = {
	presentation: 'transparentModal',
	animation: 'fade',
	animationDuration: DURATIONS_MS.fast,
	contentStyle: { backgroundColor: 'transparent' },
} as const;

export function RootStack() {
	const isMotionReduced = useReducedMotion();
	const bottomUpOptions = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' } as const;
	return (
		<ThemeProvider value={NAVIGATION_THEME}>
			<Stack
				screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
				screenLayout={({ children }) => <ScreenLayers>{children}</ScreenLayers>}
			>
				<Stack.Screen name="(tabs)" />
				<Stack.Screen name="add" options={SHEET_ROUTE_OPTIONS} />
				<Stack.Screen name="focus" options={bottomUpOptions} />
				<Stack.Screen name="tomorrow" options={bottomUpOptions} />
			</Stack>
			<LinkListener />
			<NotificationNavigator />
			<SharedTextNavigator />
		</ThemeProvider>
	);
}
