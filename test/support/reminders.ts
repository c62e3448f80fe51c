import { createLocalDateTime, createMoment } from '@/lib/dates/localTime';
import { handleGeofenceEvent } from '@/services/location/handleGeofenceEvent';

import { createTestAdapters, TestApp } from './startTestApp';

export const ALERT_PERMISSIONS = {
	notifications: 'granted',
	exactAlarms: 'granted',
	location: 'granted',
	backgroundLocation: 'granted',
};

export const POST_OFFICE = { lat: 31.24, lng: 121.49 };
export const FAR_AWAY = { lat: 31.3, lng: 121.6 };

export function buildTestLocation(cardId, fields = {}) {
	return {
		id: `${cardId} location`,
		cardId,
		label: 'Post office',
		...POST_OFFICE,
		radiusM: 200,
		onEnter: true,
		...fields,
	};
}

/** Returns fakes on which every permission of reminders and locations is granted, unless `permissions` overrides it. */
export async function createPermittedAdapters({ permissions = {}, pendingLimit = 64, ...options } = {}) {
	const fakes = await createTestAdapters(options);
	Object.assign(fakes.permissions.statuses, ALERT_PERMISSIONS, permissions);
	fakes.notifier.pendingLimit = pendingLimit;
	return fakes;
}

export async function startPermittedApp(options) {
	return new TestApp(await createPermittedAdapters(options)).launch();
}

/** `time` is an instant or epoch milliseconds. */
export function toLocalDateTime(time) {
	const moment = createMoment(new Date(time));
	return createLocalDateTime(moment.calendarDate, moment.time);
}

/** Returns the local date and time of each pending notification, earliest first. */
export function listPendingTimes({ notifier }) {
	return notifier.pending.map(({ fireAt }) => toLocalDateTime(fireAt));
}

export async function returnToForeground(app) {
	app.fakes.lifecycle.setForeground(false);
	app.fakes.lifecycle.setForeground(true);
	await app.waitUntilIdle();
}

/** Moves the phone and delivers the resulting geofence events. */
export async function movePhone(app, position) {
	for (const event of app.fakes.locationMonitor.moveTo(position)) await handleGeofenceEvent(app.context, event);
	await app.waitUntilIdle();
}

/** Joins the cards and rules of `rowSets`. */
export function combineRows(rowSets) {
	return { cards: rowSets.flatMap(({ cards }) => cards), rules: rowSets.flatMap(({ rules = [] }) => rules) };
}
