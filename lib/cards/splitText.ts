import { MAX_TITLE_LENGTH } from '@/config/limits';
import type { Card } from '@/types/card';

import { removeListMarker } from './normalizeCardFields';

type CardText = Pick<Card, 'title' | 'notes'>;

const URL_TAIL = String.raw`(?:[^\s。，；、？！]*[^\s。，；、？！;,.?!])?`;
const COMMON_DOMAINS = 'com|org|net|edu|gov|io|co|cn|uk|app|dev|info';
const FILE_EXTENSIONS = [
	'pdf|docx?|xlsx?|pptx?|od[tsp]|pages|numbers|key|rtf|txt|md|tex|epub|csv|tsv|ics|eml',
	'png|jpe?g|gif|heic|webp|svg|tiff?|psd|ai|fig|sketch|dwg|mp[34]|m4a|wav|mov|avi|mkv',
	'zip|rar|7z|tar|gz|dmg|iso|exe|apk|bak|log|db|sql|json|xml|ya?ml|toml|ini|html?|css|[jt]sx?|py|ipynb|java|cpp|sh',
].join('|');
const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b`;
const WEEKDAY = String.raw`(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?)\b`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?\b`;
/** These can also end a sentence. */
const FINAL_ABBREVIATION = String.raw`(?<![a-z])(?:[ap]\.m|etc|inc|ltd|jr)\.`;

/** Text that may contain separators without being cut at them. */
const UNBREAKABLE_PATTERNS = [
	// URLs, email addresses and file names
	String.raw`(?:https?://|www\.)${URL_TAIL}`,
	String.raw`(?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+`,
	String.raw`(?<![\w.-])(?:[a-z0-9-]+\.)+(?:${COMMON_DOMAINS})\b(?:/${URL_TAIL})?`,
	String.raw`\.(?:${FILE_EXTENSIONS})\b`,
	String.raw`(?<=\s)\.(?=\w)`,
	// Numbers and dates
	String.raw`(?<=\d)[.,](?=\d)`,
	String.raw`\b${WEEKDAY}\.?,? (?=${MONTH}\.? \d|${DAY} (?:of )?${MONTH}|\d{1,2}[/.]\d)`,
	String.raw`\b${MONTH}\.? ${DAY}(?:, ?\d{4}\b)?`,
	String.raw`\b${DAY}\.? ${MONTH}(?:\.?,? \d{4}\b)?`,
	// Abbreviations
	FINAL_ABBREVIATION,
	String.raw`\b(?:mrs?|ms|dr|prof|rev|st|mt|ave|dept|approx|appt|vs|e\.g|i\.e|ph\.d|u\.[sk](?:\.a)?|p\.[os])\.`,
	String.raw`\b(?:no|nr|pp?|ch|vol|fig|ext|apt|rm|tel)\.(?= ?\d)`,
];

function createTokenPattern(separators: string): RegExp {
	return new RegExp(`${UNBREAKABLE_PATTERNS.join('|')}|([${separators}])`, 'gi');
}

const PRIMARY_TOKEN_PATTERN = createTokenPattern(String.raw`。，；;,.\r\n`);
const FALLBACK_TOKEN_PATTERN = createTokenPattern('？！?!、');
const FINAL_ABBREVIATION_PATTERN = new RegExp(`(${FINAL_ABBREVIATION}) (?!${WEEKDAY}|${MONTH})(?=([a-z]{2}))`, 'gi');
/** The heading of an enumeration, as in 买菜：鸡蛋、牛奶. */
const ENUMERATION_HEADING_PATTERN = /^[^、：:]+(?:：|: )(?=[^、]+、)/;

/** A word, or one Chinese character. */
const WORD_PATTERN = /[\u3400-\u9fff]|[a-z0-9\u00c0-\u1fff\u3040-\u30ff\uac00-\ud7af]+/gi;
const SENTENCE_REST_PATTERN = /^.*?(?:[。！？]|[.!?](?=\s)|$)/m;
/** A longer title was cut off inside its sentence. */
const MAX_SENTENCE_TITLE_LENGTH = MAX_TITLE_LENGTH / 2;
/** The share of its sentence that a title keeps after quick add has removed the dates and labels. */
const MIN_TITLE_SHARE = 0.4;

function cutAtSeparators(text: string, tokenPattern: RegExp): string[] {
	return text
		.replace(tokenPattern, (match, separator?: string) => (separator ? '\n' : match))
		.split('\n')
		.map(piece => piece.trim())
		.filter(piece => piece !== '');
}

/** Cuts `text` at 。，；;,. and line breaks, except inside a number, date, abbreviation, file name, URL or address. */
export function splitText(text: string): string[] {
	const preparedText = text
		.replace(/.+/g, removeListMarker)
		.replace(FINAL_ABBREVIATION_PATTERN, (match, abbreviation: string, nextLetters: string) =>
			/[A-Z][a-z]/.test(nextLetters) ? `${abbreviation}\n` : match,
		);
	return cutAtSeparators(preparedText, PRIMARY_TOKEN_PATTERN);
}

/**
 * Text over MAX_TITLE_LENGTH is stored whole in the notes, and its opening is also the title. Returns the length of
 * that opening in `notes`, or 0 if `title` was not taken from them.
 */
function measureTitleInNotes({ title, notes }: CardText): number {
	if (notes.length <= MAX_TITLE_LENGTH) return 0;
	const opening = notes.slice(0, 2 * MAX_TITLE_LENGTH);
	const lowerCaseOpening = opening.toLowerCase();
	let length = 0;
	for (const word of title.toLowerCase().match(WORD_PATTERN) ?? []) {
		const index = lowerCaseOpening.indexOf(word, length);
		if (index === -1) return 0;
		length = index + word.length;
	}
	if (length === 0) return 0;
	const restPattern = title.length > MAX_SENTENCE_TITLE_LENGTH ? /^\w*/ : SENTENCE_REST_PATTERN;
	length += restPattern.exec(opening.slice(length))?.[0].length ?? 0;
	return title.length >= length * MIN_TITLE_SHARE ? length : 0;
}

/** Returns the notes without an opening that the title already shows. */
export function omitTitleFromNotes(card: CardText): string {
	const length = measureTitleInNotes(card);
	return length === 0 ? card.notes : card.notes.slice(length).replace(/^[\s。，；、？！;,.?!]+/, '');
}

function listPieces(card: CardText): string[] {
	const titlePieces = measureTitleInNotes(card) > 0 ? [] : splitText(card.title);
	const notePieces = splitText(card.notes).filter(piece => !titlePieces.includes(piece));
	if (titlePieces.length > 1 || notePieces.length > 1) return [...titlePieces, ...notePieces];
	// The title keeps its heading on the card, so the steps need not repeat it.
	const passages = [...titlePieces.map(piece => piece.replace(ENUMERATION_HEADING_PATTERN, '')), ...notePieces];
	return passages.flatMap(passage => cutAtSeparators(passage, FALLBACK_TOKEN_PATTERN));
}

/** Returns the pieces of a card's title and notes that are not steps yet, or none if there is nothing to cut. */
export function suggestSteps(title: string, notes: string, existingTexts: string[]): string[] {
	const pieces = listPieces({ title, notes });
	return pieces.length < 2 ? [] : pieces.filter(piece => !existingTexts.includes(piece));
}
