import * as v from 'valibot';

import { MAX_CLOCK_STEP_DAYS } from '@/config/backup';
import { deleteDealsAfter, hasDeletedCards, selectLastHandDate, shiftBurnInstants } from '@/db/clockRepair';
import { isDamageError } from '@/db/integrity';
import { loadState } from '@/db/loadTables';
import { readAllRows, upsertRows } from '@/db/rowSet';
import { listExpiredRows } from '@/lib/backup/listExpiredRows';
import { addDays, countDaysBetween } from '@/lib/dates/localDate';
import { parseJsonFlag } from '@/lib/parseJsonFlag';
import { listSupersededOccurrences } from '@/lib/series/supersededOccurrences';
import { readMoment } from '@/services/actions/syncClock';
import type { AppContext } from '@/services/app/AppContext';
import { reportDatabaseFailure } from '@/services/app/databaseFailure';
import { recordError } from '@/services/app/errorLog';
import { setFlag } from '@/services/app/flags';
import type { LocalDate } from '@/types/dates';
import type { RowSet } from '@/types/tables';

import { listSnapshots, readSnapshot, saveSnapshot } from './snapshots';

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

function countJumpDays({ fromDate, toDate }: ClockJump): number {
	return countDaysBetween(fromDate, toDate);
}

/**
 * Returns whether `jump` can undo `lastJump`: it goes the other way, and the two together move the date ahead, by the
 * days without use.
 */
function isCorrection(jump: ClockJump, lastJump: ClockJump): boolean {
	const dayCount = countJumpDays(jump);
	const lastDayCount = countJumpDays(lastJump);
	return Math.sign(dayCount) !== Math.sign(lastDayCount) && dayCount + lastDayCount > -ZONE_MARGIN_DAYS;
}

/** Resolves to the rows from before `wrongJump`, unless they were not saved or the deck has been replaced since. */
async function readRowsBeforeJump(context: AppContext, wrongJump: ClockJump): Promise<RowSet | null> {
	const { adapters } = context;
	const snapshot = (await listSnapshots(adapters)).find(({ reason }) => reason !== 'daily');
	if (snapshot?.reason !== 'clock' || snapshot.localDate !== wrongJump.toDate) return null;
	return readSnapshot(adapters, snapshot).catch((error: unknown) => {
		recordError(adapters, 'readRowsBeforeJump', error);
		return null;
	});
}

/** Restores what expired while the clock was ahead, and removes what was dealt then. */
async function undoForwardJump(context: AppContext, wrongJump: ClockJump, today: LocalDate): Promise<void> {
	const { database } = context;
	const earlierRows = await readRowsBeforeJump(context, wrongJump);
	if (earlierRows) await upsertRows(database, listExpiredRows(earlierRows, await readAllRows(database)));
	await deleteDealsAfter(database, addDays(today, ZONE_MARGIN_DAYS));
}

/** Undoes what the clock did to the rows between `wrongJump` and its `correction`. */
async function repairRows(context: AppContext, wrongJump: ClockJump, correction: ClockJump): Promise<void> {
	const { adapters, database, store } = context;
	const startDate = addDays(wrongJump.toDate, -ZONE_MARGIN_DAYS);
	const endDate = addDays(correction.fromDate, ZONE_MARGIN_DAYS);
	await database.runTransaction(async () => {
		if (countJumpDays(wrongJump) > 0) await undoForwardJump(context, wrongJump, correction.toDate);
		await shiftBurnInstants(database, startDate, endDate, countJumpDays(correction));
	});
	store.setState({ ...(await loadState(database, adapters.clock.getNow())), toast: null });
}

/** Only burned cards and missed occurrences disappear with time. */
async function hasExpiringCards(context: AppContext): Promise<boolean> {
	const { tables } = context.store.getState();
	if (listSupersededOccurrences(tables, readMoment(context).planningDate).length > 0) return true;
	return hasDeletedCards(context.database);
}

/** Resolves to the history as it stands on `today`. */
async function advanceClockHistory(
	context: AppContext,
	history: ClockHistory,
	today: LocalDate,
): Promise<ClockHistory> {
	const dayCount = countDaysBetween(history.lastDate, today);
	if (Math.abs(dayCount) <= MAX_CLOCK_STEP_DAYS) return { ...history, lastDate: today };

	if (dayCount > 0 && (await hasExpiringCards(context))) await saveSnapshot(context, 'clock');
	const jump = { fromDate: history.lastDate, toDate: today };
	if (history.lastJump === null || !isCorrection(jump, history.lastJump)) return { lastDate: today, lastJump: jump };
	await repairRows(context, history.lastJump, jump);
	return { lastDate: today, lastJump: null };
}

/**
 * Takes a snapshot if cards can expire and the date has moved ahead by more than a week, as after a wrong clock
 * or a long absence. Call it inside the queue before anything expires. If it resolves to false, nothing may expire yet.
 */
export async function guardAgainstClockJump(context: AppContext): Promise<boolean> {
	const today = readMoment(context).calendarDate;
	const storedHistory = parseJsonFlag(context.store.getState().flags[CLOCK_HISTORY_FLAG], clockHistorySchema);
	if (storedHistory?.lastDate === today) return true;
	try {
		const history = await advanceClockHistory(
			context,
			storedHistory ?? (await inferClockHistory(context, today)),
			today,
		);
		// The store has the flag at once. The queue must not wait for a storage that hangs.
		void setFlag(context, CLOCK_HISTORY_FLAG, JSON.stringify(history));
		return true;
	} catch (error) {
		recordError(context.adapters, 'guardAgainstClockJump', error);
		if (isDamageError(error)) reportDatabaseFailure(context, 'damaged', error);
		return false;
	}
}
