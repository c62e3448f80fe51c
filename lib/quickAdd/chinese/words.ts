import { createWordTable, joinWords } from '../createMatcher';
import type { CalendarUnit, DayPeriod } from '../phrase';

export const CALENDAR_UNITS = createWordTable<CalendarUnit>({
	天: 'day',
	日: 'day',
	周: 'week',
	星期: 'week',
	礼拜: 'week',
	月: 'month',
	年: 'year',
});

export const DAY_PERIODS = createWordTable<DayPeriod>({
	凌晨: 'earlyMorning',
	清晨: 'morning',
	早晨: 'morning',
	早上: 'morning',
	一早: 'morning',
	一大早: 'morning',
	早: 'morning',
	上午: 'morning',
	中午: 'noon',
	下午: 'afternoon',
	午后: 'afternoon',
	傍晚: 'evening',
	晚上: 'night',
	晚间: 'night',
	晚: 'night',
	夜里: 'night',
	夜间: 'night',
	深夜: 'night',
	半夜: 'night',
	夜: 'night',
});

export const YEAR_OFFSETS = createWordTable({ 今年: 0, 明年: 1, 后年: 2 });

const SINGLE_CHARACTER_VERBS =
	'去到回来在给和跟与同向找陪带帮把让叫请约要得再就先记别' +
	'开交发送取拿寄接还买订做写读看听学背练考改查问打吃喝煮包熬烧洗收换修装搬办签付缴充续退存转领' +
	'见聊谈讲上下起睡跑走逛爬游赏拜祭贴放挂扫擦倒浇喂遛剪拍传关停抢报填补测量验试赶飞坐登烤泡晒理催盘对划赛守扔搞弄刷画算';
const TWO_CHARACTER_VERBS = `提醒 提交 完成 参加 准备 整理 检查 确认 联系 处理 安排 出发 出门 出差 集合 面试 体检 复习 复查 复诊
	复盘 预约 汇报 讨论 评审 更新 备份 健身 锻炼 运动 冥想 休息 聚餐 聚会 团建 值班 加班 结算 申请 支付 购买 组织 清理 总结
	阅读 散步 拉伸 一起 全家 记得 必须 需要 准时 截止 之前 以前 视频 电话 直播 培训 入职 启动 部署 归还 核对 统计 制定 举办 排队 进行`;

/**
 * The verbs and prepositions that commonly start a task. A time phrase precedes its verb, so an ambiguous phrase
 * is a time before one of these (三点开会) and part of a noun phrase before another word (三点建议).
 */
export const CHINESE_VERB = `(?:[${SINGLE_CHARACTER_VERBS}]|${joinWords(TWO_CHARACTER_VERBS.split(/\s+/))})`;

/** Measure words. A numeral before one is a quantity. */
export const CLASSIFIER = '[个位份次遍趟张本件条只杯瓶袋盒斤块元人楼层号]';
