import { test } from '@/test/screenshots/support/fixtures';
import { buildTestCard, buildTestSteps } from '@/test/support/builders';

const TEXTS = {
	en: { title: 'Review the spring catalogue layout', steps: ['Check the colour proofs', 'Send notes to Lin'] },
	'zh-Hans': { title: '评审春季目录设计稿', steps: ['核对打样颜色', '把意见发给小林'] },
};

function buildRows({ title, steps }) {
	const cards = [buildTestCard(title, { id: 'first', priority: 3 }), buildTestCard(steps[0], { id: 'second' })];
	return { cards, steps: buildTestSteps('first', steps) };
}

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const advanceClock = (app, durationMs) => app.evaluate(({ fakes }, ms) => fakes.clock.advance(ms), durationMs);

test('focus session', async ({ app, page, t, variant, capture }) => {
	await app.open({ path: '/focus?cardId=first', rows: buildRows(TEXTS[variant.language]) });
	await capture('focus-setup');
	await page.getByRole('button', { name: t('focus.length') }).click();
	await capture('focus-length');
	await pressButton(page, t('common.set'));

	await pressButton(page, t('focus.start'));
	await app.waitUntilIdle();
	await advanceClock(app, 7 * 60_000);
	await capture('focus-running');
	await pressButton(page, t('focus.pause'));
	await capture('focus-paused');
	await pressButton(page, t('focus.resume'));

	await pressButton(page, t('focus.minimize'));
	await capture('focus-bar');
	await app.navigate('/focus?cardId=second');
	await capture('focus-switch');
	await pressButton(page, t('common.cancel'));
	await pressButton(page, t('focus.minimize'));

	await advanceClock(app, 20 * 60_000);
	await capture('focus-bar-finished');
	await app.navigate('/focus');
	await capture('focus-finished');

	await pressButton(page, t('focus.anotherRound'));
	await app.waitUntilIdle();
	await advanceClock(app, 12 * 60_000);
	for (const name of TEXTS[variant.language].steps) await page.getByRole('checkbox', { name }).last().click();
	await capture('focus-card-done');
});

test('focus with long text, many steps and no notifications', async ({ app, page, t, variant, capture }) => {
	const { title, steps } = TEXTS[variant.language];
	await app.open({
		path: '/focus?cardId=first',
		rows: buildRows({
			title: `${title} `.repeat(20).slice(0, 200),
			steps: Array.from({ length: 500 }, (_, index) => `${index + 1}. ${steps.join(' ')}`),
		}),
		settings: { focusMin: 90 },
		permissions: { notifications: 'denied' },
	});
	await capture('focus-setup-long');
	await pressButton(page, t('focus.start'));
	await capture('focus-denied');
});

test('focus without a session', async ({ app, capture }) => {
	await app.open({ path: '/focus' });
	await capture('focus-empty');
});

test('focus settings', async ({ app, page, t, capture }) => {
	const calendarSwitch = page.getByRole('switch', { name: t('focus.settings.calendar') });
	const centerSwitch = () => calendarSwitch.evaluate(element => element.scrollIntoView({ block: 'center' }));
	await app.open({ path: '/settings', permissions: { calendar: 'denied' } });
	await centerSwitch();
	await capture('focus-settings-denied');

	await app.open({ path: '/settings', permissions: { calendar: 'granted' } });
	await app.evaluate(({ fakes }) => void (fakes.focusCalendar.syncedAccountName = 'iCloud'));
	await calendarSwitch.click();
	await capture('focus-settings-consent');
	await pressButton(page, t('focus.settings.consentConfirm'));
	await centerSwitch();
	await capture('focus-settings-on');
});
