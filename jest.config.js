const expoPreset = require('jest-expo/jest-preset');

// A zone with DST and a negative offset exposes code that confuses UTC with local time.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = ['@shopify/flash-list'];
const [allowListPattern, ...otherIgnorePatterns] = expoPreset.transformIgnorePatterns;

const sharedConfig = {
	...expoPreset,
	roots: ['<rootDir>/test'],
	transformIgnorePatterns: [
		allowListPattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
		...otherIgnorePatterns,
	],
};
delete sharedConfig.passWithNoTests;
delete sharedConfig.maxWorkers;

// Compiled for Hermes, as in a phone bundle. The preset's default target also lowers classes and async functions.
const SOURCE_PATTERN = '\\.[jt]sx?$';
const [babelTransformer, babelOptions] = expoPreset.transform[SOURCE_PATTERN];
const hermesBabelOptions = { ...babelOptions, caller: { ...babelOptions.caller, engine: 'hermes' } };

// Components are tested as the React Compiler emits them.
const compilerBabelOptions = { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } };

// Reading a global through Jest's sandbox is slow. Fake timers do not replace an injected `Date`.
const FREQUENT_GLOBALS = ['Array', 'Date', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Promise', 'Set', 'String'];

const REACT_NATIVE_DIRECTORIES = ['app', 'components', 'hooks', 'adapters'].map(name => `<rootDir>/test/${name}/`);

module.exports = {
	testTimeout: 60_000,
	workerIdleMemoryLimit: '1500MB',
	projects: [
		{
			...sharedConfig,
			displayName: 'logic',
			testMatch: ['<rootDir>/test/**/*.test.ts'],
			testPathIgnorePatterns: REACT_NATIVE_DIRECTORIES,
			testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
			setupFiles: [],
			transform: { [SOURCE_PATTERN]: [babelTransformer, hermesBabelOptions] },
			sandboxInjectedGlobals: FREQUENT_GLOBALS,
			setupFilesAfterEnv: ['<rootDir>/test/support/setUpLogic.ts'],
		},
		{
			...sharedConfig,
			displayName: 'native',
			testMatch: REACT_NATIVE_DIRECTORIES.map(directory => `${directory}**/*.test.{ts,tsx}`),
			transform: {
				// The compiler would add an import to a component inside `jest.mock`, where Jest forbids it.
				'\\.test\\.tsx?$': [babelTransformer, babelOptions],
				...expoPreset.transform,
				[SOURCE_PATTERN]: [babelTransformer, compilerBabelOptions],
			},
			resolver: 'react-native-reanimated/jest/resolver',
			setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
		},
	],
};
