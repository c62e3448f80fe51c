import type { ColorName } from '@/styles/palettes';

import { Text, TextSpan } from './Text';

interface HeadlineProps {
	/** One entry per line, each with its own color. */
	lines: readonly { text: string; color?: ColorName }[];
	variant?: 'display' | 'headline';
}

export function Headline({ lines, variant = 'headline' }: HeadlineProps) {
	return (
		<Text role="heading" variant={variant} maxFontSizeMultiplier={1}>
			{lines.map(({ text, color = 'text' }, index) => (
				<TextSpan key={index} color={color}>
					{index === 0 ? text : `\n${text}`}
				</TextSpan>
			))}
		</Text>
	);
}
