import { AppGate } from '@/components/shell/AppGate';
import { RootErrorBoundary, ScreenErrorBoundary } from '@/components/shell/ErrorBoundaries';
import { RootProviders } from '@/components/shell/RootProviders';
import { RootStack } from '@/components/shell/RootStack';

export const ErrorBoundary = RootErrorBoundary;

export const unstable_settings = {
	// A screen opened by a link has the tabs underneath it.
	anchor: '(tabs)',
	screenErrorBoundary: ScreenErrorBoundary,
};

export default function RootLayout() {
	return (
		<RootProviders>
			<AppGate>
				<RootStack />
			</AppGate>
		</RootProviders>
	);
}
