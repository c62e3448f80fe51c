import { buildDeadline } from '@/lib/cards/deadline';
import { describeReminderOffset } from '@/lib/reminders/reminderOffsets';
import { buildTestCard } from '@/test/support/builders';

import { test } from './support/fixtures';

const GRANTED = {
	notifications: 'granted',
	exactAlarms: 'granted',
	location: 'granted',
	backgroundLocation: 'granted',
} as const;

const LONG_LABEL = 'The parcel counter behind the central station 火车站后面的快递柜';

function buildLocation(cardId, label) {
	return { id: cardId, cardId, label, lat: 31.2304, lng: 121.4737, radiusM: 1000, onEnter: true };
}

/** Changes the phone's settings while the app is in the background. */
async function changePhone(app, { permissions = {}, monitor = {} }) {
	await app.setForeground(false);
	await app.evaluate(
		({ fakes }, changes) => {
			Object.assign(fakes.permissions.statuses, changes.permissions);
			Object.assign(fakes.locationMonitor, changes.monitor);
		},
		{ permissions, monitor },
	);
	await app.setForeground(true);
}

function findButton(scope, name) {
	return scope.getByRole('button', { name, exact: true });
}

test('a new location', async ({ app, page, t, capture }) => {
	await app.open({ path: '/card/dentist' });
	await app.navigate('/place/dentist');
	await capture('place-empty');

	await changePhone(app, { monitor: { position: null } });
	await findButton(page, t('location.useCurrentPosition')).tap();
	await page.getByRole('textbox', { name: t('location.lat') }).fill('131.2');
	await findButton(page, t('location.save')).tap();
	await capture('place-errors');

	await findButton(page, t('common.back')).tap();
	await capture('place-discard');
});

test('an existing location', async ({ app, page, t, capture }) => {
	await app.open({ path: '/place/parcel', permissions: GRANTED });
	await capture('place');
	await findButton(page, t('location.showMap')).tap();
	await capture('place-map-consent');
	await findButton(page.getByRole('dialog'), t('location.showMap')).tap();
	await capture('place-map');
	await findButton(page, t('location.hideMap')).tap();

	await changePhone(app, { permissions: { location: 'denied', backgroundLocation: 'denied' } });
	await findButton(page, t('location.useCurrentPosition')).tap();
	await capture('place-denied');
	await changePhone(app, { permissions: GRANTED, monitor: { availability: 'unsupported' } });
	await capture('place-unsupported');
	await app.navigate('/place/unknown');
	await capture('place-missing');
});

test('notes in the editor and in Settings', async ({ app, page, t, capture }) => {
	const fields = { plannedDate: '2027-01-14', plannedTime: '23:00' };
	const cards = Array.from({ length: 20 }, (_, index) => buildTestCard(`Parcel ${index}`, fields));
	const rows = {
		cards: [...cards, buildTestCard('Extra')],
		locationReminders: cards.map(({ id }) => buildLocation(id, LONG_LABEL)),
	};
	async function captureAround(text, name) {
		const visibleText = page.getByText(text, { exact: true }).filter({ visible: true }).last();
		await visibleText.evaluate(element => element.scrollIntoView({ block: 'center' }));
		await capture(name);
	}

	await app.open({ path: '/place/Extra', rows, permissions: GRANTED });
	await capture('place-limit');
	await app.navigate('/place/Parcel 0');
	await capture('place-long');

	for (const [suffix, permissions] of [
		['granted', GRANTED],
		['partial', { exactAlarms: 'denied', backgroundLocation: 'denied' }],
		['denied', { notifications: 'denied' }],
	]) {
		await changePhone(app, { permissions });
		await app.navigate('/card/Parcel 0');
		await captureAround(t('editor.estimate'), `reminders-editor-${suffix}`);
		await app.navigate('/settings');
		await captureAround(t('reminders.settings.notifications'), `reminders-settings-${suffix}`);
	}
});

test('the Remind row and its sheet', async ({ app, page, t, variant, capture }) => {
	const title = variant.language === 'en' ? 'Send the essay to Kim' : '把论文发给小金';
	const cards = [buildTestCard(title, { id: 'essay', ...buildDeadline('2027-01-15', '23:59') }), buildTestCard('Read')];
	const remindRow = page.getByRole('button', { name: `${t('reminders.remind.label')}, ` }).filter({ visible: true });
	const centerRow = () => remindRow.evaluate(element => element.scrollIntoView({ block: 'center' }));
	const chooseOffset = offsetMin => page.getByRole('checkbox', { name: describeReminderOffset(offsetMin, t) }).tap();

	await app.open({ path: '/card/essay', rows: { cards }, permissions: GRANTED });
	await centerRow();
	await capture('remind-row');
	await remindRow.tap();
	await capture('remind-default');
	await chooseOffset(1440);
	await chooseOffset(0);
	await findButton(page, t('reminders.remind.other')).tap();
	await capture('remind-other');
	await findButton(page, t('reminders.remind.add')).tap();
	await page.getByRole('switch', { name: t('reminders.remind.repeats') }).tap();
	await capture('remind-full');
	await page
		.getByRole('dialog')
		.getByRole('switch', { name: t('reminders.closing.label') })
		.tap();
	await findButton(page, t('common.set')).tap();
	await centerRow();
	await capture('remind-row-own');

	await app.open({ path: '/card/Read', rows: { cards }, permissions: GRANTED });
	await remindRow.tap();
	await capture('remind-undated');
});

test('the reminder notes of quick add', async ({ app, page, t, variant, capture }) => {
	const text = variant.language === 'en' ? 'Send the essay by Friday 11:59pm' : '周五晚上11点59分前交论文';
	await app.open({ path: '/add', permissions: GRANTED });
	await page.getByRole('textbox').first().fill(text);
	await capture('remind-quick-add');
	await page.getByRole('switch', { name: t('reminders.closing.label') }).tap();
	await capture('remind-quick-add-exempt');
	await changePhone(app, { permissions: { notifications: 'denied' } });
	await capture('remind-quick-add-denied');
});

test('the daily notification', async ({ app, page, t, capture }) => {
	await app.open({ path: '/settings', permissions: GRANTED });
	const dailySwitch = page.getByRole('switch', { name: t('reminders.dailyHand.label') });
	await dailySwitch.tap();
	await dailySwitch.evaluate(element => element.scrollIntoView({ block: 'center' }));
	await capture('reminders-daily');
});
