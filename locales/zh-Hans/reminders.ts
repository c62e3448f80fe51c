import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
	title: '提醒',
	text: {
		planned: { timed: '计划在 {{time}}', deferred: '原计划在昨天 {{time}}', untimed: '计划在今天' },
		due: { timed: '{{time}} 截止', deferred: '已于昨天 {{time}} 截止', untimed: '今天截止' },
		atLimit: '{{scheduleText}}。打开一手牌，才能继续收到提醒。',
	},
	deferredNote: '{{time}} 已过收工时间，次日 {{morningTime}} 提醒。',
	scheduleFailed: '提醒设置失败，稍后自动重试。',
	settings: {
		notifications: '通知',
		on: '开',
		explanation: '在计划时间和截止时间提醒你。收工后的提醒顺延到次日 {{morningTime}}。',
		next: '下一条提醒',
		exactTiming: '准时提醒',
		places: '地点',
		placeCount: '{{used}} / {{limit}}',
	},
};
