import type { LayoutChangeEvent } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findDropIndex } from '@/lib/editor/stepDrafts';
import { DURATIONS_MS, SIZES } from '@/styles/tokens';

interface StepDrag {
	stepId: string;
	fromIndex: number;
	toIndex: number;
	offset: number;
}

/** The drag state that the rows of one list share on the UI thread. */
export interface StepDragState {
	drag: SharedValue<StepDrag | null>;
	heightsById: SharedValue<Record<string, number>>;
}

export function useStepDragState(): StepDragState {
	return { drag: useSharedValue<StepDrag | null>(null), heightsById: useSharedValue<Record<string, number>>({}) };
}

interface StepDragOptions extends StepDragState {
	stepId: string;
	/** The ids of the displayed rows, in order. */
	stepIds: string[];
	onMove: (toIndex: number) => void;
}

/** Returns the gesture for a row's handle, and the style and layout handler for the row. */
export function useStepDrag({ drag, heightsById, stepId, stepIds, onMove }: StepDragOptions) {
	const index = stepIds.indexOf(stepId);

	function dropRow(toIndex: number) {
		if (toIndex !== index) onMove(toIndex);
		drag.set(null);
	}

	const gesture = usePanGesture({
		activeOffsetY: [-4, 4],
		onUpdate: ({ translationY }) => {
			const heights = stepIds.map(id => heightsById.get()[id] ?? SIZES.touchTarget);
			const toIndex = findDropIndex(heights, index, translationY);
			drag.set({ stepId, fromIndex: index, toIndex, offset: translationY });
		},
		onDeactivate: () => {
			scheduleOnRN(dropRow, drag.get()?.toIndex ?? index);
		},
	});

	const style = useAnimatedStyle(() => {
		const current = drag.get();
		if (current === null) return { zIndex: 0, transform: [{ translateY: 0 }] };
		if (current.stepId === stepId) return { zIndex: 1, transform: [{ translateY: current.offset }] };
		const draggedHeight = heightsById.get()[current.stepId] ?? SIZES.touchTarget;
		let shift = 0;
		if (index > current.fromIndex && index <= current.toIndex) shift = -draggedHeight;
		if (index < current.fromIndex && index >= current.toIndex) shift = draggedHeight;
		return { zIndex: 0, transform: [{ translateY: withTiming(shift, { duration: DURATIONS_MS.fast }) }] };
	});

	function recordHeight({ nativeEvent }: LayoutChangeEvent) {
		const { height } = nativeEvent.layout;
		heightsById.modify(heights => {
			'worklet';
			return { ...heights, [stepId]: height };
		});
	}

	return { gesture, style, recordHeight };
}
