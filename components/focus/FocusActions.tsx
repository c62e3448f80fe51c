import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentBar } from '@/components/ui/SegmentBar';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * The buttons of one phase of a session. They replace the previous phase's buttons under the finger, so they ignore
 * touches at first: a double tap on Stop would otherwise start another round.
 */
export function FocusActions({ children }: { children: ReactNode }) {
	const [isTouchable, setIsTouchable] = useState(false);

	useEffect(() => {
		const timeout = setTimeout(() => setIsTouchable(true), DOUBLE_TAP_INTERVAL_MS);
		return () => clearTimeout(timeout);
	}, []);

	return (
		<SegmentBar roundEdge="bottom" style={!isTouchable && styles.untouchable}>
			{children}
		</SegmentBar>
	);
}

const styles = StyleSheet.create({
	untouchable: { pointerEvents: 'none' },
});
