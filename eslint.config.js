const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** Each directory may import the directories of later layers only. */
const LAYERS = [
	['app'],
	['components'],
	['hooks'],
	['services'],
	['store', 'db'],
	['lib'],
	['locales', 'styles', 'config', 'types'],
];
const NON_PRODUCT_DIRECTORIES = ['dev', 'test'];
const REACT_FREE_DIRECTORIES = ['services', 'store', 'db', 'lib'];

const NATIVE_SERVICE_PACKAGES = [
	'@react-native-async-storage/*',
	'expo-calendar',
	'expo-clipboard',
	'expo-crypto',
	'expo-document-picker',
	'expo-file-system',
	'expo-haptics',
	'expo-localization',
	'expo-location',
	'expo-notifications',
	'expo-share-intent',
	'expo-sharing',
	'expo-speech-recognition',
	'expo-splash-screen',
	'expo-sqlite',
	'expo-task-manager',
	'expo-widgets',
	'react-native-maps',
];

function createImportRule(directory, forbiddenDirectories, forbiddenPackages) {
	const patterns = [
		{
			regex: `^(@|\\.\\.)/(\\.\\./)*(${forbiddenDirectories.join('|')})(/|$)`,
			message: `${directory} must not import this directory; see docs/architecture.md.`,
		},
		{ regex: '^date-fns(/locale)?$', message: 'Import the single module, such as date-fns/addDays.' },
	];
	if (forbiddenPackages.length > 0) {
		patterns.push({ group: forbiddenPackages, message: `${directory} must not import this package.` });
	}
	return { 'no-restricted-imports': ['error', { patterns }] };
}

const layerConfigs = LAYERS.flatMap((layer, layerIndex) =>
	layer.map(directory => ({
		files: [`${directory}/**`],
		rules: createImportRule(
			directory,
			[...LAYERS.slice(0, layerIndex).flat(), 'adapters', 'modules', ...NON_PRODUCT_DIRECTORIES],
			[...NATIVE_SERVICE_PACKAGES, ...(REACT_FREE_DIRECTORIES.includes(directory) ? ['react', 'react-native'] : [])],
		),
	})),
);

const MISSING_IN_HERMES = [
	{ property: 'toSorted' },
	{ object: 'Array', property: 'fromAsync' },
	{ object: 'Object', property: 'groupBy' },
	{ object: 'Map', property: 'groupBy' },
	{ object: 'crypto', property: 'randomUUID' },
	{ object: 'Intl', property: 'DisplayNames' },
	{ object: 'Intl', property: 'Locale' },
	{ object: 'Intl', property: 'Segmenter' },
	{ object: 'Intl', property: 'RelativeTimeFormat' },
	{ object: 'Intl', property: 'ListFormat' },
];

module.exports = defineConfig([
	{ ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'screenshots/', 'test-results/'] },
	expoConfig,
	prettierConfig,
	{
		files: ['**/*.{ts,tsx}'],
		rules: {
			'@typescript-eslint/no-explicit-any': 'error',
			'@typescript-eslint/no-non-null-assertion': 'error',
			// The type checker already resolves imports, in a fraction of the time that these rules take.
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			'import/order': [
				'error',
				{
					groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
					pathGroups: [{ pattern: '@/**', group: 'internal' }],
					'newlines-between': 'always',
					alphabetize: { order: 'asc', caseInsensitive: true },
				},
			],
			// Reports a component or hook that the React Compiler skips, and that would therefore not be memoized.
			'react-hooks/todo': 'error',
			// React Native renders quotes in text as written.
			'react/no-unescaped-entities': 'off',
		},
	},
	...layerConfigs,
	{
		files: ['adapters/**', 'modules/**', 'index.ts'],
		rules: createImportRule('The phone build', NON_PRODUCT_DIRECTORIES, []),
	},
	{
		ignores: ['test/**', 'scripts/**'],
		rules: {
			'no-restricted-properties': [
				'error',
				...MISSING_IN_HERMES.map(api => ({ ...api, message: 'Hermes does not implement it.' })),
			],
			'no-restricted-globals': [
				'error',
				{ name: 'Temporal', message: 'Hermes does not implement it.' },
				...['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({ name, message: 'The app uses no network.' })),
			],
			'no-restricted-syntax': [
				'error',
				{ selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
			],
		},
	},
	{
		files: ['**/*.js'],
		languageOptions: { globals: { __dirname: 'readonly' } },
	},
]);
