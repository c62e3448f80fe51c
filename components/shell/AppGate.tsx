import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { OnboardingScreen } from '@/components/onboarding/OnboardingScreen';
import { ONBOARDED_FLAG } from '@/config/onboarding';
import { RunningAppContext } from '@/hooks/useAppContext';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useAppStore } from '@/hooks/useAppStore';
import { useToastLifecycle } from '@/hooks/useToastLifecycle';
import { selectIsClosed, selectLocale } from '@/store/selectors';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { DeviceDisplayProvider, DisplayProvider } from './DisplayProvider';
import { ScreenLayers } from './ScreenLayers';

function RunningApp({ onRestart, children }: { onRestart: () => void; children: ReactNode }) {
	const locale = useAppStore(useShallow(selectLocale));
	const today = useAppStore(state => state.planningDate);
	const isClosed = useAppStore(selectIsClosed);
	const isOnboarded = useAppStore(state => ONBOARDED_FLAG in state.flags);
	const databaseFailure = useAppStore(state => state.databaseFailure);
	useToastLifecycle();
	if (databaseFailure !== null) {
		return (
			<DisplayProvider locale={locale} today={today} isNight={false}>
				<DatabaseErrorScreen cause={databaseFailure} hasRetried={false} onRetry={onRestart} />
			</DisplayProvider>
		);
	}
	return (
		<DisplayProvider locale={locale} today={today} isNight={isClosed && isOnboarded}>
			{isOnboarded ? (
				children
			) : (
				<ScreenLayers>
					<OnboardingScreen />
				</ScreenLayers>
			)}
		</DisplayProvider>
	);
}

/**
 * Renders `children` once the fonts and the data have loaded and onboarding has ended. It never redirects, so the
 * link that launched the app is still the current route by then.
 */
export function AppGate({ children }: { children: ReactNode }) {
	const areFontsReady = useAppFonts();
	const { startup, retry } = useAppStartup();
	if (!areFontsReady || startup.status === 'loading') return null;
	if (startup.status === 'failed') {
		return (
			<DeviceDisplayProvider>
				<DatabaseErrorScreen cause={startup.cause} hasRetried={startup.attemptCount > 1} onRetry={retry} />
			</DeviceDisplayProvider>
		);
	}
	return (
		<RunningAppContext value={startup.context}>
			<RunningApp onRestart={retry}>{children}</RunningApp>
		</RunningAppContext>
	);
}
