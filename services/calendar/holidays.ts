import { shallow } from 'zustand/vanilla/shallow';

import type { DateRange } from '@/lib/calendar/calendarRange';
import {
	getHolidayRange,
	groupHolidaysByDate,
	type HolidaysByDate,
	isLikelyHolidayCalendar,
	mergeRuleHolidays,
} from '@/lib/calendar/holidays';
import { isSuccess, runAction } from '@/services/actions/runAction';
import type { AppContext } from '@/services/app/AppContext';
import { startReconciler } from '@/services/app/backgroundTasks';
import { recordError } from '@/services/app/errorLog';
import { requestPermission } from '@/services/app/permissions';
import { updateSettings } from '@/services/settings/updateSettings';
import type { AppState } from '@/store/appStore';
import type { SystemCalendar } from '@/types/adapters/calendar';
import type { RecurrenceRule } from '@/types/recurrence';
import type { Tables } from '@/types/tables';

/** A flag, not a setting, because a calendar id is valid only on this phone. */
export const HOLIDAY_CALENDAR_FLAG = 'holidayCalendarId';

export type HolidayResult =
	| { status: 'ready'; calendars: SystemCalendar[]; calendar: SystemCalendar; holidays: HolidaysByDate }
	| { status: 'hidden'; calendars: SystemCalendar[]; calendar: SystemCalendar }
	| { status: 'noCalendar'; calendars: SystemCalendar[] }
	| { status: 'failed' };

export async function setHolidaysOn(context: AppContext, holidaysOn: boolean): Promise<void> {
	const result = await updateSettings(context, { holidaysOn });
	if (isSuccess(result) && holidaysOn) await requestPermission(context, 'calendar');
}

/** Returns the calendar `calendarId` or else one that is named as China's holidays, preferably a visible one. */
function findHolidayCalendar(calendars: SystemCalendar[], calendarId: string | undefined): SystemCalendar | undefined {
	const candidates = calendars.filter(isLikelyHolidayCalendar);
	return calendars.find(({ id }) => id === calendarId) ?? candidates.find(({ isHidden }) => !isHidden) ?? candidates[0];
}

export async function loadHolidays({ adapters, store }: AppContext, { start, end }: DateRange): Promise<HolidayResult> {
	try {
		const calendars = await adapters.calendarStore.listCalendars();
		const calendar = findHolidayCalendar(calendars, store.getState().flags[HOLIDAY_CALENDAR_FLAG]);
		if (calendar?.isHidden) return { status: 'hidden', calendars, calendar };
		const events = calendar && (await adapters.calendarStore.listAllDayEvents(calendar.id, start, end));
		if (!calendar || !events) return { status: 'noCalendar', calendars };
		return { status: 'ready', calendars, calendar, holidays: groupHolidaysByDate(events, start, end) };
	} catch (error) {
		recordError(adapters, 'loadHolidays', error);
		return { status: 'failed' };
	}
}

/** Returns null when the calendar cannot be read. It never asks for the permission. */
async function loadCurrentHolidays(context: AppContext): Promise<HolidaysByDate | null> {
	const { permissions, planningDate } = context.store.getState();
	if (permissions.calendar !== 'granted') return null;
	const result = await loadHolidays(context, getHolidayRange(planningDate));
	return result.status === 'ready' ? result.holidays : null;
}

/** Asks for calendar access and returns `holidays` for a rule that is being edited. Without data it is empty. */
export async function requestRuleHolidays(context: AppContext): Promise<RecurrenceRule['holidays']> {
	await requestPermission(context, 'calendar');
	return mergeRuleHolidays({}, (await loadCurrentHolidays(context)) ?? new Map());
}

export function listHolidayRules(tables: Tables): RecurrenceRule[] {
	return [...tables.rules.values()].filter(rule => rule.usesHolidayCalendar);
}

async function reconcileRuleHolidays(context: AppContext): Promise<void> {
	if (listHolidayRules(context.store.getState().tables).length === 0) return;
	const holidays = await loadCurrentHolidays(context);
	if (holidays === null) return;
	await runAction(context, draft => {
		for (const rule of listHolidayRules(draft.tables)) {
			const ruleHolidays = mergeRuleHolidays(rule.holidays, holidays);
			// `updatedAt` stays, so that a refresh does not outrank the user's edit in a backup merge.
			if (!shallow(ruleHolidays, rule.holidays)) draft.set('rules', rule.id, { ...rule, holidays: ruleHolidays });
		}
	});
}

/** Keeps `holidays` current in each rule that follows the holiday calendar, whether or not the overlay is on. */
export function startHolidaySync(context: AppContext): void {
	// `tables.rules` is not an input: a failed write rolls it back, which would start the same write again.
	const selectInputs = ({ tables, permissions, flags, planningDate, isForeground }: AppState) => [
		listHolidayRules(tables)
			.map(rule => `${rule.id}@${rule.updatedAt}`)
			.join(),
		permissions.calendar,
		flags[HOLIDAY_CALENDAR_FLAG],
		planningDate,
		isForeground,
	];
	startReconciler(context, selectInputs, () => reconcileRuleHolidays(context), { name: 'reconcileRuleHolidays' });
}
