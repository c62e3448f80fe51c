import { listLabelCompletions, listNamedPeople } from '@/lib/quickAdd/labelSuggestions';

import { parseFields } from './phrases';

const KNOWN_LABELS = { tags: ['homework', 'work'], people: ['Al', 'Mary Ann', '小李'] };
const NO_LABELS = { tags: [], people: [] };

test('tags that start with the typed letters come first', () => {
	expect(listLabelCompletions('read #WO', KNOWN_LABELS, NO_LABELS).map(({ completedText }) => completedText)).toEqual([
		'read #work ',
		'read #homework ',
	]);
});

test('a completed name with a space is read back whole', () => {
	const [{ completedText }] = listLabelCompletions('call @ma', KNOWN_LABELS, NO_LABELS);
	expect(parseFields(completedText)).toEqual({ title: 'call Mary Ann', people: ['Mary Ann'] });
});

test('an email address gets no completions', () => {
	expect(listLabelCompletions('write to kim@a', KNOWN_LABELS, NO_LABELS)).toEqual([]);
});

test.each([
	['call mary ann', ['Mary Ann']],
	['给小李发邮件', ['小李']],
	['call the hall', []],
])('the known people named in "%s" are %j', (title, expectedNames) => {
	expect(listNamedPeople(title, KNOWN_LABELS.people, [])).toEqual(expectedNames);
});
