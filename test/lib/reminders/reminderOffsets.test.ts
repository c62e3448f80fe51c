import { describeReminderOffset } from '@/lib/reminders/reminderOffsets';
import { i18n } from '@/locales/i18n';

test.each([
	[0, 'At the time', '准时'],
	[90, '90 min before', '提前 90 分钟'],
	[120, '2 hours before', '提前 2 小时'],
	[1440, '1 day before', '提前 1 天'],
	[20_160, '2 weeks before', '提前 2 周'],
])('%d minutes reads "%s" and "%s"', (offsetMin, ...expected) => {
	const texts = ['en', 'zh-Hans'].map(language => describeReminderOffset(offsetMin, i18n.getFixedT(language)));
	expect(texts).toEqual(expected);
});
