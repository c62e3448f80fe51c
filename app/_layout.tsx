import { AppGate } from '@/components/shell/AppGate';
import { RootProviders } from '@/components/shell/RootProviders';
import { RootStack } from '@/components/shell/RootStack';

export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/RenderErrorScreen';

// A screen opened by a link has the tabs underneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
	return (
		<RootProviders>
			<AppGate>
				<RootStack />
			</AppGate>
		</RootProviders>
	);
}
