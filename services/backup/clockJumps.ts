import * as v from 'valibot';

import { MAX_CLOCK_STEP_DAYS } from '@/config/backup';
import { deleteDealsAfter, hasDeletedCards, selectLastHandDate, shiftBurnInstants } from '@/db/clockRepair';
import { isDamageError } from '@/db/integrity';
import { loadState } from '@/db/loadTables';
import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import { listSupersededOccurrences } from '@/lib/series/supersededOccurrences';
import { i18n } from '@/locales/i18n';
import { readMoment } from '@/services/actions/syncClock';
import { showToast } from '@/services/actions/toasts';
import type { AppContext } from '@/services/app/AppContext';
import { reportDatabaseFailure } from '@/services/app/databaseFailure';
import { recordError } from '@/services/app/errorLog';
import { setFlag } from '@/services/app/flags';
import type { LocalDate } from '@/types/dates';

import { saveSnapshot } from './snapshots';

const CLOCK_HISTORY_FLAG = 'clockHistory';
/** A local date differs from the UTC date, and from the date in another time zone, by less than this. */
const ZONE_MARGIN_DAYS = 2;

const clockHistorySchema = v.object({
	lastDate: v.string(),
	/** The last jump, unless it corrected an earlier one. */
	lastJump: v.nullable(v.object({ fromDate: v.string(), toDate: v.string() })),
});

type ClockHistory = v.InferOutput<typeof clockHistorySchema>;
type ClockJump = NonNullable<ClockHistory['lastJump']>;

/** Without the flag, the latest hand tells when the app was last used. */
async function inferClockHistory({ database }: AppContext, today: LocalDate): Promise<ClockHistory> {
	return { lastDate: (await selectLastHandDate(database, today)) ?? today, lastJump: null };
}

/** Returns whether `jump` goes the other way than `lastJump`, and ends no earlier than that one began. */
function isCorrection(jump: ClockJump, lastJump: ClockJump | null): boolean {
	if (lastJump === null) return false;
	const isForward = ({ fromDate, toDate }: ClockJump) => toDate > fromDate;
	return isForward(jump) !== isForward(lastJump) && jump.toDate > addDays(lastJump.fromDate, -ZONE_MARGIN_DAYS);
}

/** Undoes what the wrong clock wrote: hands in the future, or burn dates that would expire early. */
async function repairRows(context: AppContext, { fromDate, toDate }: ClockJump): Promise<void> {
	const { adapters, database, store } = context;
	const wasAhead = fromDate > toDate;
	await database.runTransaction(() =>
		wasAhead
			? deleteDealsAfter(database, addDays(toDate, ZONE_MARGIN_DAYS))
			: shiftBurnInstants(database, addDays(fromDate, ZONE_MARGIN_DAYS), countDaysBetween(fromDate, toDate)),
	);
	store.setState({ ...(await loadState(database, adapters.clock.getNow())), toast: null });
	if (wasAhead) showToast(context, { tone: 'info', message: i18n.t('backup.snapshots.clockCorrected') });
}

/** Only burned cards and missed occurrences disappear with time. */
async function hasExpiringCards(context: AppContext): Promise<boolean> {
	const { tables } = context.store.getState();
	if (listSupersededOccurrences(tables, readMoment(context).planningDate).length > 0) return true;
	return hasDeletedCards(context.database);
}

/** Resolves to the history as it stands on `today`. */
async function followClock(context: AppContext, history: ClockHistory, today: LocalDate): Promise<ClockHistory> {
	const dayCount = countDaysBetween(history.lastDate, today);
	if (Math.abs(dayCount) <= MAX_CLOCK_STEP_DAYS) return { ...history, lastDate: today };

	if (dayCount > 0 && (await hasExpiringCards(context))) await saveSnapshot(context, 'clock');
	const jump = { fromDate: history.lastDate, toDate: today };
	if (!isCorrection(jump, history.lastJump)) return { lastDate: today, lastJump: jump };
	await repairRows(context, jump);
	return { lastDate: today, lastJump: null };
}

/**
 * Takes a restore point if cards can expire and the date has moved ahead by more than a week, as after a wrong clock
 * or a long absence. Call it inside the queue before anything expires. If it resolves to false, nothing may expire yet.
 */
export async function guardAgainstClockJump(context: AppContext): Promise<boolean> {
	const today = readMoment(context).calendarDate;
	const storedHistory = parseJsonFlag(context.store.getState().flags[CLOCK_HISTORY_FLAG], clockHistorySchema);
	if (storedHistory?.lastDate === today) return true;
	try {
		const history = await followClock(context, storedHistory ?? (await inferClockHistory(context, today)), today);
		// The store has the flag at once. The queue must not wait for a storage that hangs.
		void setFlag(context, CLOCK_HISTORY_FLAG, JSON.stringify(history));
		return true;
	} catch (error) {
		recordError(context.adapters, 'guardAgainstClockJump', error);
		if (isDamageError(error)) reportDatabaseFailure(context, 'damaged', error);
		return false;
	}
}
