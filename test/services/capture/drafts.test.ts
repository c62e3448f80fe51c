import { MAX_DRAFT_LENGTH, MAX_EARLIER_DRAFT_COUNT, QUICK_ADD_DRAFT_FLAG } from '@/config/capture';
import { getDrafts, parseDrafts, updateDraft } from '@/services/capture/drafts';
import { startTestApp } from '@/test/support/startTestApp';

async function shareTexts(count, createText = index => `Shared ${index}`) {
	const app = await startTestApp();
	updateDraft(app.context, { text: 'stamps' });
	for (let index = 0; index < count; index++) app.fakes.sharedTextReceiver.shareText(createText(index));
	return app;
}

test('a typed draft is retained after any number of shares', async () => {
	const app = await shareTexts(MAX_EARLIER_DRAFT_COUNT * 2);
	expect(getDrafts(app.context).earlier.map(({ text }) => text)).toContain('stamps');
});

test('a toast names the draft that no longer fits', async () => {
	const app = await shareTexts(MAX_EARLIER_DRAFT_COUNT + 1);
	expect(app.state.toast.message).toBe('No room for this draft: Shared 0');
});

test('a toast says that text over the limit was cut', async () => {
	const app = await shareTexts(1, () => 'a'.repeat(MAX_DRAFT_LENGTH + 1));
	expect(app.state.toast.message).toBe('Only the first 200,000 characters fit in a draft.');
});

test('the stored drafts stay under 2 MB', async () => {
	const app = await shareTexts(MAX_EARLIER_DRAFT_COUNT, index => `${index}${'字'.repeat(1_000_000)}`);
	expect(Buffer.byteLength(app.state.flags[QUICK_ADD_DRAFT_FLAG])).toBeLessThan(2_000_000);
});

test.each(['{"current":{"text":"Buy sta', 'null', '{"current":{}}'])(
	'the stored value %s gives an empty draft',
	value => {
		expect(parseDrafts(value).current.text).toBe('');
	},
);

test('a draft stored by version 1.0 keeps its text and removed chips', () => {
	const current = {
		text: 'Run today',
		source: 'typed',
		ignoredPhrases: ['today'],
		confirmedPeople: [],
		isCardPerLine: false,
	};
	expect(parseDrafts(JSON.stringify({ current, earlier: [] })).current).toMatchObject(current);
});
