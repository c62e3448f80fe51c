import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Checkbox } from '@/components/ui/Checkbox';
import { Icon } from '@/components/ui/Icon';
import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { SIZES } from '@/styles/tokens';

import { useStepDrag, type StepDragState } from './useStepDrag';

export interface StepHandlers {
	changeText(stepId: string, text: string): void;
	check(stepId: string, isDone: boolean): void;
	move(stepId: string, toIndex: number): void;
	remove(stepId: string): void;
	openMenu(stepId: string): void;
}

interface StepInputRowProps extends StepDragState {
	stepId: string;
	stepIds: string[];
	text: string;
	isDone: boolean;
	shouldFocus: boolean;
	handlers: StepHandlers;
}

/** Memoized, so that a keystroke renders one row however many steps there are. */
export const StepInputRow = memo(function StepInputRow(props: StepInputRowProps) {
	const { stepId, stepIds, text, isDone, shouldFocus, handlers, drag, heightsById } = props;
	const t = useTranslator();
	const { colors } = useTheme();
	const { gesture, style, recordHeight } = useStepDrag({
		drag,
		heightsById,
		stepId,
		stepIds,
		onMove: toIndex => handlers.move(stepId, toIndex),
	});
	const inputLabel = t('editor.steps.text', { number: stepIds.indexOf(stepId) + 1 });
	const isBlank = text.trim() === '';
	const stepName = isBlank ? t('editor.steps.blank') : text;

	return (
		<Animated.View onLayout={recordHeight} style={[styles.row, { backgroundColor: colors.card }, style]}>
			<Checkbox isOnCard label={stepName} isChecked={isDone} onChange={done => handlers.check(stepId, done)} />
			<TextInput
				isOnCard
				multiline
				label={inputLabel}
				value={text}
				color={isDone ? 'cardTextMuted' : 'cardText'}
				autoFocus={shouldFocus}
				scrollEnabled={false}
				returnKeyType="next"
				submitBehavior="submit"
				onChangeText={nextText => handlers.changeText(stepId, nextText)}
				onSubmitEditing={() => (isBlank ? handlers.remove(stepId) : handlers.changeText(stepId, `${text}\n`))}
				onBlur={() => isBlank && handlers.remove(stepId)}
				style={[styles.input, isDone && styles.done]}
			/>
			<GestureDetector gesture={gesture}>
				<View collapsable={false}>
					<Touchable
						label={t('editor.steps.options', { text: stepName })}
						onPress={() => handlers.openMenu(stepId)}
						style={styles.handle}
					>
						<Icon name="grip-lines" size={14} color="cardTextMuted" />
					</Touchable>
				</View>
			</GestureDetector>
		</Animated.View>
	);
});

const styles = StyleSheet.create({
	row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 5 },
	input: { flex: 1, minHeight: SIZES.touchTarget, paddingVertical: 11 },
	done: { textDecorationLine: 'line-through' },
	handle: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
