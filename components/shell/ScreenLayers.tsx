import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/ToastSlot';

/** Hosts a screen's sheets and its toast. Each screen has its own, since a native modal covers the root view. */
export function ScreenLayers({ children }: { children: ReactNode }) {
	const isFocused = useIsFocused();
	return (
		<ToastHost>
			<OverlayHost isFocused={isFocused}>{children}</OverlayHost>
		</ToastHost>
	);
}
