/** A link ends at white space, a quote, an angle bracket or Chinese punctuation. */
const LINK_PATTERN = /\b(?:https?:\/\/|www\.)[^\s<>"“”，。；！？、（）「」【】]+/gi;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’\]]+$/;

export interface NoteLink {
	/** As written in the text. */
	text: string;
	url: string;
	/** The host without `www.`. */
	host: string;
}

/** Removes the punctuation of the surrounding sentence. A closing parenthesis stays if the link opened it. */
function trimLink(match: string): string {
	const text = match.replace(TRAILING_PUNCTUATION_PATTERN, '');
	return text.includes('(') ? text : (text.split(')')[0] ?? text);
}

/** Returns the distinct web links in `text`, in order. */
export function findLinks(text: string): NoteLink[] {
	const linkTexts = new Set(text.match(LINK_PATTERN)?.map(trimLink));
	return [...linkTexts].flatMap(linkText => {
		const url = /^www\./i.test(linkText) ? `https://${linkText}` : linkText;
		const host = /\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1];
		return host ? { text: linkText, url, host } : [];
	});
}
