import { omitTitleFromNotes, splitText, suggestSteps } from '@/lib/cards/splitText';

test.each([
	['买菜，做饭。洗碗；拖地', ['买菜', '做饭', '洗碗', '拖地']],
	['Wash, dry; fold. Put away\r\nRest', ['Wash', 'dry', 'fold', 'Put away', 'Rest']],
	['a,, ,。\n\nb', ['a', 'b']],
	['v3.5 稿，预算 1,200', ['v3.5 稿', '预算 1,200']],
	['Read https://example.com/a,b.html?x=1;y. Reply', ['Read https://example.com/a,b.html?x=1;y', 'Reply']],
	['打开https://example.com/a，然后回复', ['打开https://example.com/a', '然后回复']],
	['Check docs.example.org, then pay', ['Check docs.example.org', 'then pay']],
	['Mail kim.lee@mail.example.de. Wait', ['Mail kim.lee@mail.example.de', 'Wait']],
	['1. Pack\n2) Label\n- Post', ['Pack', 'Label', 'Post']],
	['Call Dr. Smith at 3 p.m. about report.pdf', ['Call Dr. Smith at 3 p.m. about report.pdf']],
	['Call at 3 p.m. Then pay', ['Call at 3 p.m.', 'Then pay']],
	['Call at 9a.m. Friday, then pay', ['Call at 9a.m. Friday', 'then pay']],
	['Buy fruit, e.g. pears; see p. 12', ['Buy fruit', 'e.g. pears', 'see p. 12']],
	['Say no. Leave', ['Say no', 'Leave']],
	['Finish the 3rd. Rest', ['Finish the 3rd', 'Rest']],
	['Book Friday, Jan. 15, 2027, then pack', ['Book Friday, Jan. 15, 2027', 'then pack']],
	['Pay by 5 March, 2027. File it', ['Pay by 5 March, 2027', 'File it']],
	['发送报告.docx，解压 data.tar.gz', ['发送报告.docx', '解压 data.tar.gz']],
	['Copy .env, restart', ['Copy .env', 'restart']],
	['wash.dry.fold', ['wash', 'dry', 'fold']],
	['Room 12. 3 chairs', ['Room 12', '3 chairs']],
])('%j is cut into %j', (text, expected) => {
	expect(splitText(text)).toEqual(expected);
});

test('steps come from the title and the notes', () => {
	expect(suggestSteps('Pack, label', 'Post it', [])).toEqual(['Pack', 'label', 'Post it']);
});

test('a card with nothing to cut has no suggestions', () => {
	expect(suggestSteps('Call the bank.', '', [])).toEqual([]);
});

test('an existing step is not suggested again', () => {
	expect(suggestSteps('Pack, label', '', ['Pack'])).toEqual(['label']);
});

test('a note that repeats a piece of the title is read once', () => {
	expect(suggestSteps('Pack', 'Pack, label', [])).toEqual(['Pack', 'label']);
});

describe('without a cut at the primary marks', () => {
	test.each([
		['买菜：鸡蛋、牛奶', ['鸡蛋', '牛奶']],
		['Who is coming? Book a table!', ['Who is coming', 'Book a table']],
		['打开https://example.com/a?b=1！回复', ['打开https://example.com/a?b=1', '回复']],
		['Pay the rent!', []],
	])('%j gives %j', (title, expected) => {
		expect(suggestSteps(title, '', [])).toEqual(expected);
	});

	test('the further marks are not tried when the primary ones cut', () => {
		expect(suggestSteps('买鸡蛋、牛奶，做饭', '', [])).toEqual(['买鸡蛋、牛奶', '做饭']);
	});
});

describe('text that was too long for a title', () => {
	const tasks = Array.from({ length: 11 }, (_, index) => `prepare the item number ${index + 1}`);
	const text = tasks.join(', ');
	const details = 'The rest of the message goes on. '.repeat(8);

	test.each([text.slice(0, 200), `${text.slice(0, 190)}…`])('each passage is one step', title => {
		expect(suggestSteps(title, text, [])).toEqual(tasks);
	});

	test.each([
		['Call the bank', `Call the bank. ${details}`],
		['Call the bank', `Call the bank tomorrow #money\n${details}`],
		['给银行打电话', `明天给银行打电话。${details}`],
	])('the notes of %j omit the title', (title, notes) => {
		expect(omitTitleFromNotes({ title, notes })).toBe(details);
	});

	test('the notes continue where a cut-off title ends', () => {
		expect(omitTitleFromNotes({ title: tasks.slice(0, 7).join(', '), notes: text })).toBe(tasks.slice(7).join(', '));
	});

	test('long notes that only mention the title stay whole', () => {
		const notes = `Kim asked whether the report could wait until spring. ${details}`;
		expect(omitTitleFromNotes({ title: 'Report', notes })).toBe(notes);
	});
});
