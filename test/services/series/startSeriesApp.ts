import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { listOpenCards } from '@/lib/deck/listOpenCards';
import { buildTestSeries, buildTestSteps } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

/** Wednesday 13 January 2027 is the default date of the test app. */
export const DAILY = { freq: 'daily', startDate: '2027-01-13' };
export const WEDNESDAYS = { freq: 'weekly', byWeekday: [3], startDate: '2027-01-13' };

/** Starts the app with one series whose occurrences have the ids `s_YYYY-MM-DD`. */
export function startSeriesApp(pattern, { fields = {}, stepTexts = [], ...options } = {}) {
	const rows = { ...buildTestSeries('s', pattern, fields), steps: buildTestSteps('s', stepTexts) };
	return startTestApp({ rows, ...options });
}

export function listOpenIds(app) {
	return app.select(listOpenCards).map(card => card.id);
}

/** Returns the open cards that the calendar shows in January and February 2027, by date. */
export function listCalendarCards(app) {
	return app
		.select((tables, today) => listCardsInRange(tables, today, '2027-01-01', '2027-02-28'))
		.sort((first, second) => first.plannedDate.localeCompare(second.plannedDate));
}

/** Returns the planned dates of `listCalendarCards` as `MM-DD`. */
export function listCalendarDates(app) {
	return listCalendarCards(app).map(card => card.plannedDate.slice(5));
}
