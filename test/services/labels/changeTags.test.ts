import { changeTags } from '@/services/labels/changeTags';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const rows = { cards: [buildTestCard('a', { tags: ['Work', 'urgent'] }), buildTestCard('b', { tags: ['trip'] })] };

test('each card keeps its other tags', async () => {
	const app = await startTestApp({ rows });
	await changeTags(app.context, ['a', 'b'], { addedTags: ['Trip'], removedTags: ['work'] });
	expect((await app.readRows()).cards.map(card => card.tags)).toEqual([['urgent', 'Trip'], ['trip']]);
});

test('adding a tag that the card has changes nothing', async () => {
	const app = await startTestApp({ rows });
	expect((await changeTags(app.context, 'a', { addedTags: ['work'], removedTags: [] })).status).toBe('unchanged');
});

test('tagging an occurrence leaves the next one as it is', async () => {
	const app = await startTestApp({ rows: buildTestSeries('gym', { freq: 'daily', startDate: '2027-01-15' }) });
	await changeTags(app.context, 'gym_2027-01-15', { addedTags: ['legs'], removedTags: [] });
	expect((await app.getCard('gym_2027-01-16')).tags).toEqual([]);
});
