import { useIsFocused } from 'expo-router';
import { createContext, use, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { SHAPES } from '@/styles/shapes';
import { SPACING } from '@/styles/tokens';

import { useOverlayStatus } from './OverlayHost';
import { useScreenPadding } from './Screen';
import { ToastBar } from './ToastBar';

// The toast takes part in the layout instead of floating, so it cannot cover a control. It replaces the title of the
// header or of the top sheet.

interface SlotRegistry {
	activeSlotId: string | undefined;
	setSlotIds: (update: (slotIds: string[]) => string[]) => void;
}

/** Null on the error screens, which have no store and therefore no toast. */
const SlotRegistryContext = createContext<SlotRegistry | null>(null);

function StoredToast({ style }: { style: StyleProp<ViewStyle> }) {
	const toast = useAppStore(state => state.toast);
	if (toast === null) return null;
	return (
		<View style={style}>
			<ToastBar toast={toast} />
		</View>
	);
}

interface ToastSlotProps {
	/** The slot's corners clip the toast. */
	style?: StyleProp<ViewStyle>;
	/** Text that the toast may hide. Without it the slot has no height until a toast appears. */
	children?: ReactNode;
}

/** Shows the toast while its screen or sheet is the top layer. */
export function ToastSlot({ style, children }: ToastSlotProps) {
	const slotId = useId();
	const { activeSlotId, setSlotIds } = use(SlotRegistryContext) ?? {};
	const isFocused = useIsFocused();
	const isTopLayer = useOverlayStatus().isActive && isFocused;

	useLayoutEffect(() => {
		if (!isTopLayer || !setSlotIds) return;
		setSlotIds(slotIds => [...slotIds, slotId]);
		return () => setSlotIds(slotIds => slotIds.filter(id => id !== slotId));
	}, [isTopLayer, setSlotIds, slotId]);

	return (
		<View style={[styles.slot, style]}>
			<View style={styles.layer}>{children}</View>
			{slotId === activeSlotId && <StoredToast style={[styles.layer, styles.overlaid]} />}
		</View>
	);
}

/** Chooses the `ToastSlot` of one screen. If its top layer has none, the toast takes a row below the screen. */
export function ToastHost({ children }: { children: ReactNode }) {
	const isFocused = useIsFocused();
	const { paddingBottom } = useScreenPadding();
	const [slotIds, setSlotIds] = useState<string[]>([]);
	const activeSlotId = slotIds.at(-1);
	return (
		<SlotRegistryContext value={{ activeSlotId, setSlotIds }}>
			<View style={styles.host}>
				{children}
				{isFocused && activeSlotId === undefined && (
					<StoredToast style={[styles.fallbackRow, { marginBottom: paddingBottom }]} />
				)}
			</View>
		</SlotRegistryContext>
	);
}

const styles = StyleSheet.create({
	host: { flex: 1 },
	// Both layers share one cell, which is as tall as the taller of them.
	slot: { flexDirection: 'row', overflow: 'hidden' },
	layer: { width: '100%' },
	overlaid: { marginLeft: '-100%' },
	fallbackRow: { ...SHAPES.roundBottom, overflow: 'hidden', marginHorizontal: SPACING.screenMargin },
});
