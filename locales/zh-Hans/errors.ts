import type { errors as english } from '../en/errors';

export const errors: typeof english = {
	writeFailed: '没能保存，内容未改动。',
	readFailed: '没能读取卡片，请重试。',
	cardNotFound: '这张卡片已经不在了。',
	validation: {
		tooManyReminders: '一张卡片最多可设 {{limit}} 个提醒。',
		reminderOutOfRange: '提醒最多可提前一年。',
		titleEmpty: '卡片需要一个标题。',
		titleTooLong: '标题最多 {{limit}} 个字。',
		notesTooLong: '备注最多 {{limit}} 个字。',
		tooManySteps: '一张卡片最多 {{limit}} 个步骤。',
		tooManyLocations: '最多同时启用 {{limit}} 个地点。',
		estimateOutOfRange: '预计用时可以是 1 到 {{limit}} 分钟。',
		dateInvalid: '{{value}} 不是可用的日期。',
		dateNotLater: '请选择今天之后的日期。',
		pauseAfterEnd: '重复在那天之前就结束了。',
		ruleNeverMatches: '这个重复规则没有任何日期。',
		settingOutOfRange: '这项设置的范围是 {{minimum}} 到 {{maximum}}。',
		personEmpty: '请先输入名字。',
		handClosed: '已收工，今晚不再发牌。',
	},
};
