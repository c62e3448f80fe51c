import type { actions as english } from '../en/actions';

export const actions: typeof english = {
	completed: '已完成：{{title}}',
	reopened: '已重新打开：{{title}}',
	postponed: '明天再做：{{title}}',
	rescheduled: '已改期：{{title}}',
	snoozed: '已暂缓：{{title}}',
	unsnoozed: '已回到牌堆：{{title}}',
	deleted: '已烧掉：{{title}}',
	restored: '已恢复：{{title}}',
	addedToHand: '已加入手牌：{{title}}',
	plannedToday: '已安排在今天：{{title}}',
	delegated: '已交给{{person}}：{{title}}',
	added: '已添加：{{title}}',
	updated: '已修改：{{title}}',
	stepsAdded_one: '已添加 {{count}} 个步骤',
	stepsAdded_other: '已添加 {{count}} 个步骤',
};
