import type { triage as english } from '../en/triage';

export const triage: typeof english = {
	title: '整理',
	sundayTitle: '周日整理',
	banner_one: '整理 {{count}} 张旧卡片',
	banner_other: '整理 {{count}} 张旧卡片',
	dismissBanner: '今天先不整理',
	progress: '{{position}} / {{total}}',
	untouchedSince: '上次改动\n{{date}}',
	dayUnit: '天',
	actions: { doNow: '现在做', schedule: '安排时间', delegate: '交给别人', burn: '烧掉' },
	scheduleTitle: '安排到',
	delegateSheet: {
		title: '交给谁？',
		message: '它会在{{date}}回到你这里。',
		name: '名字',
		confirm: '交出去',
	},
	summary: {
		title_one: '整理了 {{count}} 张',
		title_other: '整理了 {{count}} 张',
		remaining_one: '还有 {{count}} 张，现在或改天都行。',
		remaining_other: '还有 {{count}} 张，现在或改天都行。',
		allClear: '牌堆里没有别的旧卡片了。',
		tiles: { doNow: '今天做', schedule: '已安排', delegate: '已交出', burn: '已烧掉' },
		finish: '结束',
		tenMore: '再来十张',
		more: '再来 {{count}} 张',
	},
	empty: { title: '没有旧卡片', message: '{{dayCount}} 天没动过的卡片会出现在这里。' },
};
