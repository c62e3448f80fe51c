import { expect, test } from '@/test/e2e/support/fixtures';
import { buildTestCard } from '@/test/support/builders';

const rows = { cards: ['First', 'Second'].map(title => buildTestCard(title)) };

/** Runs in the page. Returns the names of the reachable controls that `toast` overlaps, other than its own. */
function listCoveredControls(toast) {
	const area = toast.getBoundingClientRect();
	const layer = toast.closest('[role="dialog"]') ?? document;
	return [...layer.querySelectorAll('button, input, textarea, [tabindex="0"]')]
		.filter(control => !toast.contains(control) && !control.closest('[aria-hidden="true"]'))
		.filter(control => {
			const { left, right, top, bottom } = control.getBoundingClientRect();
			return left < area.right && right > area.left && top < area.bottom && bottom > area.top;
		})
		.map(control => control.getAttribute('aria-label'));
}

function showLongToast(app) {
	const message = 'The phone is out of storage, so nothing was changed. Free some space, and then try again.';
	return app.evaluate(async ({ getContext }, toast) => (await getContext()).store.setState({ toast }), {
		id: 0,
		tone: 'error',
		message,
		undoChanges: null,
	});
}

for (const path of ['/', '/deck', '/calendar', '/settings', '/search', '/add', '/card/First', '/missing']) {
	test(`a message covers no control at ${path}`, async ({ app, page }) => {
		await app.open({ rows, path });
		await showLongToast(app);

		expect(await page.getByRole('alert').evaluate(listCoveredControls)).toEqual([]);
	});
}

test('a message covers no control of a sheet', async ({ app, page }) => {
	await app.open({ rows });
	await page.getByRole('button', { name: 'Snooze' }).tap();
	await showLongToast(app);

	expect(await page.getByRole('dialog').getByRole('alert').evaluate(listCoveredControls)).toEqual([]);
});

test('a message with Undo does not move the screen', async ({ app, page }) => {
	await app.open({ rows });
	const stackBox = await page.getByTestId('card-stack').boundingBox();

	await page.getByRole('button', { name: 'Done', exact: true }).tap();

	await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
	expect(await page.getByTestId('card-stack').boundingBox()).toEqual(stackBox);
});
