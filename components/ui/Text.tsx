import { memo, isValidElement, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorName } from '@/styles/palettes';
import { getMaxFontScale, getTextStyle, type TextVariant } from '@/styles/typography';

const CHINESE_CHARACTER_PATTERN = /[\u3400-\u9fff]/;

function containsChinese(node: ReactNode): boolean {
	if (typeof node === 'string') return CHINESE_CHARACTER_PATTERN.test(node);
	if (Array.isArray(node)) return node.some(containsChinese);
	return isValidElement<{ children?: ReactNode }>(node) && containsChinese(node.props.children);
}

interface TextProps extends ComponentProps<typeof NativeText> {
	variant?: TextVariant;
	color?: ColorName;
	/** Replaces the variant's font size; the line height follows. */
	size?: number;
}

export const Text = memo(function Text({ variant = 'body', color = 'text', size, style, ...props }: TextProps) {
	const { colors, isCompact } = useTheme();
	const textStyle = getTextStyle(variant, { isChinese: containsChinese(props.children), isCompact, size });
	return (
		<NativeText
			maxFontSizeMultiplier={getMaxFontScale(variant, isCompact)}
			style={[textStyle, { color: colors[color] }, style]}
			{...props}
		/>
	);
});

/** A colored run inside a `Text`, whose font it inherits. */
export function TextSpan({ color, children }: { color: ColorName; children: ReactNode }) {
	const { colors } = useTheme();
	return <NativeText style={{ color: colors[color] }}>{children}</NativeText>;
}
