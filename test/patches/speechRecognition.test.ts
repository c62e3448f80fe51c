import { readFileSync } from 'node:fs';

const source = readFileSync('node_modules/expo-speech-recognition/ios/ExpoSpeechRecognizer.swift', 'utf8');

test('the iOS recognizer returns before it builds a request for a locale without an on-device model', () => {
	expect(source).toMatch(
		/guard !options\.requiresOnDeviceRecognition \|\| recognizer\.supportsOnDeviceRecognition else \{[^}]*errorHandler[^}]*return\s*\}\s*do \{\s*let request = Self\.prepareRequest/,
	);
});

test('the iOS request takes requiresOnDeviceRecognition unconditionally', () => {
	expect(source).toMatch(/\n {4}request\.requiresOnDeviceRecognition = options\.requiresOnDeviceRecognition\n/);
});
