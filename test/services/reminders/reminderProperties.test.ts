import fc from 'fast-check';

import { buildDeadline } from '@/lib/cards/deadline';
import { addDays } from '@/lib/dates/localDate';
import { fromMinuteOfDay, getTimePart, isClosedAt } from '@/lib/dates/localTime';
import { listSeries } from '@/lib/series/listSeries';
import { listVirtualOccurrences } from '@/lib/series/virtualOccurrences';
import { stopApp } from '@/services/app/initializeApp';
import { reconcileNotifications } from '@/services/reminders/reconcileNotifications';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { combineRows, startPermittedApp, toLocalDateTime } from '@/test/support/reminders';

/** The next 60 days include a change of DST. */
const TODAY = '2027-02-10';
const DAY_MS = 24 * 60 * 60 * 1000;
const RUN_OPTIONS = { seed: 1, numRuns: 30 };

const timeArbitrary = fc.oneof(
	fc.integer({ min: 0, max: 1439 }).map(fromMinuteOfDay),
	fc.constantFrom('00:00', '03:00', '05:00', '08:00', '18:00', '22:00', '23:59'),
);
const dateArbitrary = fc.integer({ min: -2, max: 58 }).map(dayCount => addDays(TODAY, dayCount));

const optionsArbitrary = fc.record({
	reminderOffsets: fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, fc.subarray([10_080, 1440, 90])),
	repeatsReminder: fc.boolean(),
	ignoresClosingTime: fc.constantFrom(false, false, false, true),
});

const cardArbitrary = fc.record({
	plan: fc.option(fc.record({ plannedDate: dateArbitrary, plannedTime: fc.option(timeArbitrary) }), { freq: 2 }),
	dueDate: fc.option(dateArbitrary),
	dueTime: fc.option(timeArbitrary),
	snoozeUntil: fc.option(dateArbitrary, { freq: 2 }),
	extraReminderTime: fc.option(timeArbitrary, { freq: 2 }),
	options: optionsArbitrary,
});

const seriesArbitrary = fc.record({
	freq: fc.constantFrom('daily', 'daily', 'weekly', 'monthly', 'yearly'),
	startDate: dateArbitrary,
	plannedTime: fc.option(timeArbitrary),
	dueTime: fc.option(timeArbitrary, { freq: 2 }),
	options: optionsArbitrary,
});

/** The sizes keep the deadlines within the 40 slots that iOS reserves, while the reminders exceed its limit. */
const scenarioArbitrary = fc.record({
	cards: fc.array(cardArbitrary, { maxLength: 28, size: 'max' }),
	series: fc.array(seriesArbitrary, { maxLength: 6, size: 'max' }),
	closingTime: fc.constantFrom('18:00', '21:00', '22:00', '23:30', '24:00'),
	dayStartTime: fc.constantFrom('00:00', '02:30', '05:00'),
	nowTime: timeArbitrary,
	pendingLimit: fc.constantFrom(64, 500),
});

function startScenario({ cards, series, nowTime, pendingLimit, ...settings }) {
	const cardRows = cards.map(({ plan, dueDate, dueTime, snoozeUntil, extraReminderTime, options }, index) => {
		const extraReminderAt = extraReminderTime && new Date(`${TODAY}T${extraReminderTime}`).toISOString();
		const deadline = buildDeadline(dueDate, dueTime);
		return buildTestCard(`Card${index}`, { ...plan, ...deadline, snoozeUntil, extraReminderAt, ...options });
	});
	const seriesRows = series.map(({ freq, startDate, plannedTime, dueTime, options }, index) => {
		const deadline = buildDeadline(dueTime && startDate, dueTime);
		return buildTestSeries(`Series${index}`, { freq, startDate }, { plannedTime, ...deadline, ...options });
	});
	const rows = combineRows([{ cards: cardRows }, ...seriesRows]);
	return startPermittedApp({ rows, settings, pendingLimit, now: `${TODAY}T${nowTime}` });
}

function assertProperty(check) {
	const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
		const app = await startScenario(scenario);
		await check(app, app.fakes.notifier).finally(() => stopApp(app.context));
	});
	return fc.assert(property, RUN_OPTIONS);
}

/** Daily and weekly series count until the notification that asks the user to open the app. */
function listCoveredCards({ state: { tables, planningDate } }, { pending }) {
	const limitNotice = pending.find(({ body }) => body.text.includes('Open Handful'));
	const occurrences = listSeries(tables, planningDate)
		.flatMap(series => listVirtualOccurrences(tables, series, planningDate, addDays(TODAY, 58)))
		.filter(card => {
			const isRoutine = ['daily', 'weekly'].includes(tables.rules.get(card.ruleId).freq);
			return !isRoutine || !limitNotice || card.dueAt < toLocalDateTime(limitNotice.fireAt);
		});
	return [...tables.cards.values()].filter(card => card.ruleId === null).concat(occurrences);
}

test('with default reminders, every deadline more than a day ahead has an alert before it', () =>
	assertProperty(async (app, notifier) => {
		const earliestMs = app.fakes.clock.getNow().getTime() + DAY_MS;
		const { pending } = notifier;
		const isAlerted = ({ id, dueAt }) =>
			pending.some(({ fireAt, body }) => id in body.scheduleKeys && Date.parse(fireAt) < Date.parse(dueAt));
		const deadlines = listCoveredCards(app, notifier).filter(
			({ dueAt, reminderOffsets }) => reminderOffsets === null && Date.parse(dueAt) > earliestMs,
		);
		expect(deadlines.filter(card => !isAlerted(card))).toEqual([]);
	}));

test('no notification falls in the closed period unless its card asks, with ignoresClosingTime or extraReminderAt', () =>
	assertProperty(async (app, { pending }) => {
		const { settings } = app.state.tables;
		for (const { fireAt, body } of pending) {
			if (!isClosedAt(getTimePart(toLocalDateTime(fireAt)), settings)) continue;
			const { ignoresClosingTime, extraReminderAt } = await app.getCard(body.cardId);
			expect(ignoresClosingTime || extraReminderAt === fireAt).toBe(true);
		}
	}));

test("the pending notifications stay under the platform's limit, with room for the focus and daily ones", () =>
	assertProperty(async (_app, { pending, pendingLimit }) => {
		expect(pending.length + 2).toBeLessThanOrEqual(pendingLimit);
	}));

test('reconciling twice changes nothing', () =>
	assertProperty(async (app, { calls }) => {
		calls.length = 0;
		await reconcileNotifications(app.context, false);
		expect(calls).toEqual([]);
	}));
