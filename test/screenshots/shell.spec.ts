import { test } from '@/test/screenshots/support/fixtures';

test('onboarding', async ({ app, page, t, capture }) => {
	await app.open({ isOnboarded: false, rows: {} });
	await capture('onboarding-practice');
	await page.getByRole('button', { name: t('today.showBack') }).tap();
	await capture('onboarding-practice-back');
	await page.getByRole('button', { name: t('shell.onboarding.skip') }).tap();
	await capture('onboarding-deal-size');
	await page.getByRole('radio', { name: '9' }).tap();
	await capture('onboarding-deal-size-9');
	await page.getByRole('button', { name: t('common.next') }).tap();
	await capture('onboarding-closing-time');
	await page.getByRole('button', { name: t('common.next') }).tap();
	await capture('onboarding-start');
	await page.getByRole('switch', { name: t('reminders.dailyHand.label') }).tap();
	await capture('onboarding-start-morning-hand');
});

test('settings', async ({ app, page, t, capture }) => {
	async function captureSheet(label, name) {
		await page.getByRole('button', { name: label }).tap();
		await capture(name);
		await page.getByRole('button', { name: t('common.close'), exact: true }).tap({ position: { x: 20, y: 20 } });
	}

	await app.open({ path: '/settings' });
	await capture('settings');
	await captureSheet(t('shell.settings.budget'), 'settings-budget');
	await captureSheet(t('shell.settings.closingTime'), 'settings-closing-time');
	await app.failNextWrite();
	await page.getByRole('switch', { name: t('shell.settings.decay') }).tap();
	await capture('settings-write-failed');
	await page.getByText(t('shell.settings.privacy')).scrollIntoViewIfNeeded();
	await capture('settings-end');
	await captureSheet(t('shell.settings.language'), 'settings-language');
	await app.navigate('/no-such-route');
	await capture('not-found');
});

test('database error', async ({ app, page, t, capture }) => {
	await app.open({ isOpenFailing: true, rows: {} });
	await capture('database-error');
	await page.getByRole('button', { name: t('common.retry') }).tap();
	await capture('database-error-retried');
});

test('render error', async ({ app, allowedConsoleMessages, capture }) => {
	allowedConsoleMessages.push(/Cannot convert a Symbol value/);
	await app.open({ path: '/card/catalogue' });
	await app.evaluate(async ({ getContext }) => {
		const { store } = await getContext();
		const { tables } = store.getState();
		const card = { ...tables.cards.get('catalogue'), snoozeUntil: Symbol('unrenderable') };
		store.setState({ tables: { ...tables, cards: new Map(tables.cards).set(card.id, card) } });
	});
	await capture('render-error');
});

test('messages', async ({ app, page, t, capture }) => {
	async function captureMessage(name) {
		await app.evaluate(
			async ({ getContext }, message) =>
				(await getContext()).store.setState({ toast: { id: Date.now(), tone: 'error', message, undoChanges: null } }),
			t('reminders.settings.explanation', { morningTime: '08:00' }),
		);
		await capture(name);
	}

	await app.open();
	await captureMessage('message-long');
	await page.getByRole('button', { name: t('today.split') }).tap();
	await captureMessage('message-sheet');
	for (const route of ['search', 'add']) {
		await app.navigate(`/${route}`);
		await captureMessage(`message-${route}`);
	}
});
