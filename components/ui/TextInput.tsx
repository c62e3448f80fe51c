import type { ComponentProps, ComponentRef, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { getTextStyle, MAX_FONT_SCALE, type TextVariant } from '@/styles/typography';

export type TextInputHandle = ComponentRef<typeof NativeTextInput>;

export interface TextInputProps extends Omit<ComponentProps<typeof NativeTextInput>, 'ref'> {
	/** The accessible name. */
	label: string;
	variant?: TextVariant;
	color?: ColorName;
	/** Selects the text, placeholder and cursor colors for a card background. */
	isOnCard?: boolean;
	ref?: Ref<TextInputHandle>;
}

/** Returns the font of an input. It follows the language, because restyling a value interrupts pinyin composition. */
export function useInputTextStyle(variant: TextVariant) {
	const { isCompact } = useTheme();
	const { locale } = useFormatter();
	return getTextStyle(variant, { isChinese: locale.language === 'zh-Hans', isCompact });
}

export function TextInput({ label, variant = 'body', color, isOnCard = false, style, ...props }: TextInputProps) {
	const { colors } = useTheme();
	const textStyle = useInputTextStyle(variant);
	const textColor = colors[color ?? (isOnCard ? 'cardText' : 'text')];
	return (
		<NativeTextInput
			aria-label={label}
			keyboardAppearance="dark"
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			placeholderTextColor={isOnCard ? colors.cardTextMuted : colors.textMuted}
			selectionColor={isOnCard ? colors.cardLayerBottom : colors.actionPrimary}
			style={[textStyle, styles.input, { color: textColor }, style]}
			{...props}
		/>
	);
}

const styles = StyleSheet.create({
	input: { padding: 0, minWidth: 0, textTransform: 'none' },
});
