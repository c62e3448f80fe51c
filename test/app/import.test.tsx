import { screen } from '@testing-library/react-native';

import { readErrorLog } from '@/services/app/errorLog';
import { buildSystemReminder } from '@/test/fakes/import/FakeSystemReminderStore';
import { buildRowSet, buildTestCard } from '@/test/support/builders';
import { readImportFixture, serializeAsBackup } from '@/test/support/importFiles';
import { pressControl } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';

const REMINDER_LISTS = [
	{ id: 'home', title: 'Home', reminders: [buildSystemReminder({ title: 'Descale the kettle' })] },
	{ id: 'work', title: 'Work', reminders: [buildSystemReminder({ title: 'File the report' })] },
];
const BACKUP_TEXT = serializeAsBackup(buildRowSet({ cards: [buildTestCard('From the backup')] }));
const LOCAL_ROWS = { cards: [buildTestCard('On this phone')] };

async function pressControlAndWait(app, name, role = 'button') {
	await pressControl(role, name);
	await app.advanceTimers(100);
}

async function openFile(contents, options = {}) {
	const app = await renderApp({ path: '/import', ...options });
	app.fakes.filePicker.selectFile('Home.csv', contents);
	await pressControlAndWait(app, 'Choose a file');
	return app;
}

async function openReminders(prepareFakes = () => {}) {
	const app = await renderApp({ path: '/import' });
	app.fakes.systemReminderStore.lists = REMINDER_LISTS;
	prepareFakes(app.fakes);
	await pressControlAndWait(app, /^Apple Reminders/);
	return app;
}

const listTitles = async app => (await app.readRows()).cards.map(card => card.title);

describe('a CSV file', () => {
	test('is previewed with its counts', async () => {
		await openFile(readImportFixture('todoist.csv'));
		expect(await screen.findByRole('heading', { name: /6 cards\sready to add/ })).toBeOnTheScreen();
		expect(screen.getByText('2 repeating · 2 steps')).toBeOnTheScreen();
	});

	test('is counted by status', async () => {
		await openFile(readImportFixture('handful.csv'));
		for (const label of ['Open, 4', 'Done, 1', 'Burned, 1'])
			expect(await screen.findByLabelText(label)).toBeOnTheScreen();
	});

	test('lists what cannot be carried over, with its line', async () => {
		await openFile(readImportFixture('todoist.csv'));
		expect(await screen.findByText('Line 13: “Water the seedlings”')).toBeOnTheScreen();
	});

	test('names the rows that are already present', async () => {
		await openFile('id,title\nOn this phone,Old\nnew,New', { rows: LOCAL_ROWS });
		expect(await screen.findByText('Already here, left as it is · 1')).toBeOnTheScreen();
		expect(screen.getByText('Old')).toBeOnTheScreen();
	});

	test('offers no import when every row is present', async () => {
		await openFile('id,title\nOn this phone,Old', { rows: LOCAL_ROWS });
		expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
	});

	test('adds nothing when the preview is cancelled', async () => {
		const app = await openFile('title\nCall Mum');
		await pressControlAndWait(app, 'Cancel');
		expect(await listTitles(app)).toEqual([]);
	});

	test('is added on confirmation', async () => {
		const app = await openFile('title\nCall Mum');
		await pressControlAndWait(app, 'Import');
		expect(await screen.findByText('1 card added')).toBeOnTheScreen();
		expect(await listTitles(app)).toEqual(['Call Mum']);
	});

	test('can be written again after a failed write', async () => {
		const app = await openFile('title\nCall Mum');
		app.fakes.databaseFaults.isNextWriteFailing = true;
		await pressControlAndWait(app, 'Import');
		expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be saved/);
		await pressControlAndWait(app, 'Try again');
		expect(await listTitles(app)).toEqual(['Call Mum']);
	});

	test('with a wrong header is rejected with the line number', async () => {
		await openFile('My tasks\n\nname,when\nCall,today');
		expect(await screen.findByRole('alert')).toHaveTextContent(/Line 3 of “Home.csv”.*no “title” column/);
	});

	test('with a bad value is rejected with the accepted values', async () => {
		await openFile('title,priority\nCall,9');
		expect(await screen.findByRole('alert')).toHaveTextContent(/“9”.*“priority”.*Use 0, 1, 2 or 3/);
	});
});

