import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { i18n } from '@/locales/i18n';

import { DeviceDisplayProvider } from './DisplayProvider';
import { RootProviders } from './RootProviders';

/** Replaces the root layout, providers included. The store lives outside React, so a retry finds it intact. */
export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
	return (
		<RootProviders>
			<DeviceDisplayProvider>
				<Screen>
					<EmptyState
						title={i18n.t('shell.renderError.title')}
						message={i18n.t('shell.renderError.message')}
						color="actionDelete"
						action={{ label: i18n.t('common.retry'), variant: 'fill', onPress: () => void retry() }}
					/>
				</Screen>
			</DeviceDisplayProvider>
		</RootProviders>
	);
}
