const DIGITS = '零一二三四五六七八九';
const DIGIT_ALIASES: Partial<Record<string, string>> = { 〇: '零', 两: '二', 廿: '二十', 卅: '三十' };

const UNIT = '[一二三四五六七八九]';

/** Excludes a numeral that continues a longer number or an ordinal. */
export const NUMBER_START = String.raw`(?<![\d.A-Za-z零一二两三四五六七八九十百千万第几])`;
export const TENS_NUMERAL = `(?:[二三四五六七八九]?十|[廿卅])${UNIT}?`;
export const NUMBER = String.raw`(?:\d{1,3}|一百|${TENS_NUMERAL}|${UNIT}|[两零])`;
export const YEAR_NUMBER = String.raw`(?:\d{4}|[二一][〇零九][〇${DIGITS}]{2})`;

/** Reads Arabic digits, a numeral up to 100, or a year spelled digit by digit. Returns 0 for undefined. */
export function parseChineseNumber(text = '0'): number {
	if (/^\d/.test(text)) return Number(text);
	if (text === '一百') return 100;
	const numeral = text.replace(/[〇两廿卅]/g, alias => DIGIT_ALIASES[alias] ?? alias);
	const readDigits = (digits: string) => Number([...digits].map(digit => DIGITS.indexOf(digit)).join(''));
	const [tens = '', units] = numeral.split('十');
	return units === undefined ? readDigits(tens) : (readDigits(tens) || 1) * 10 + readDigits(units);
}
