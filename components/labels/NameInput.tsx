import { StyleSheet } from 'react-native';

import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { MAX_TITLE_LENGTH } from '@/config/limits';
import { useTheme } from '@/hooks/useTheme';
import { SHAPES } from '@/styles/shapes';
import { SIZES, SPACING } from '@/styles/tokens';

/** The input of a sheet for the name of a tag or a person. */
export function NameInput(props: TextInputProps) {
	const { colors } = useTheme();
	return (
		<TextInput
			isOnCard
			variant="title"
			placeholder={props.label}
			autoCorrect={false}
			maxLength={MAX_TITLE_LENGTH}
			returnKeyType="done"
			style={[styles.input, { backgroundColor: colors.card }]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	input: { ...SHAPES.segment, minHeight: SIZES.action, paddingHorizontal: SPACING.inset },
});
