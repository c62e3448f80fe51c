// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { messages as englishMessages } from './en';
import { messages as chineseMessages } from './zh-Hans';

declare module 'i18next' {
	interface CustomTypeOptions {
		resources: { translation: typeof englishMessages };
	}
}

export const i18n = createInstance();

void i18n.init({
	lng: 'en',
	fallbackLng: 'en',
	initAsync: false,
	// With one namespace and exact language names, i18next can skip these lookups on every call.
	nsSeparator: false,
	load: 'currentOnly',
	resources: { en: { translation: englishMessages }, 'zh-Hans': { translation: chineseMessages } },
	// Values are rendered as text, never as HTML.
	interpolation: { escapeValue: false },
});
