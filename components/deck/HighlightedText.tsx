import { createContext, use } from 'react';

import { TextSpan } from '@/components/ui/Text';
import { splitAtMatches } from '@/lib/search/matchText';

/** The words come through a context, so that a keystroke renders the highlights and not the rows around them. */
export const HighlightedWordsContext = createContext<readonly string[]>([]);

/** A run inside a `Text`, with each occurrence of a highlighted word in the accent color. */
export function HighlightedText({ children }: { children: string }) {
	return splitAtMatches(children, use(HighlightedWordsContext)).map(({ text, isMatch }, index) =>
		isMatch ? (
			<TextSpan key={index} color="actionPrimary">
				{text}
			</TextSpan>
		) : (
			text
		),
	);
}
