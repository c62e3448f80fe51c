import { test } from '@/test/screenshots/support/fixtures';
import { buildTestCard } from '@/test/support/builders';

test('splitting a long card', async ({ app, page, t, capture, variant }) => {
	const task = variant.language === 'en' ? 'pack the box for room' : '把这个房间的东西全部打包并贴好标签';
	const text = Array.from({ length: 11 }, (_, index) => `${task} ${index + 1}`).join(', ');
	await app.open({ rows: { cards: [buildTestCard(text.slice(0, 200), { notes: text })] } });
	await capture('split-long-card');
	await page.getByRole('button', { name: t('today.split') }).tap();
	await capture('split-long-card-steps');
});
