import { test } from './support/fixtures';

// docs/images/screens.png shows these five side by side.
test('the screens in the README', async ({ app, page, t, variant, capture }) => {
	await app.open({ permissions: { notifications: 'granted' } });
	await capture('readme-1');
	await app.navigate('/tomorrow');
	await capture('readme-2');
	await app.relaunch({ path: '/deck' });
	await capture('readme-4');
	await app.navigate('/add');
	const text =
		variant.language === 'en'
			? 'Send the essay to @Kim by Friday 5pm, remind me a day before'
			: '周五下午5点前交论文 提前一天提醒';
	await page.getByRole('textbox').fill(text);
	await capture('readme-3');
	await app.relaunch({ path: '/calendar' });
	await page.getByRole('radio', { name: t('calendar.modes.agenda') }).tap();
	await capture('readme-5');
});
