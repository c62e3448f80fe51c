import { usePathname, useRouter, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { ShareErrorLogRow } from '@/components/backup/ErrorLog';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SegmentBar } from '@/components/ui/SegmentBar';
import { useAdapters } from '@/hooks/useAdapters';
import { useTranslator } from '@/hooks/useTranslator';
import { recordError } from '@/services/app/errorLog';

import { DeviceDisplayProvider } from './DisplayProvider';
import { RootProviders } from './RootProviders';

interface RenderErrorScreenProps {
	error: Error;
	onRetry: () => void;
	onLeave?: () => void;
}

function RenderErrorScreen({ error, onRetry, onLeave }: RenderErrorScreenProps) {
	const t = useTranslator();
	const adapters = useAdapters();
	useEffect(() => recordError(adapters, 'render', error), [adapters, error]);
	return (
		<Screen>
			<EmptyState
				title={t('shell.renderError.title')}
				message={t('shell.renderError.message')}
				illustration="renderError"
			/>
			<ShareErrorLogRow />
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
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps) {
	const router = useRouter();
	const isToday = usePathname() === '/';
	const goToToday = () => (router.canDismiss() ? router.dismissTo('/') : router.navigate('/'));
	return <RenderErrorScreen error={error} onRetry={() => void retry()} onLeave={isToday ? undefined : goToToday} />;
}

/** Replaces the root layout, providers included. The store lives outside React, so a retry finds it intact. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps) {
	return (
		<RootProviders>
			<DeviceDisplayProvider>
				<RenderErrorScreen error={error} onRetry={() => void retry()} />
			</DeviceDisplayProvider>
		</RootProviders>
	);
}
