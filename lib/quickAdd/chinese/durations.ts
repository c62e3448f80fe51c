import { WORKDAYS } from '@/config/weekdays';

import { createMatcher, createWordTable, PHRASE_MASK } from '../createMatcher';
import { createSchedule } from '../dateValues';
import { addDurationToNow, createReminder, extendDuration, hasCalendarUnit, type UnitSize } from '../durations';
import type { Duration } from '../phrase';
import { NUMBER, NUMBER_START, parseChineseNumber } from './numbers';
import { CHINESE_VERB } from './words';

export const UNITS = createWordTable<UnitSize>({
	分钟: { unit: 'minute', size: 1 },
	刻钟: { unit: 'minute', size: 15 },
	小时: { unit: 'minute', size: 60 },
	钟: { unit: 'minute', size: 60 },
	钟头: { unit: 'minute', size: 60 },
	天: { unit: 'day', size: 1 },
	日: { unit: 'day', size: 1 },
	工作日: { unit: 'day', size: 1, weekdays: WORKDAYS },
	工作天: { unit: 'day', size: 1, weekdays: WORKDAYS },
	周: { unit: 'week', size: 1 },
	星期: { unit: 'week', size: 1 },
	礼拜: { unit: 'week', size: 1 },
	月: { unit: 'month', size: 1 },
	季度: { unit: 'month', size: 3 },
	年: { unit: 'year', size: 1 },
});

const AMOUNT = String.raw`(?:\d{1,2}\.\d{1,2}|${NUMBER}|半)`;
/** A number of months needs 个, as 3月 is March. The Cantonese 钟 is an hour only in an offset, and else a clock. */
const TERM = `${AMOUNT} ?(?:个半?|(?!月)|(?<=半))${UNITS.pattern}(?:(?<!钟)|(?<=[分刻]钟)|(?<=[个半]钟)(?=[之以]?[后内]))(?:(?<=[时年])半(?!个?小时))?`;
const TERM_PATTERN = new RegExp(
	`(?<amount>${AMOUNT}) ?个?(?<half>半)?(?<unit>${UNITS.pattern}|分)(?<halfAfter>半)?`,
	'g',
);
/** 15分钟, 一个半小时, 两周, 一年零三个月. */
export const DURATION = `(?:${NUMBER_START}${TERM}(?:[零又]${TERM}|(?<=时)零?${NUMBER}分钟?)?)`;

export function parseDuration(text = ''): Duration {
	return [...text.matchAll(TERM_PATTERN)].reduce<Duration>((duration, { groups = {} }) => {
		const { amount, half, unit, halfAfter } = groups;
		const count = (amount === '半' ? 0.5 : parseChineseNumber(amount)) + (half || halfAfter ? 0.5 : 0);
		return extendDuration(duration, count, UNITS.getValue(unit) ?? { unit: 'minute', size: 1 });
	}, {});
}

const IN_ADVANCE = '(?:提[前早]|预先)';
const REMIND = '(?:提醒|通知|叫)(?:一下我|我一下|一下|我)?';

/** 提前两天提醒我. Without 提醒 it must end the clause, as 提前两天订票 is the task itself. */
export const CHINESE_REMINDER_MATCHER = createMatcher(
	`(?:记得|请|并|要)?(?:${REMIND}(?=${IN_ADVANCE}))?(?:${IN_ADVANCE}|(?<=[ ,])前(?=${DURATION}${REMIND})) ?(?<offsets>${DURATION}(?:[和、]${IN_ADVANCE}?${DURATION})*) ?(?:各?${REMIND}(?<![知叫])|(?=$|[ ,。;)${PHRASE_MASK}]))`,
	({ offsets = '' }) => createReminder(offsets.split(/[和、]/).map(parseDuration)),
);

/** 后 is "after" unless it starts one of these words. */
const AFTER = '[以之过]?后(?![台端勤]|备(?!份)|续(?![签费约保租]))';

export const CHINESE_OFFSET_MATCHERS = [
	// After a date: 中秋节前一天, 1月20日的三天后.
	createMatcher(
		`(?<=${PHRASE_MASK} ?)的?(?:[之以过]?(?<direction>[前后])的?(?:(?<duration>${DURATION})|第(?<ordinal>${NUMBER})天)|前夕)`,
		({ direction = '前', duration, ordinal = '1' }) =>
			createSchedule({
				offset: { duration: parseDuration(duration ?? `${ordinal}天`), direction: direction === '前' ? -1 : 1 },
			}),
	),
	createMatcher(
		`(?<=${PHRASE_MASK})的?(?<duration>${DURATION})(?:(?<before>[之以]?前)|${AFTER})`,
		({ duration, before }) =>
			createSchedule({ offset: { duration: parseDuration(duration), direction: before ? -1 : 1 } }),
	),
	// 30分钟后, 过两天, 一周内.
	createMatcher(
		`(?<prefix>(?<![不超经通度错跳难])再?过)?(?<!月|完成)(?<duration>${DURATION})(?<suffix>${AFTER}|(?<within>[以之]?内(?![容部存衣科])))?`,
		({ prefix, duration: durationText, suffix, within }, context) => {
			if (!prefix && !suffix) return null;
			const duration = parseDuration(durationText);
			const position = suffix || duration.minute ? 'anywhere' : 'edge';
			return createSchedule({ ...addDurationToNow(duration, context), position, ...(within && { isDeadline: true }) });
		},
	),
];

/** 15分钟, 一个半小时, 花半小时. */
export const CHINESE_ESTIMATE_MATCHER = createMatcher(
	`(?<!${IN_ADVANCE}|迟到|推迟|延长|缩短|超过|不到|[每隔前后到至~-]|[上下](?=半天))(?<prefix>(?:预计|估计|大约|大概|需要|耗时|用时|时长|(?<![浇买赏种插])花|(?<![使费信])用|(?<![预签])约|(?<=[计概约])要)+ ?)?` +
		`(?<length>${DURATION})(?:左右)?(?![前的])(?:时间(?=${CHINESE_VERB}))?`,
	({ length }) => {
		const duration = parseDuration(length);
		return hasCalendarUnit(duration)
			? null
			: { kind: 'estimate', minutes: duration.minute ?? 0, position: 'clauseEnd' };
	},
);
