import { createContext, use, useEffect, useId, useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DURATIONS_MS } from '@/styles/tokens';

// Overlays are plain views instead of native modals, because iOS cannot present two sibling modals.

interface Overlay {
	id: string;
	content: ReactNode;
	isClosing: boolean;
}

interface OverlayRegistry {
	show(id: string, content: ReactNode): void;
	close(id: string): void;
	remove(id: string): void;
}

interface OverlayStatus {
	/** True while the exit animation runs, after the overlay's `Portal` has unmounted. */
	isClosing: boolean;
	/** True for the top layer of the focused screen: its last overlay, or without one the screen itself. */
	isActive: boolean;
}

const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);
const OverlayStatusContext = createContext<OverlayStatus>({ isClosing: false, isActive: true });

export function useOverlayStatus(): OverlayStatus {
	return use(OverlayStatusContext);
}

function useOverlayRegistry(): OverlayRegistry {
	const registry = use(OverlayRegistryContext);
	if (registry === null) throw new Error('Portal requires an OverlayHost ancestor.');
	return registry;
}

/** Renders `children` in the nearest `OverlayHost`. They see the host's React contexts, not the caller's. */
export function Portal({ children }: { children: ReactNode }) {
	const registry = useOverlayRegistry();
	const id = useId();
	useLayoutEffect(() => registry.show(id, children), [registry, id, children]);
	useLayoutEffect(() => () => registry.close(id), [registry, id]);
	return null;
}

function OverlayLayer({ overlay, isActive }: { overlay: Overlay; isActive: boolean }) {
	const { id, content, isClosing } = overlay;
	const registry = useOverlayRegistry();
	const status = { isClosing, isActive };

	useEffect(() => {
		if (!isClosing) return;
		const timer = setTimeout(() => registry.remove(id), DURATIONS_MS.fast);
		return () => clearTimeout(timer);
	}, [registry, id, isClosing]);

	return (
		<View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, isClosing && styles.closing]}>
			<OverlayStatusContext value={status}>{content}</OverlayStatusContext>
		</View>
	);
}

export function OverlayHost({ isFocused = true, children }: { isFocused?: boolean; children: ReactNode }) {
	const [overlays, setOverlays] = useState<Overlay[]>([]);
	const registry = useMemo<OverlayRegistry>(
		() => ({
			show(id, content) {
				const overlay = { id, content, isClosing: false };
				setOverlays(current =>
					current.some(other => other.id === id)
						? current.map(other => (other.id === id ? overlay : other))
						: [...current, overlay],
				);
			},
			close: id =>
				setOverlays(current => current.map(other => (other.id === id ? { ...other, isClosing: true } : other))),
			remove: id => setOverlays(current => current.filter(other => other.id !== id)),
		}),
		[],
	);
	const topOverlay = overlays.findLast(overlay => !overlay.isClosing);
	const isBaseActive = isFocused && topOverlay === undefined;
	const baseStatus = { isClosing: false, isActive: isBaseActive };

	return (
		<OverlayRegistryContext value={registry}>
			<View style={styles.host}>
				<View aria-hidden={topOverlay !== undefined} collapsable={false} style={styles.host}>
					<OverlayStatusContext value={baseStatus}>{children}</OverlayStatusContext>
				</View>
				{overlays.map(overlay => (
					<OverlayLayer key={overlay.id} overlay={overlay} isActive={isFocused && overlay === topOverlay} />
				))}
			</View>
		</OverlayRegistryContext>
	);
}

const styles = StyleSheet.create({
	host: { flex: 1, overflow: 'hidden' },
	closing: { pointerEvents: 'none' },
});
