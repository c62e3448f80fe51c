import { StyleSheet } from 'react-native';

import { SIZES } from '@/styles/tokens';

import { CheckMark } from './Checkbox';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepRowProps {
	text: string;
	isDone: boolean;
	onChange: (isDone: boolean) => void;
}

/** A step on a card. The whole row is the checkbox. */
export function StepRow({ text, isDone, onChange }: StepRowProps) {
	return (
		<Touchable role="checkbox" label={text} aria-checked={isDone} onPress={() => onChange(!isDone)} style={styles.row}>
			<CheckMark isChecked={isDone} isOnCard />
			<Text
				color={isDone ? 'cardTextMuted' : 'cardText'}
				numberOfLines={2}
				style={[styles.text, isDone && styles.done]}
			>
				{text}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 11, paddingVertical: 3 },
	text: { flexShrink: 1 },
	done: { textDecorationLine: 'line-through' },
});
