import { TextSpan } from '@/components/ui/Text';
import { splitAtMatches } from '@/lib/search/matchText';

/** A run inside a `Text`, with each occurrence of `words` in the accent color. */
export function HighlightedText({ words, children }: { words: readonly string[]; children: string }) {
	return splitAtMatches(children, words).map(({ text, isMatch }, index) =>
		isMatch ? (
			<TextSpan key={index} color="actionPrimary">
				{text}
			</TextSpan>
		) : (
			text
		),
	);
}
