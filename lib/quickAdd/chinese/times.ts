import { createMatcher, createWordTable, joinWords, type MatchGroups, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import type { StandalonePosition } from '../phrase';
import { createClock, shiftClock } from '../resolveTime';
import { NUMBER, NUMBER_START, parseChineseNumber, TENS_NUMERAL } from './numbers';
import { CHINESE_VERB, CLASSIFIER, DAY_PERIODS } from './words';

const MINUTE_WORDS = createWordTable({ 半: 30, 一刻: 15, 三刻: 45 });

/** 点 before one of these nouns means "points" or "a little". */
const COUNTED_NOUN = joinWords(
	'点 儿 建议 意见 要求 想法 看法 体会 感想 心得 原因 理由 问题 内容 不足 启示 思考 注意 一线 水 式 半径',
);

/** An hour without 点, after a day or a part of it: 周五晚8开黑. */
const UNMARKED_HOUR = `(?:1[0-2]|[1-9]|十[一二]?|[五六七八九])(?=$|[ ,]|${CHINESE_VERB})`;

/** After these words, a number of 点 counts points. */
const NOT_A_COUNT = '(?<![这那]|以[上下]|总结|补充|强调|提出|归纳|列出|写出|涨了?|跌了?)';

/** Without 分, a single numeral starts the next word, as in 三点一起吃饭. */
const MINUTE = String.raw`(?:半(?!个?小时)|[一三]刻|过?零?${NUMBER}分(?!钟|享|析|配)|(?:零[一二三四五六七八九]|${TENS_NUMERAL}|[0-5]\d)(?![\d分]|${CLASSIFIER}))`;

function readMinute(text = ''): number {
	return MINUTE_WORDS.getValue(text) ?? parseChineseNumber(text.replace(/[过分]/g, '') || undefined);
}

function readClock(hour?: string, minute?: string) {
	return createClock(parseChineseNumber(hour), readMinute(minute), hour);
}

function getPosition({ hour = '', unit, minute, suffix }: MatchGroups): StandalonePosition {
	if (minute || suffix) return 'anywhere';
	// 一点 alone is "a little", and 一时 is "for a moment".
	if (hour === '一' || (unit === '时' && !/^\d/.test(hour))) return 'none';
	return /^\d/.test(hour) && unit === '点' ? 'anywhere' : 'edge';
}

export const CHINESE_TIME_MATCHERS = [
	createMatcher(`(?<period>[早晚])(?<hour>${UNMARKED_HOUR})`, ({ period, hour }) => {
		const clock = readClock(hour);
		return clock && createSchedule({ clock, period: DAY_PERIODS.getValue(period), position: 'none' });
	}),
	createMatcher(
		`(?:差(?<leadingMinutes>一刻|${NUMBER}分)|${NUMBER_START}${NOT_A_COUNT})(?<hour>${NUMBER}) ?` +
			// The start of a range may omit its unit: 两到四点.
			`(?:(?<unit>[点时])(?!${COUNTED_NOUN}|间|代|期|区)|(?<!\\d)(?=[到至]${NUMBER}点))(?:钟?(?<minute>${MINUTE}))?` +
			`(?<suffix>来?钟|整(?![理合改顿])|(?<=时)正(?![式常在]))?(?:差(?<minutesBefore>一刻|${NUMBER}分))?(?:左右|多(?!吃|喝|买))?`,
		groups => {
			const clock = readClock(groups.hour, groups.minute);
			const minuteCount = readMinute(groups.leadingMinutes ?? groups.minutesBefore);
			return clock && createSchedule({ clock: shiftClock(clock, -minuteCount), position: getPosition(groups) });
		},
	),
	createMatcher(`(?<period>${DAY_PERIODS.pattern})(?!茶|好)`, ({ period = '' }) =>
		period.length > 1 ? createSchedule({ period: DAY_PERIODS.getValue(period), position: 'edge' }) : null,
	),
	createMatcher(`(?<=${PHRASE_MASK})(?<hour>${UNMARKED_HOUR})(?!包)`, ({ hour }) =>
		createSchedule({ clock: readClock(hour) ?? undefined, bareNumber: parseChineseNumber(hour), position: 'none' }),
	),
];

/** 早 and 晚 are periods only directly before a time. 早一点 and 晚一点 mean "a little earlier" and "a little later". */
export const CHINESE_SHORT_PERIOD_MATCHER = createMatcher(
	`(?<![每一大傍最朝夜])(?<period>[早晚])(?=(?!一点) ?${NUMBER}[点时:]|(?<=早)晚)|(?<=早)(?<pairedPeriod>晚)|(?<=${PHRASE_MASK})(?<trailingPeriod>晚)(?=$|[ ,]|(?![上安到来去回睡起交])${CHINESE_VERB})`,
	({ period, pairedPeriod, trailingPeriod }) =>
		createSchedule({ period: DAY_PERIODS.getValue(period ?? pairedPeriod ?? trailingPeriod), position: 'none' }),
);
