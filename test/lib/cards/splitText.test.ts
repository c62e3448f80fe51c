import { splitText, suggestSteps } from '@/lib/cards/splitText';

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
