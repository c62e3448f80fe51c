import { messages as englishMessages } from '@/locales/en';
import { messages as chineseMessages } from '@/locales/zh-Hans';

function listEntries(messages, prefix = '') {
	return Object.entries(messages).flatMap(([key, value]) =>
		typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
	);
}

test('both languages define the same keys', () => {
	const listKeys = messages => listEntries(messages).map(([key]) => key);
	expect(listKeys(chineseMessages).sort()).toEqual(listKeys(englishMessages).sort());
});
