import { createLocalDate } from '@/lib/dates/localDate';
import { fromLunarDate, isLunarYearInRange } from '@/lib/lunar/lunarDate';
import type { LocalDate } from '@/types/dates';

import { FESTIVALS } from '../common/festivals';
import { createMatcher, createWordTable, joinWords, type MatchGroups } from '../createMatcher';
import { extendSchedule, selectLunarDay } from '../dateValues';
import { readYear, YEAR } from './dates';
import { NUMBER, NUMBER_START, parseChineseNumber } from './numbers';

const MONTH_NAMES = createWordTable({ 正: 1, 冬: 11, 腊: 12 });

const FESTIVAL_NAMES = createWordTable({
	春节: FESTIVALS.lunarNewYear,
	农历新年: FESTIVALS.lunarNewYear,
	元宵: FESTIVALS.lantern,
	龙抬头: FESTIVALS.dragonHead,
	端午: FESTIVALS.dragonBoat,
	七夕: FESTIVALS.qixi,
	中元: FESTIVALS.ghost,
	中秋: FESTIVALS.midAutumn,
	重阳: FESTIVALS.doubleNinth,
	腊八: FESTIVALS.laba,
	小年: FESTIVALS.kitchenGod,
	除夕: FESTIVALS.lunarNewYearsEve,
	大年三十: FESTIVALS.lunarNewYearsEve,
	年三十: FESTIVALS.lunarNewYearsEve,
	清明: FESTIVALS.qingming,
	立春: FESTIVALS.startOfSpring,
	夏至: FESTIVALS.summerSolstice,
	立秋: FESTIVALS.startOfAutumn,
	立冬: FESTIVALS.startOfWinter,
	冬至: FESTIVALS.winterSolstice,
	元旦: FESTIVALS.newYear,
	情人节: FESTIVALS.valentine,
	妇女节: FESTIVALS.women,
	三八节: FESTIVALS.women,
	三八妇女节: FESTIVALS.women,
	植树节: FESTIVALS.arbor,
	愚人节: FESTIVALS.aprilFools,
	复活节: FESTIVALS.easter,
	劳动节: FESTIVALS.labour,
	五一: FESTIVALS.labour,
	五一劳动节: FESTIVALS.labour,
	青年节: FESTIVALS.youth,
	六一: FESTIVALS.children,
	六一儿童节: FESTIVALS.children,
	建军节: FESTIVALS.army,
	十一国庆: FESTIVALS.chineseNational,
	双十一: FESTIVALS.singles,
	双11: FESTIVALS.singles,
	双十二: FESTIVALS.doubleTwelve,
	双12: FESTIVALS.doubleTwelve,
	跨年夜: FESTIVALS.newYearsEve,
	母亲节: FESTIVALS.mother,
	儿童节: FESTIVALS.children,
	父亲节: FESTIVALS.father,
	教师节: FESTIVALS.teacher,
	国庆: FESTIVALS.chineseNational,
	万圣节: FESTIVALS.halloween,
	感恩节: FESTIVALS.thanksgiving,
	平安夜: FESTIVALS.christmasEve,
	圣诞: FESTIVALS.christmas,
});

const FESTIVAL_NOUN = joinWords(
	`月饼 礼 粽 粥 蒜 灯笼 晚会 联欢 活动 海报 贺卡 祝福 文案 假期 放假 习俗 手抄报 作文 档 促销 福利 方案 安排 计划 攻略 值班表
	红包 年货 装饰 主题 期间 车票 机票 木 上河图 广场 路 大道 课 蛋 树`,
);

const FESTIVAL_DAY_NAMES = ['二月二', '五月五', '七月七', '七月十五', '八月十五', '九月九'];

const LUNAR_PREFIX = '(?<prefix>[农阴旧]历的? ?)';

function getSearchStart(groups: MatchGroups, today: LocalDate, isLunarYear: boolean): LocalDate {
	const year = readYear(groups, today);
	if (year === undefined || !isLunarYearInRange(year)) return today;
	return isLunarYear ? fromLunarDate({ year, month: 1, day: 1, isLeapMonth: false }) : createLocalDate(year, 1, 1);
}

/** 八月十五 without 号 is the traditional name of a festival, where 三月十五 is a Gregorian date. */
function isFestivalName({ month = '', day = '', unit }: MatchGroups): boolean {
	return !unit && FESTIVAL_DAY_NAMES.includes(`${month}月${day}`);
}

export const CHINESE_LUNAR_MATCHERS = [
	createMatcher(
		`${YEAR}?(?:${LUNAR_PREFIX}(?<yearly>每年的?)?)?(?<leap>闰)?${NUMBER_START}(?<month>${MONTH_NAMES.pattern}|${NUMBER})月` +
			'(?<early>初)?(?<day>' +
			`(?<=初)(?:[一二三四五六七八九十]|10|[1-9])|(?<!初)${NUMBER})(?<unit>[日号])?`,
		(groups, { today }) => {
			const namedMonth = MONTH_NAMES.getValue(groups.month);
			const hasLunarWording = groups.prefix ?? groups.leap ?? groups.early ?? namedMonth;
			if (!hasLunarWording && !groups.day?.startsWith('廿') && !isFestivalName(groups)) return null;
			const month = namedMonth ?? parseChineseNumber(groups.month);
			const startDate = getSearchStart(groups, today, true);
			const value = selectLunarDay(startDate, month, parseChineseNumber(groups.day), Boolean(groups.leap));
			return groups.yearly ? extendSchedule(value, { repetition: { interval: 1 } }) : value;
		},
	),
	createMatcher(String.raw`${LUNAR_PREFIX}(?<month>\d{1,2})[/.-](?<day>\d{1,2})`, ({ month, day }, { today }) =>
		selectLunarDay(today, Number(month), Number(day)),
	),
	createMatcher(
		`${YEAR}?(?:大|(?<![今明去每]))年初(?<day>[一二三四五六七八九十])(?![个些下起定])`,
		(groups, { today }) => selectLunarDay(getSearchStart(groups, today, true), 1, parseChineseNumber(groups.day)),
	),
	// A festival after a verb or before a noun is the topic of the task: 买元宵, 中秋月饼.
	createMatcher(
		`${YEAR}?(?<![买煮吃包做过聊讲写解绍备祝]|[周期拜十第](?=[五六]))${LUNAR_PREFIX}?(?<name>${FESTIVAL_NAMES.pattern})(?:[节夜]|(?![节夜]))(?<day>[当那]天)?(?!${FESTIVAL_NOUN}|(?<=一)[起个点定次下])`,
		(groups, { today }) => {
			const value = FESTIVAL_NAMES.getValue(groups.name)?.(getSearchStart(groups, today, false)) ?? null;
			return extendSchedule(value, { position: groups.day ? 'anywhere' : 'edge' });
		},
	),
];
