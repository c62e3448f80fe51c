import { MAX_LIST_LINE_COUNT } from '@/config/capture';
import { MAX_NOTES_LENGTH } from '@/config/limits';
import { addDraftCards } from '@/services/capture/addDraftCards';
import { getDrafts, updateDraft } from '@/services/capture/drafts';
import { startTestApp } from '@/test/support/startTestApp';

async function startWithDraft(draft) {
	const app = await startTestApp();
	updateDraft(app.context, draft);
	return app;
}

test('a rule in the text starts a series', async () => {
	const app = await startWithDraft({ text: 'gym every Friday at 6pm' });
	await addDraftCards(app.context);
	expect((await app.readRows()).rules).toMatchObject([{ freq: 'weekly', byWeekday: [5], startDate: '2027-01-15' }]);
});

test('a card per line drops list markers and blank lines', async () => {
	const text = '- [ ] stamps\n\n2. 1.5 kg of flour\r\n• Monday\n3、买菜';
	const app = await startWithDraft({ text, isCardPerLine: true });
	await addDraftCards(app.context);
	const { cards } = await app.readRows();
	expect(cards.map(card => card.title).sort()).toEqual(['1.5 kg of flour', 'Monday', 'stamps', '买菜']);
});

test('a double tap adds one card', async () => {
	const app = await startWithDraft({ text: 'stamps' });
	await Promise.all([addDraftCards(app.context), addDraftCards(app.context)]);
	expect((await app.readRows()).cards).toHaveLength(1);
});

test('a failed write keeps the draft', async () => {
	const app = await startWithDraft({ text: 'stamps' });
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await addDraftCards(app.context);
	expect(getDrafts(app.context).current.text).toBe('stamps');
});

test('text over the notes limit is refused and kept', async () => {
	const text = 'a '.repeat(MAX_NOTES_LENGTH);
	const app = await startWithDraft({ text });
	expect(await addDraftCards(app.context)).toEqual([]);
	expect(getDrafts(app.context).current.text).toBe(text);
});

test('a list over the line limit is refused with the limit', async () => {
	const app = await startWithDraft({ text: 'a\n'.repeat(MAX_LIST_LINE_COUNT + 1), isCardPerLine: true });
	expect(await addDraftCards(app.context)).toEqual([]);
	expect(app.state.toast.message).toContain(String(MAX_LIST_LINE_COUNT));
});

test('shared text keeps the draft that it displaces', async () => {
	const app = await startWithDraft({ text: 'stamps' });
	app.fakes.sharedTextReceiver.shareText('Read this');
	expect(getDrafts(app.context)).toMatchObject({
		current: { text: 'Read this', source: 'share' },
		earlier: [{ text: 'stamps', source: 'typed' }],
	});
});

test('the card typed after a shared one has the source typed', async () => {
	const app = await startWithDraft({ text: 'Read this', source: 'share' });
	await addDraftCards(app.context);
	updateDraft(app.context, { text: 'stamps' });
	const [cardId] = await addDraftCards(app.context);
	expect((await app.getCard(cardId)).source).toBe('typed');
});
