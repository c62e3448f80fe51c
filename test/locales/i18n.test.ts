import '@/locales/i18n';

test('the logic tests run without Intl.Locale, as Hermes does', () => {
	expect(Intl.Locale).toBeUndefined();
});

test.each([
	['en', ['other', 'one', 'other']],
	['zh-Hans', ['other', 'other', 'other']],
])('the plural rules of %s load under that exact tag', (language, expectedCategories) => {
	const rules = new Intl.PluralRules(language, { type: 'cardinal' });
	expect([0, 1, 2].map(count => rules.select(count))).toEqual(expectedCategories);
});
