import type { Priority } from '@/types/card';
import type { LocalTime } from '@/types/dates';
import type { RecurrencePattern } from '@/types/recurrence';

export type Translation = readonly [english: string, chinese: string];

/** Each offset is in days from today. */
export interface SampleCard {
	id: string;
	title: Translation;
	notes?: Translation;
	priority?: Priority;
	estimateMin?: number;
	tag?: Translation;
	person?: Translation;
	/** The first step is checked. */
	steps?: Translation[];
	place?: Translation;
	isDelegated?: boolean;
	plannedOffset?: number;
	plannedTime?: LocalTime;
	dueOffset?: number;
	snoozeOffset?: number;
	burnedOffset?: number;
	touchedOffset?: number;
	pattern?: Omit<RecurrencePattern, 'startDate'>;
}

const DESIGN: Translation = ['design', '设计'];
const HEALTH: Translation = ['health', '健康'];
const HOME: Translation = ['home', '家务'];
const ADMIN: Translation = ['admin', '杂事'];
const WORK: Translation = ['work', '工作'];
const LIN: Translation = ['Lin', '小林'];

export const SAMPLE_CARDS: SampleCard[] = [
	{
		id: 'catalogue',
		title: ['Review the spring catalogue', '评审春季目录设计稿'],
		notes: ['Lin needs comments before it goes to print.', '付印之前，小林需要收到修改意见。'],
		steps: [
			['Read the brief', '读一遍需求'],
			['Check the colour proofs', '核对打样颜色'],
			['Send notes to Lin', '把意见发给小林'],
		],
		priority: 3,
		estimateMin: 25,
		tag: DESIGN,
		person: LIN,
		plannedOffset: 0,
		plannedTime: '10:00',
		dueOffset: 2,
	},
	{ id: 'dentist', title: ['Book the dentist', '预约牙医'], priority: 2, estimateMin: 5, tag: HEALTH, dueOffset: -2 },
	{
		id: 'call',
		title: ['Call Mum', '给妈妈打电话'],
		priority: 2,
		estimateMin: 25,
		plannedOffset: 0,
		plannedTime: '15:00',
	},
	{ id: 'grant', title: ['Write the grant report', '写项目结题报告'], estimateMin: 180, tag: WORK, dueOffset: 0 },
	{
		id: 'invoice',
		title: ['Send the invoice', '寄出发票'],
		priority: 2,
		person: LIN,
		plannedOffset: 1,
		plannedTime: '11:00',
	},
	{
		id: 'tax',
		title: ['Fill in the tax forms', '填写个税申报表'],
		priority: 2,
		estimateMin: 90,
		plannedOffset: 2,
		dueOffset: 18,
	},
	{ id: 'parcel', title: ['Collect the parcel', '取快递'], place: ['Post office', '邮局'], plannedOffset: 3 },
	{
		id: 'passport',
		title: ['Renew the passport', '换发护照'],
		priority: 1,
		tag: ADMIN,
		plannedOffset: 9,
		dueOffset: 48,
	},
	{
		id: 'trip',
		title: ['Plan the spring trip', '计划春季旅行'],
		steps: [
			['Choose the dates', '定日期'],
			['Book flights', '订机票'],
			['Find a hotel', '找酒店'],
		],
		priority: 1,
		estimateMin: 45,
		plannedOffset: 14,
	},
	{ id: 'quote', title: ['Get a quote for the shelves', '问书架的报价'], person: ['Sam', '老陈'], isDelegated: true },
	{ id: 'napkins', title: ['Buy linen napkins', '买亚麻餐巾'], tag: HOME, snoozeOffset: 19 },
	{ id: 'insurance', title: ['Compare home insurance', '比较家庭保险'], priority: 1, tag: ADMIN, snoozeOffset: 5 },
	{
		id: 'tap',
		title: ['Fix the kitchen tap', '修厨房水龙头'],
		priority: 1,
		estimateMin: 30,
		tag: HOME,
		touchedOffset: -21,
	},
	{ id: 'photos', title: ['Sort last summer’s photos', '整理去年夏天的照片'], estimateMin: 60, touchedOffset: -64 },
	{ id: 'portfolio', title: ['Update the portfolio', '更新作品集'], estimateMin: 90, tag: DESIGN, touchedOffset: -37 },
	{ id: 'bicycle', title: ['Service the bicycle', '保养自行车'], estimateMin: 45, touchedOffset: -16 },
	{ id: 'book', title: ['Return the library books', '还图书馆的书'], estimateMin: 15 },
	{ id: 'ukulele', title: ['Learn the ukulele', '学尤克里里'], burnedOffset: -2 },
	{ id: 'plans', title: ['Compare phone plans', '比较手机套餐'], burnedOffset: -49 },
	{ id: 'survey', title: ['Reply to the alumni survey', '填写校友问卷'], burnedOffset: -87 },
	{
		id: 'bins',
		title: ['Put the bins out', '倒垃圾'],
		estimateMin: 5,
		tag: HOME,
		pattern: { freq: 'weekly', byWeekday: [3] },
	},
	{
		id: 'run',
		title: ['Run', '晨跑'],
		estimateMin: 45,
		plannedTime: '08:00',
		pattern: { freq: 'weekly', byWeekday: [4, 6] },
	},
	{
		id: 'report',
		title: ['Weekly report', '写周报'],
		priority: 1,
		estimateMin: 30,
		plannedTime: '16:00',
		pattern: { freq: 'weekly', byWeekday: [5] },
	},
	{
		id: 'rent',
		title: ['Pay the rent', '交房租'],
		priority: 3,
		estimateMin: 5,
		pattern: { freq: 'monthly', byMonthDay: 1 },
	},
	{
		id: 'birthday',
		title: ['Mum’s birthday', '妈妈生日'],
		priority: 3,
		pattern: { freq: 'lunarYearly', lunarMonth: 12, lunarDay: 23 },
	},
];

export const HISTORY_TITLES: Translation[] = [
	['Share the mood board', '分享灵感板'],
	['Answer Lin’s email', '回复小林的邮件'],
	['Do the weekly shop', '去超市采购'],
	['Pay the electricity bill', '交电费'],
	['Tidy the desk', '收拾书桌'],
	['Draft the newsletter', '起草月度通讯'],
	['Swim', '游泳'],
	['Back up the laptop', '备份电脑'],
	['File the expenses', '提交报销'],
	['Read a chapter', '读一章书'],
	['Sketch the cover', '画封面草图'],
	['Water the plants', '浇花'],
];
