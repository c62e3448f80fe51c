import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/components/ui/Note';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { useTheme } from '@/hooks/useTheme';
import { useTranslator } from '@/hooks/useTranslator';
import { type CardFormValues, findFieldError } from '@/lib/editor/cardFormValues';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';
import type { Card } from '@/types/card';

/** Longer notes scroll inside their input, so that the rest of the editor stays within reach. */
const MAX_NOTES_HEIGHT = 240;

interface TextFieldsProps {
	control: Control<CardFormValues>;
	card: Card;
}

interface TextFieldProps extends TextFieldsProps, Omit<TextInputProps, 'label'> {
	name: 'title' | 'notes';
}

// `maxLength` would cut pasted text off silently, so a value over the limit stays in the input with its error.
function TextField({ control, card, name, style, ...inputProps }: TextFieldProps) {
	const t = useTranslator();
	const { colors } = useTheme();
	const { field, fieldState } = useController({
		control,
		name,
		rules: { validate: value => findFieldError(card, { [name]: value }) },
	});
	const errorMessage = fieldState.error?.message;
	return (
		<>
			<TextInput
				isOnCard
				multiline
				label={t(`editor.${name}`)}
				placeholder={t(`editor.${name}`)}
				value={field.value}
				onChangeText={text => field.onChange(name === 'title' ? text.replace(/\r?\n/g, ' ') : text)}
				style={[styles.input, style]}
				{...inputProps}
			/>
			{errorMessage !== undefined && (
				<View style={[styles.error, { backgroundColor: colors.actionDelete }]}>
					<Note icon="triangle-exclamation" color="onAccent">
						{errorMessage}
					</Note>
				</View>
			)}
		</>
	);
}

export function TextFields(props: TextFieldsProps) {
	return (
		<View style={styles.fields}>
			<TextField
				name="title"
				variant="title"
				returnKeyType="done"
				submitBehavior="blurAndSubmit"
				scrollEnabled={false}
				{...props}
			/>
			<TextField name="notes" color="cardTextMuted" style={styles.notes} {...props} />
		</View>
	);
}

const styles = StyleSheet.create({
	fields: { paddingHorizontal: SPACING.inset },
	input: { minHeight: SIZES.touchTarget, paddingVertical: 6 },
	notes: { maxHeight: MAX_NOTES_HEIGHT, paddingVertical: 11 },
	error: { ...SHAPES.chip, alignSelf: 'flex-start', paddingHorizontal: 10, paddingVertical: SPACING.segmentGap },
});
