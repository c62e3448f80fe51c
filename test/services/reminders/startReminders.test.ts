import { buildTestCard } from '@/test/support/builders';
import { startTestApp } from '@/test/support/startTestApp';

const TIMED_FIELDS = { plannedDate: '2027-01-13', plannedTime: '10:00' };

async function addCard(app, fields) {
	await app.addCard({ title: 'Call', source: 'typed', ...fields });
	await app.waitUntilIdle();
}

async function startAppWithDeniedPermission() {
	const app = await startTestApp();
	app.fakes.permissions.promptAnswers.notifications = 'denied';
	await addCard(app, TIMED_FIELDS);
	return app;
}

test('a launch never prompts', async () => {
	const app = await startTestApp({ rows: { cards: [buildTestCard('Call', TIMED_FIELDS)] } });
	expect(app.fakes.permissions.promptedNames).toEqual([]);
});

test('a card without a reminder does not prompt', async () => {
	const app = await startTestApp();
	await addCard(app, { plannedDate: '2027-01-14' });
	expect(app.fakes.permissions.promptedNames).toEqual([]);
});

test('the first card with a reminder prompts, and is then scheduled', async () => {
	const app = await startTestApp();
	await addCard(app, TIMED_FIELDS);
	expect(app.fakes.permissions.promptedNames).toEqual(['notifications']);
	expect(app.fakes.notifier.pending).toHaveLength(1);
});

test('a refusal is explained and schedules nothing', async () => {
	const app = await startAppWithDeniedPermission();
	expect(app.state.toast.message).toMatch(/Reminders are off/);
	expect(app.fakes.notifier.pending).toEqual([]);
});

test("granting in the phone's settings schedules on return", async () => {
	const app = await startAppWithDeniedPermission();
	app.fakes.permissions.statuses.notifications = 'granted';
	app.fakes.lifecycle.setForeground(true);
	await app.waitUntilIdle();
	expect(app.fakes.notifier.pending).toHaveLength(1);
});
