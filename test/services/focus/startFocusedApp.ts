import { startFocus } from '@/services/focus/sessionActions';
import { buildTestCard } from '@/test/support/builders';
import { createTestAdapters, TestApp } from '@/test/support/startTestApp';

export const toInstant = time => new Date(`2027-01-13T${time}`).toISOString();

/** Starts the app with the cards Write and Read, and a 25-minute session on Write. The default time is 10:00. */
export async function startFocusedApp({ now = '2027-01-13T10:00', settings = {}, prepare = fakes => {} } = {}) {
	const rows = { cards: [buildTestCard('Write'), buildTestCard('Read')] };
	const fakes = await createTestAdapters({ now, rows, settings });
	prepare(fakes);
	const app = await new TestApp(fakes).launch();
	await startFocus(app.context, 'Write', 25);
	await app.waitUntilIdle();
	return app;
}

export async function readSessions(app) {
	await app.waitUntilIdle();
	return (await app.readRows()).focusSessions;
}

/** Sets the clock to `time`, runs `action` on the context, and waits for what follows from it. */
export async function runAt(app, time, action) {
	await app.setClock(toInstant(time));
	await action(app.context);
	await app.waitUntilIdle();
}
