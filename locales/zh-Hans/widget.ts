import type { widget as english } from '../en/widget';

export const widget: typeof english = {
	appName: '一手牌',
	cardsLeft: '剩 {{count}} 张',
	newDay: { firstLine: '轻点', secondLine: '发牌' },
	empty: { firstLine: '手牌', secondLine: '是空的' },
	allDone: { firstLine: '全部', secondLine: '完成' },
	closed: { firstLine: '今天', secondLine: '已收工' },
};
