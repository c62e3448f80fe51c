import type { ColorName } from '@/styles/palettes';

import { Text, TextSpan } from './Text';

interface HeadlineProps {
	/** One entry per line, each with its own color. */
	lines: readonly { text: string; color?: ColorName }[];
	variant?: 'display' | 'headline';
	/** Joins `lines` with spaces, where height is short. */
	isSingleLine?: boolean;
}

export function Headline({ lines, variant = 'headline', isSingleLine = false }: HeadlineProps) {
	const separator = isSingleLine ? ' ' : '\n';
	return (
		<Text role="heading" variant={variant} maxFontSizeMultiplier={1}>
			{lines.map(({ text, color = 'text' }, index) => (
				<TextSpan key={index} color={color}>
					{index === 0 ? text : `${separator}${text}`}
				</TextSpan>
			))}
		</Text>
	);
}
