import { StyleSheet } from 'react-native';

import type { ColorName } from '@/styles/palettes';
import { SPACING } from '@/styles/tokens';

import { SegmentButton } from './Segment';
import { SegmentBar } from './SegmentBar';

export interface Choice<Value> {
	value: Value;
	/** The accessible name. */
	label: string;
	/** The visible text, when it differs from `label`. */
	text?: string;
}

interface SegmentedChoiceProps<Value> {
	/** The accessible name of the group. */
	label: string;
	choices: readonly Choice<Value>[];
	/** An array makes the segments checkboxes; `onSelect` then receives the value to toggle. */
	value: Value | readonly Value[] | null;
	onSelect: (value: Value) => void;
	selectedFill?: ColorName;
	fill?: ColorName;
}

export function SegmentedChoice<Value extends string | number>(props: SegmentedChoiceProps<Value>) {
	const { label, choices, value, onSelect, selectedFill = 'actionPrimary', fill = 'surfaceLow' } = props;
	const isMultiple = Array.isArray(value);
	return (
		<SegmentBar role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
			{choices.map(choice => {
				const isSelected = isMultiple ? value.includes(choice.value) : choice.value === value;
				return (
					<SegmentButton
						key={choice.value}
						role={isMultiple ? 'checkbox' : 'radio'}
						aria-checked={isSelected}
						label={choice.label}
						text={choice.text}
						fill={isSelected ? selectedFill : fill}
						color={isSelected ? undefined : 'textMuted'}
						onPress={() => onSelect(choice.value)}
						style={styles.choice}
					/>
				);
			})}
		</SegmentBar>
	);
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: SPACING.rowGap } });
