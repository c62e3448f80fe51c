import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import {
	Pressable,
	ScrollView,
	StyleSheet,
	View,
	type AccessibilityActionEvent,
	type ScrollViewProps,
} from 'react-native';
import Wheel from 'react-native-wheely';

import { useTheme } from '@/hooks/useTheme';
import { SHAPES } from '@/styles/shapes';
import { SIZES } from '@/styles/tokens';

import { useDoubleTapFilter } from './doubleTap';
import { useInputTextStyle } from './TextInput';

const ITEM_HEIGHT = SIZES.touchTarget;
/** The rows on each side of the selection. The wheel pads its list with as many blank rows. */
const SIDE_ROW_COUNT = 2;
const SCROLL_IDLE_TIMEOUT_MS = 120;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

const SelectIndexContext = createContext<(index: number) => void>(() => {});

function PressableCell({ index, children }: { index: number; children: ReactNode }) {
	const selectIndex = use(SelectIndexContext);
	const pressHandlers = useDoubleTapFilter({ onPress: () => selectIndex(index - SIDE_ROW_COUNT) });
	return (
		<Pressable accessible={false} tabIndex={-1} {...pressHandlers}>
			{children}
		</Pressable>
	);
}

/** Selects the centered row once scrolling stops. The wheel itself reports only scrolls that end in momentum. */
function SettlingScrollView(props: ScrollViewProps) {
	const selectIndex = use(SelectIndexContext);
	const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
	const isDragging = useRef(false);
	useEffect(() => () => clearTimeout(idleTimer.current), []);

	function scheduleSelection(offset: number) {
		clearTimeout(idleTimer.current);
		if (isDragging.current) return;
		idleTimer.current = setTimeout(() => selectIndex(Math.round(offset / ITEM_HEIGHT)), SCROLL_IDLE_TIMEOUT_MS);
	}

	return (
		<ScrollView
			{...props}
			onScroll={event => {
				props.onScroll?.(event);
				scheduleSelection(event.nativeEvent.contentOffset.y);
			}}
			onScrollBeginDrag={event => {
				props.onScrollBeginDrag?.(event);
				isDragging.current = true;
			}}
			onScrollEndDrag={event => {
				props.onScrollEndDrag?.(event);
				isDragging.current = false;
				scheduleSelection(event.nativeEvent.contentOffset.y);
			}}
		/>
	);
}

const LIST_PROPS = {
	CellRendererComponent: PressableCell,
	renderScrollComponent: (props: ScrollViewProps) => <SettlingScrollView {...props} />,
	nestedScrollEnabled: true,
};

interface WheelPickerProps<Value> {
	/** The accessible name. */
	label: string;
	values: readonly Value[];
	value: Value;
	formatValue: (value: Value) => string;
	onChange: (value: Value) => void;
}

export function WheelPicker<Value>({ label, values, value, formatValue, onChange }: WheelPickerProps<Value>) {
	const { colors } = useTheme();
	const textStyle = useInputTextStyle('title');
	const options = values.map(formatValue);
	const selectedIndex = Math.max(0, values.indexOf(value));

	function selectIndex(index: number) {
		const nextValue = values[Math.min(values.length - 1, Math.max(0, index))];
		if (nextValue !== undefined && nextValue !== value) onChange(nextValue);
	}

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
		selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
	}

	return (
		<View
			accessible
			accessibilityRole="adjustable"
			aria-label={label}
			aria-valuetext={options[selectedIndex]}
			accessibilityActions={ACCESSIBILITY_ACTIONS}
			onAccessibilityAction={handleAccessibilityAction}
			style={styles.wheel}
		>
			<SelectIndexContext value={selectIndex}>
				<Wheel
					// The wheel never re-renders its rows, so new colors or labels need a new instance.
					key={`${colors.text}:${options.join()}`}
					options={options}
					selectedIndex={selectedIndex}
					onChange={selectIndex}
					itemHeight={ITEM_HEIGHT}
					visibleRest={SIDE_ROW_COUNT}
					// Flat rows stay aligned with their pressable cells.
					rotationFunction={() => 0}
					opacityFunction={distance => 0.6 ** distance}
					itemTextStyle={{ ...textStyle, color: colors.text }}
					selectedIndicatorStyle={[SHAPES.segment, { backgroundColor: colors.surface }]}
					flatListProps={LIST_PROPS}
				/>
			</SelectIndexContext>
		</View>
	);
}

const styles = StyleSheet.create({
	wheel: { flexGrow: 1, flexBasis: 0, minHeight: ITEM_HEIGHT * (2 * SIDE_ROW_COUNT + 1) },
});
