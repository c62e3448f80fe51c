import { test } from '@/test/screenshots/support/fixtures';
import { buildTestCard } from '@/test/support/builders';

const TEXTS = {
	en: {
		filled: 'Send slides @Lin second Tuesday monthly at 10am #design',
		everyField: 'Write the bid tomorrow 3pm due Friday at noon !!! 1.5h #work #clients @Lin @Sam',
		list: '- Buy stamps tomorrow\n- Call the vet at 3 #home\n- Renew the passport by 1 March\n- Oil the hinges\n- Book the hall',
		long: 'Read the notes from the planning call. '.repeat(12),
		transcript: 'Call the dentist tomorrow at half past four',
	},
	'zh-Hans': {
		filled: '明天上午十点 #设计 @Lin 评审稿',
		everyField: '明天下午3点 写标书 周五中午12点前 !!! 1.5小时 #工作 #客户 @小林 @老王',
		list: '1. 明天买邮票\n2. 下午3点给兽医打电话 #家里\n3. 3月1日前换护照\n4. 给门轴上油\n5. 订场地',
		long: '把规划会上的记录从头再读一遍，整理出要跟进的事。'.repeat(12),
		transcript: '明天下午四点半给牙医打电话',
	},
};

test('quick add', async ({ app, page, t, capture, variant }) => {
	const texts = TEXTS[variant.language];
	const input = page.getByRole('textbox', { name: t('capture.inputLabel') });
	await app.open({ path: '/deck' });
	await app.navigate('/add');
	await capture('quick-add-empty');

	for (const [name, text] of [
		['filled', texts.filled],
		['every-field', texts.everyField],
		['suggestions', `${texts.transcript} #`],
		['long-text', texts.long],
		['list', texts.list],
	]) {
		await input.fill(text);
		await capture(`quick-add-${name}`);
	}

	await page.getByRole('radio', { name: t('capture.cardPerLine') }).click();
	await capture('quick-add-card-per-line');
	await page.getByRole('button', { name: t('capture.addMany', { count: 5 }) }).click();
	await capture('quick-add-added');

	await page.getByRole('button', { name: t('capture.dictate') }).click();
	await page.getByRole('status', { name: t('capture.listening') }).waitFor();
	await app.evaluate(({ fakes }, transcript) => fakes.speechRecognizer.emitTranscript(transcript), texts.transcript);
	await capture('quick-add-listening');
	await app.evaluate(({ fakes }) => fakes.speechRecognizer.endSession('denied'));
	await capture('quick-add-microphone-denied');

	await app.failNextWrite();
	await page.getByRole('button', { name: t('capture.add'), exact: true }).click();
	await capture('quick-add-write-failed');
});

test('links', async ({ app, page, t, capture }) => {
	await app.open({ path: '/links' });
	await capture('links');
	await app.navigate('/count');
	await capture('link-count');
	await app.navigate('/finish');
	await capture('link-finish');
	await page.getByRole('button', { name: t('capture.finish.undo') }).click();
	await capture('link-finish-confirm');
});

test('links with a long title and then an empty hand', async ({ app, capture, variant }) => {
	await app.open({ path: '/count', rows: { cards: [buildTestCard(TEXTS[variant.language].long.slice(0, 200))] } });
	await capture('link-count-long-title');
	await app.navigate('/finish?delivery=1&isLaunch=false');
	await capture('link-finish-long-title');
	await app.setClock('2027-01-13T23:00');
	await app.navigate('/finish?delivery=2&isLaunch=false');
	await capture('link-finish-empty');
	await app.navigate('/count');
	await capture('link-count-empty');
});