describe('a spreadsheet with its own column names', () => {
	const SHEET = 'Task,Due Date,Colour\nPaint,2027-01-20,Red';

	async function openColumnMatch(text = SHEET) {
		const app = await openFile(text);
		await pressControlAndWait(app, 'Match columns');
		return app;
	}

	async function chooseField(app, columnName, fieldName) {
		await pressControlAndWait(app, new RegExp(`^${columnName} becomes`));
		await pressControlAndWait(app, fieldName, 'radio');
	}

	test('shows each column with its suggested field and its values', async () => {
		await openColumnMatch();
		expect(await screen.findByRole('button', { name: 'Due Date becomes Due. 2027-01-20' })).toBeOnTheScreen();
	});

	test('is imported with the chosen fields', async () => {
		const app = await openColumnMatch();
		await chooseField(app, 'Colour', 'Tag');
		await pressControlAndWait(app, 'Preview');
		await pressControlAndWait(app, 'Import');
		expect((await app.readRows()).cards).toMatchObject([{ title: 'Paint', tags: ['Red'], dueAt: '2027-01-20T23:59' }]);
	});

	test('needs a title column', async () => {
		await chooseField(await openColumnMatch(), 'Task', 'Skip');
		expect(screen.getByRole('button', { name: 'Choose the title column' })).toBeDisabled();
	});

	test('keeps the chosen fields when the user goes back from the preview', async () => {
		const app = await openColumnMatch();
		await chooseField(app, 'Colour', 'Skip');
		await pressControlAndWait(app, 'Preview');
		await pressControlAndWait(app, 'Back');
		expect(await screen.findByRole('button', { name: /^Colour becomes Skip/ })).toBeOnTheScreen();
	});

	test('asks which date an ambiguous one is', async () => {
		const app = await openColumnMatch('Task,Due Date\nPaint,02/03/2027');
		await pressControlAndWait(app, 'Preview');
		await pressControlAndWait(app, /day first$/);
		await pressControlAndWait(app, 'Import');
		expect((await app.readRows()).cards).toMatchObject([{ dueAt: '2027-03-02T23:59' }]);
	});
});

test('a file that is not a table offers no columns to match', async () => {
	await openFile('%PDF-1.7');
	expect(await screen.findByRole('alert')).toHaveTextContent(/This is a PDF/);
	expect(screen.queryByRole('button', { name: 'Match columns' })).toBeNull();
});

test("the picker's copy is deleted when the preview is cancelled", async () => {
	const app = await openFile('title\nCall Mum');
	await pressControlAndWait(app, 'Cancel');
	expect(app.fakes.filePicker.releaseCount).toBe(1);
});

test('a failed write is recorded in the error log', async () => {
	const app = await openFile('title\nCall Mum');
	app.fakes.databaseFaults.isNextWriteFailing = true;
	await pressControlAndWait(app, 'Import');
	expect(await readErrorLog(app.context.adapters)).toContainEqual(expect.objectContaining({ source: 'import' }));
});

test('cancelling the file picker stays on the sources', async () => {
	const app = await renderApp({ path: '/import' });
	await pressControlAndWait(app, 'Choose a file');
	expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

test('a file that cannot be read is reported', async () => {
	const app = await renderApp({ path: '/import' });
	app.fakes.filePicker.selectFile('Home.csv', '', { readBytes: () => Promise.reject(new Error('ENOENT')) });
	await pressControlAndWait(app, 'Choose a file');
	expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t be opened/);
});

describe('a backup', () => {
	test('is merged by default', async () => {
		const app = await openFile(BACKUP_TEXT, { rows: LOCAL_ROWS });
		await pressControlAndWait(app, 'Import');
		expect(await listTitles(app)).toEqual(['From the backup', 'On this phone']);
	});

	test('replaces the cards only after a second confirmation', async () => {
		const app = await openFile(BACKUP_TEXT, { rows: LOCAL_ROWS });
		await pressControlAndWait(app, /^Replace,/, 'radio');
		await pressControlAndWait(app, 'Import');
		expect(await listTitles(app)).toEqual(['On this phone']);
		await pressControlAndWait(app, 'Replace');
		expect(await listTitles(app)).toEqual(['From the backup']);
	});

	test('defaults to replacing on a phone without cards', async () => {
		await openFile(BACKUP_TEXT);
		expect(await screen.findByRole('radio', { name: /^Replace,/ })).toBeChecked();
	});
});

describe('system reminders', () => {
	test('are not offered where the phone has none', async () => {
		await renderApp({ path: '/import', prepare: fakes => (fakes.systemReminderStore.isSupported = false) });
		expect(screen.queryByText('Apple Reminders')).toBeNull();
	});

	test('are imported from the selected lists only', async () => {
		const app = await openReminders();
		await pressControlAndWait(app, /^Work/, 'checkbox');
		await pressControlAndWait(app, 'Preview');
		await pressControlAndWait(app, 'Import');
		expect(await listTitles(app)).toEqual(['Descale the kettle']);
	});

	test('need at least one list', async () => {
		const app = await openReminders();
		await pressControlAndWait(app, /^Work/, 'checkbox');
		await pressControlAndWait(app, /^Home/, 'checkbox');
		expect(screen.getByRole('button', { name: 'Choose a list' })).toBeDisabled();
	});

	test('lead to the phone settings when access is denied', async () => {
		const app = await openReminders(fakes => (fakes.permissions.promptAnswers.systemReminders = 'denied'));
		await pressControlAndWait(app, 'Open phone settings');
		expect(app.fakes.permissions.openedSettings).toEqual(['systemReminders']);
	});

	test('are listed once access is granted in the phone settings', async () => {
		const app = await openReminders(fakes => (fakes.permissions.promptAnswers.systemReminders = 'denied'));
		await app.setForeground(false);
		app.fakes.permissions.statuses.systemReminders = 'granted';
		await app.setForeground(true);
		expect(await screen.findByRole('checkbox', { name: /^Home/ })).toBeChecked();
	});

	test('that cannot be read are reported', async () => {
		await openReminders(fakes => (fakes.systemReminderStore.readError = new Error('EKErrorDomain 29')));
		expect(await screen.findByRole('alert')).toHaveTextContent('Your reminders couldn’t be read.');
	});
});
