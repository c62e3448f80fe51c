import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { redirectSystemPath } from '@/app/+native-intent';
import { ONBOARDED_FLAG } from '@/config/onboarding';
import { setFlag } from '@/services/app/flags';
import { buildTestCard } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { listStackRoutes } from '@/test/support/listStackRoutes';
import { renderApp } from '@/test/support/renderApp';

const HAND_ROWS = { cards: [buildTestCard('first', { priority: 3 }), buildTestCard('second')] };

function launchByLink(url, options = {}) {
	return renderApp({ path: redirectSystemPath({ path: url, initial: true }), ...options });
}

async function openLink(app, url) {
	await app.advanceTimers(10);
	await act(() => router.navigate(redirectSystemPath({ path: url, initial: false })));
	await app.waitUntilIdle();
}

test('the add link fills the sheet and adds nothing by itself', async () => {
	const text = 'Read https://example.com/a%20b?c=1&d=2#e';
	const app = await launchByLink(`handful://add?text=${encodeURIComponent(text)}`);
	expect(screen.getByLabelText('New card')).toHaveDisplayValue(text);
	expect((await app.readRows()).cards).toEqual([]);
});

test('a card from the add link has the source shortcut', async () => {
	const app = await renderApp();
	await openLink(app, 'handful://add?text=milk');
	await pressButton('Add to deck');
	await app.waitUntilIdle();
	expect((await app.readRows()).cards).toMatchObject([{ title: 'milk', source: 'shortcut' }]);
});

test('the same add link fills the open sheet again', async () => {
	const app = await launchByLink('handful://add?text=milk');
	await pressButton('Add to deck');
	await openLink(app, 'handful://add?text=milk');
	expect(screen.getByLabelText('New card')).toHaveDisplayValue('milk');
});

test('an add link that arrives before onboarding opens after it', async () => {
	const app = await launchByLink('handful://add?text=milk', { isOnboarded: false });
	await act(() => setFlag(app.context, ONBOARDED_FLAG, 'true'));
	expect(await screen.findByLabelText('New card')).toHaveDisplayValue('milk');
});

test('text shared during onboarding opens after it', async () => {
	const app = await renderApp({ isOnboarded: false });
	await act(() => app.fakes.sharedTextReceiver.shareText('Read this'));
	await act(() => setFlag(app.context, ONBOARDED_FLAG, 'true'));
	expect(await screen.findByLabelText('New card')).toHaveDisplayValue('Read this');
});

test.each(['handful://count', 'handful://finish'])('%s says when the hand is empty', async url => {
	await launchByLink(url);
	expect(await screen.findByRole('heading', { name: 'Hand empty' })).toBeOnTheScreen();
});

test('a finish link delivered twice finishes one card', async () => {
	const app = await launchByLink('handful://finish', { rows: HAND_ROWS });
	await openLink(app, 'handful://finish');
	expect(app.listHandTitles()).toEqual(['second']);
});

test('a later finish link is handled while the screen of the first is open', async () => {
	const app = await launchByLink('handful://finish', { rows: HAND_ROWS });
	await app.setClock('2027-01-13T10:00');
	await openLink(app, 'handful://finish');
	expect(app.listHandTitles()).toEqual([]);
});

test('a finish can be undone after its toast has expired', async () => {
	const app = await launchByLink('handful://finish', { rows: HAND_ROWS });
	await app.advanceTimers(6000);
	await pressButton('Not done');
	await app.waitUntilIdle();
	expect(app.listHandTitles()).toEqual(['first', 'second']);
});

test('a tapped reminder closes the quick add sheet before it opens its card', async () => {
	const app = await renderApp({
		path: '/add',
		rows: { cards: [buildTestCard('call', { plannedDate: '2027-01-13', plannedTime: '10:00' })] },
		prepare: fakes => fakes.permissions.request('notifications'),
	});
	const [{ id }] = app.fakes.notifier.pending;
	await app.setClock('2027-01-13T10:00');
	await act(async () => app.fakes.notifier.tapNotification(id));
	await app.waitUntilIdle();
	expect(listStackRoutes(app.router)).toEqual(['(tabs)', 'card/[id]']);
});

test('a link on the Settings page is copied', async () => {
	const app = await renderApp({ path: '/settings' });
	await pressButton('Shortcuts and links');
	await pressButton('Count cards left');
	expect(app.fakes.clipboard.text).toBe('handful://count');
});
