import type { permissions as english } from '../en/permissions';

export const permissions: typeof english = {
	notificationsOff: '通知未开启，一手牌无法提醒你。',
	notificationsRefused: '提醒未开启，可随时在设置中打开。',
	exactAlarmsOff: '允许“闹钟和提醒”之前，提醒最多可能晚一小时。',
	locationOff: '一手牌无法获取精确位置，你仍可以输入经纬度。',
	backgroundLocationOff: '地点提醒未开启，需要始终允许使用精确位置。',
};
