import { usePathname, useRouter, type ErrorBoundaryProps } from 'expo-router';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useTranslator } from '@/hooks/useTranslator';

import { DeviceDisplayProvider } from './DisplayProvider';
import { RootProviders } from './RootProviders';

function RenderErrorScreen({ onRetry, onLeave }: { onRetry: () => void; onLeave?: () => void }) {
	const t = useTranslator();
	return (
		<Screen>
			<EmptyState title={t('shell.renderError.title')} message={t('shell.renderError.message')} color="actionDelete" />
			<SegmentBar roundEdge="bottom">
				{onLeave && (
					<ActionButton label={t('common.goToToday')} variant="outline" color="textMuted" onPress={onLeave} />
				)}
				<ActionButton label={t('common.retry')} onPress={onRetry} />
			</SegmentBar>
		</Screen>
	);
}

/** Replaces one screen that failed to render. The others keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
	const router = useRouter();
	const isToday = usePathname() === '/';
	const goToToday = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
	return <RenderErrorScreen onRetry={() => void retry()} onLeave={isToday ? undefined : goToToday} />;
}

/** Replaces the root layout, providers included. The store lives outside React, so a retry finds it intact. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps) {
	return (
		<RootProviders>
			<DeviceDisplayProvider>
				<RenderErrorScreen onRetry={() => void retry()} />
			</DeviceDisplayProvider>
		</RootProviders>
	);
}
