import { listCardsInRange } from '@/lib/deck/listCardsInRange';
import { mergeBackup } from '@/services/backup/importBackup';
import { completeCard } from '@/services/cards/completeCard';
import { softDeleteCard } from '@/services/cards/softDeleteCard';
import { updateCard } from '@/services/cards/updateCard';
import { setRecurrence } from '@/services/series/seriesActions';
import { buildBackup } from '@/test/support/backupBuilders';
import { buildTestCard, buildTestSeries } from '@/test/support/builders';
import { validateAsBackup } from '@/test/support/importFiles';
import { startTestApp } from '@/test/support/startTestApp';

const DAILY = { freq: 'daily', startDate: '2027-01-13' };

async function startPhone(name, now, rows) {
	const phone = await startTestApp({ now, rows });
	let idCount = 0;
	phone.fakes.idGenerator.createId = () => `${name}-${++idCount}`;
	return phone;
}

function renameSeries(phone, date, title) {
	return updateCard(phone.context, `Water_${date}`, { title }, { scope: 'series' });
}

/** Returns the titles on the calendar from 13 through 17 January, in the order of their dates. */
function listCalendarTitles(phone) {
	return phone
		.select((tables, today) => listCardsInRange(tables, today, '2027-01-13', '2027-01-17'))
		.sort((first, second) => first.plannedDate.localeCompare(second.plannedDate))
		.map(card => card.title);
}

describe.each(['earlier', 'later'])('two phones changed one series, and the %s one imports', importerName => {
	let earlier, later;

	async function startPhones(rows = buildTestSeries('Water', DAILY)) {
		earlier = await startPhone('earlier', '2027-01-13T09:00', rows);
		later = await startPhone('later', '2027-01-13T10:00', rows);
	}

	async function mergePhones() {
		const [importer, exporter] = importerName === 'earlier' ? [earlier, later] : [later, earlier];
		await mergeBackup(importer.context, buildBackup(await exporter.readRows()));
		validateAsBackup(await importer.readRows());
		return importer;
	}

	test('the later of two series edits applies', async () => {
		await startPhones();
		await renameSeries(earlier, '2027-01-13', 'Earlier');
		await renameSeries(later, '2027-01-13', 'Later');
		expect(listCalendarTitles(await mergePhones())).toEqual(Array(5).fill('Later'));
	});

	test('an edit of the template and a change of the rule both apply', async () => {
		await startPhones();
		await renameSeries(earlier, '2027-01-13', 'Earlier');
		await setRecurrence(later.context, 'Water_2027-01-13', { ...DAILY, count: 2 });
		expect(listCalendarTitles(await mergePhones())).toEqual(['Earlier', 'Earlier']);
	});

	test('occurrences deleted with "This and following" stay deleted despite an earlier edit', async () => {
		await startPhones();
		await renameSeries(earlier, '2027-01-15', 'Earlier');
		await softDeleteCard(later.context, 'Water_2027-01-15', 'following');
		expect(listCalendarTitles(await mergePhones())).toEqual(['Earlier', 'Earlier']);
	});

	test('a deleted series stays deleted despite an earlier edit', async () => {
		await startPhones();
		await renameSeries(earlier, '2027-01-13', 'Earlier');
		await softDeleteCard(later.context, 'Water_2027-01-13', 'series');
		expect(listCalendarTitles(await mergePhones())).toEqual([]);
	});

	test('a deleted occurrence stays deleted despite a later series edit', async () => {
		await startPhones();
		await softDeleteCard(earlier.context, 'Water_2027-01-17');
		await renameSeries(later, '2027-01-15', 'Later');
		expect(listCalendarTitles(await mergePhones())).toEqual(Array(4).fill('Later'));
	});

	test('an edited occurrence keeps its edit despite a later series edit', async () => {
		await startPhones();
		await updateCard(earlier.context, 'Water_2027-01-17', { title: 'Edited' });
		await renameSeries(later, '2027-01-15', 'Later');
		expect(listCalendarTitles(await mergePhones())).toEqual([...Array(4).fill('Later'), 'Edited']);
	});

	test('a card that both phones made repeat becomes one series', async () => {
		await startPhones({ cards: [buildTestCard('Water')] });
		await setRecurrence(earlier.context, 'Water', DAILY);
		await setRecurrence(later.context, 'Water', { ...DAILY, interval: 2 });
		expect(listCalendarTitles(await mergePhones())).toEqual(['Water', 'Water', 'Water']);
	});

	test('a series that was edited later replaces the plain version of its card', async () => {
		await startPhones({ cards: [buildTestCard('Water')] });
		const { value: occurrenceId } = await setRecurrence(earlier.context, 'Water', DAILY);
		await updateCard(later.context, 'Water', { priority: 1 });
		await earlier.setClock('2027-01-13T11:00');
		const futureId = occurrenceId.replace('2027-01-13', '2027-01-16');
		await updateCard(earlier.context, futureId, { title: 'Edited' }, { scope: 'series' });
		expect(listCalendarTitles(await mergePhones())).toEqual(Array(5).fill('Edited'));
	});

	test.each([completeCard, softDeleteCard])(
		'a completion-based series continues after %p on one phone',
		async handleCard => {
			const pattern = { freq: 'daily', interval: 3, isCompletionBased: true, startDate: '2027-01-14' };
			await startPhones(buildTestSeries('Water', pattern));
			await handleCard(earlier.context, 'Water_2027-01-14');
			await setRecurrence(later.context, 'Water_2027-01-14', { ...pattern, interval: 2 });
			expect(listCalendarTitles(await mergePhones())).toEqual(['Water']);
		},
	);

	test('a completed occurrence of a replaced series stays in the history', async () => {
		await startPhones({ cards: [buildTestCard('Water')] });
		const { value: occurrenceId } = await setRecurrence(earlier.context, 'Water', DAILY);
		await completeCard(earlier.context, occurrenceId);
		await setRecurrence(later.context, 'Water', DAILY);
		expect((await (await mergePhones()).getCard(occurrenceId)).status).toBe('done');
	});
});
