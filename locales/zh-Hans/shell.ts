import type { shell as english } from '../en/shell';

export const shell: typeof english = {
	dismissToast: '关闭这条提示。',
	onboarding: {
		dealSizeLine1: '每天',
		dealSizeLine2: '发几张牌？',
		dealSizeMessage: '所有事情都放进牌堆。每天早上只发给你几张，其余的先不用操心。',
		closingLine1: '每天',
		closingLine2: '几点收工？',
		closingMessage: '收工后不再发新牌，界面会变暗，提醒也会等到第二天早上。',
		start: '开始',
	},
	settings: {
		dailyHand: '每日手牌',
		dealSize: '每天发牌张数',
		budget: '时间预算',
		noBudget: '不限',
		budgetMessage: '发牌时会跳过超出预算的卡片。没有预计用时的卡片按 {{duration}}计算。',
		closingTime: '收工时间',
		neverCloses: '不收工',
		decay: '淡化逾期很久的卡片',
		autoComplete: '步骤做完即完成卡片',
		general: '通用',
		language: '语言',
		systemLanguage: '跟随手机',
		privacy: '没有账号，没有广告，没有追踪。\n你的卡片只保存在这部手机上。',
	},
	databaseError: {
		title: '打不开牌堆',
		message: '数据没有被改动或删除。如果手机存储空间已满，请清理一些后重试。',
		retryFailed: '还是没能打开，牌堆依然原封未动。',
	},
	renderError: {
		title: '出了点问题',
		message: '页面没能显示，你的卡片都还在。',
	},
	notFound: {
		title: '这里没有内容',
		message: '这个链接没有对应的页面。',
	},
};
