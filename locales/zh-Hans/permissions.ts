import type { permissions as english } from '../en/permissions';

export const permissions: typeof english = {
	notificationsOff: '通知未开启，一手牌无法提醒你。',
	notificationsRefused: '提醒未开启，可随时在设置中打开。',
	exactAlarmsOff: '未允许“闹钟和提醒”，提醒可能延迟，最多晚一小时。',
	locationOff: '无法获取精确位置，仍可输入经纬度。',
	backgroundLocationOff: '地点提醒需要始终允许精确定位。',
};
