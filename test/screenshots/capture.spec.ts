import { test } from '@/test/screenshots/support/fixtures';
import { buildTestCard } from '@/test/support/builders';

const TEXTS = {
	en: {
		filled: 'Send slides @Lin second Tuesday monthly at 10am #design',
		everyField: 'Write the bid tomorrow 3pm due Friday at noon !!! 1.5h #work #clients @Lin @Sam',
		list: '- Buy stamps tomorrow\n- Call the vet at 3 #home\n- Renew the passport by 1 March\n- Oil the hinges\n- Book the hall',
		long: 'Read the notes from the planning call. '.repeat(12),
		reminder: 'Send the essay to @Kim by Friday 11:59pm, remind me a day before',
		offer: 'Take pills every day at 8am and 8pm #health',
		ambiguous: 'Choir every Monday at 7 和@张伟排练',
		range: 'Conference Jan 20 to Jan 22',
		transcript: 'Call the dentist tomorrow at half past four',
	},
	'zh-Hans': {
		filled: '明天上午十点 #设计 @Lin 评审稿',
		everyField: '明天下午3点 写标书 周五中午12点前 !!! 1.5小时 #工作 #客户 @小林 @老王',
		list: '1. 明天买邮票\n2. 下午3点给兽医打电话 #家里\n3. 3月1日前换护照\n4. 给门轴上油\n5. 订场地',
		long: '把规划会上的记录从头再读一遍，整理出要跟进的事。'.repeat(12),
		reminder: '周五23:59前把论文发给@小林，提前一天提醒我',
		offer: '每月1号和15号交房租 #家里',
		ambiguous: '每周一7点和@张伟吃饭',
		range: '1月20日至22日出差',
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
		['reminder', texts.reminder],
		['offer', texts.offer],
		['ambiguous', texts.ambiguous],
		['range', texts.range],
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
	await page.getByRole('button', { name: t('common.undo'), exact: true }).click();
	await capture('quick-add-undone');
	await input.fill('');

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

test('quick add drafts', async ({ app, page, t, capture, variant }) => {
	await app.open({ path: '/add' });
	await page.getByRole('textbox', { name: t('capture.inputLabel') }).fill(TEXTS[variant.language].transcript);
	await app.evaluate(({ fakes }) =>
		fakes.sharedTextReceiver.shareText('5 exercises to do every morning\nhttps://example.com/exercises'),
	);
	await capture('quick-add-shared-page');
	await page.getByRole('button', { name: t('capture.clear'), exact: true }).click();
	await capture('quick-add-cleared');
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
	await app.navigate('/finish?delivery=1');
	await capture('link-finish-long-title');
	await app.setClock('2027-01-13T23:00');
	await app.navigate('/finish?delivery=2');
	await capture('link-finish-empty');
	await app.navigate('/count');
	await capture('link-count-empty');
});
