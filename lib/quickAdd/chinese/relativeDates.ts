import { addDays } from '@/lib/dates/localDate';

import { createMatcher, createWordTable } from '../createMatcher';
import { createSchedule } from '../dateValues';
import { toClockTime } from '../resolveTime';
import { NUMBER } from './numbers';
import { CHINESE_VERB, DAY_PERIODS } from './words';

const DAY_OFFSETS = createWordTable({ 今: 0, 明: 1, 听: 1, 后: 2, 大后: 3, 大大后: 4 });

/** Before 明 or 后, these characters form other words, as in 说明天气 and 然后天天练. */
const NOT_IN_WORD =
	'(?<!说明(?!天(?![气然]))|[证发聪文透表声注查照光简今]明|[然最以之前先午饭课明]后|[如至当]今|[收打试旁倾]听)';

/** The Cantonese 听 is "tomorrow" only before a day word that a time or a verb follows. */
const NOT_THE_VERB_LISTEN = `(?:(?<!听)|(?=[日晚朝](?:$|[ ,]|${NUMBER}|${DAY_PERIODS.pattern}|${CHINESE_VERB}(?<!出))))`;

export const CHINESE_RELATIVE_DATE_MATCHERS = [
	createMatcher(
		`(?<day>${DAY_OFFSETS.pattern})${NOT_IN_WORD}${NOT_THE_VERB_LISTEN}(?:(?<!听)(?:天(?!性)|儿个?)|(?<formal>日)|(?<!后)(?<period>[早晚夜晨]|(?<=[今听])朝早?)(?:上(?![班课学线传门交车]))?)(?<within>之?内(?![容部存衣科]))?`,
		({ day, formal, period, within }, { today }) =>
			createSchedule({
				date: addDays(today, DAY_OFFSETS.getValue(day) ?? 0),
				...(period && { period: DAY_PERIODS.getValue(period) }),
				...(within && { isDeadline: true }),
				// The written forms 今日 and 明日 start many names of apps, shows and games.
				position: formal && !within && day !== '听' ? 'clauseEnd' : 'anywhere',
			}),
	),
	createMatcher(String.raw`(?:现在|此刻)(?=[\s。!?]*$)`, (_groups, { now }) =>
		createSchedule({ date: now.calendarDate, clock: toClockTime(now.time) }),
	),
];
