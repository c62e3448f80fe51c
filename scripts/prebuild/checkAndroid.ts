import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import type { GeneratedProject } from './GeneratedProject';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const MAIN_DIRECTORY = 'android/app/src/main';

/** Each is listed with its feature in docs/phone-builds.md. */
const EXPECTED_RELEASE_PERMISSIONS = [
	'ACCESS_BACKGROUND_LOCATION',
	'ACCESS_COARSE_LOCATION',
	'ACCESS_FINE_LOCATION',
	'POST_NOTIFICATIONS',
	'READ_CALENDAR',
	'RECEIVE_BOOT_COMPLETED',
	'RECORD_AUDIO',
	'SCHEDULE_EXACT_ALARM',
	'VIBRATE',
	'WRITE_CALENDAR',
].map(name => `android.permission.${name}`);
const INTERNET_PERMISSION = 'android.permission.INTERNET';

function readMainManifest(project: GeneratedProject) {
	return readAndroidManifestAsync(project.getPath(`${MAIN_DIRECTORY}/AndroidManifest.xml`));
}

function readLibraryManifests(project: GeneratedProject) {
	const manifestPaths = project
		.listAndroidLibraryDirectories()
		.map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
		.filter(existsSync);
	return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

/** Merges `uses-permission` of the app and its autolinked libraries as Gradle does for `buildType`. */
async function listMergedPermissions(project: GeneratedProject, buildType: 'debug' | 'release'): Promise<string[]> {
	const manifests = [
		await readAndroidManifestAsync(project.getPath(`android/app/src/${buildType}/AndroidManifest.xml`)),
		await readMainManifest(project),
		...(await readLibraryManifests(project)),
	];
	const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map(entry => entry.$);
	const names = new Set(entries.map(entry => entry['android:name']));
	for (const entry of entries) {
		if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
	}
	return [...names].sort();
}

function listStringNames(project: GeneratedProject, valuesDirectory: string): string[] {
	const directory = `${MAIN_DIRECTORY}/res/${valuesDirectory}`;
	const xml = readdirSync(project.getPath(directory)).map(fileName => project.readText(`${directory}/${fileName}`));
	return [...xml.join('').matchAll(/<string name="(\w+)">/g)].flatMap(([, name]) => name ?? []).sort();
}

async function hasIntentFilter(project: GeneratedProject, action: string, data: Record<string, string>) {
	const filters = getMainActivityOrThrow(await readMainManifest(project))['intent-filter'] ?? [];
	return filters.some(
		filter =>
			filter.action?.some(({ $ }) => $['android:name'] === action) &&
			filter.data?.some(({ $ }) => JSON.stringify($) === JSON.stringify(data)),
	);
}

export function checkAndroid(project: GeneratedProject): void {
	test('the release build has only the permissions that features use, and no INTERNET', async () => {
		assert.deepEqual(await listMergedPermissions(project, 'release'), EXPECTED_RELEASE_PERMISSIONS);
	});

	test('the debug build keeps INTERNET for Metro', async () => {
		assert.ok((await listMergedPermissions(project, 'debug')).includes(INTERNET_PERMISSION));
	});

	test('the push permission of firebase-messaging is removed', () => {
		const manifest = project.readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
		assert.match(manifest, /c2dm\.permission\.RECEIVE" tools:node="remove"/);
	});

	test('cloud backup excludes the data', async () => {
		const { $ } = getMainApplicationOrThrow(await readMainManifest(project));
		assert.equal($['android:allowBackup'], 'false');
		assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
		const rules = project.readText(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
		assert.match(rules, /<cloud-backup>.*<exclude domain="file" path="\." \/>.*<\/cloud-backup>/s);
	});

	test('device transfer includes the database directory and nothing else', () => {
		const rules = project.readText(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);
		assert.match(rules, /<device-transfer>\s*<include domain="file" path="SQLite" \/>\s*<\/device-transfer>/);
	});

	test('handful:// links open the app', async () => {
		assert.ok(await hasIntentFilter(project, 'android.intent.action.VIEW', { 'android:scheme': 'handful' }));
	});

	test('shared text opens the app', async () => {
		assert.ok(await hasIntentFilter(project, 'android.intent.action.SEND', { 'android:mimeType': 'text/*' }));
	});

	test('a replayed intent is replaced before the libraries read it in onCreate', () => {
		const source = project.readText(`${MAIN_DIRECTORY}/java/app/handful/planner/MainActivity.kt`);
		assert.match(source, /^import android\.content\.Intent$/m);
		assert.match(source, /fun onCreate.*FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*setIntent\(.*super\.onCreate/s);
	});

	test('the text selection menu has an activity', async () => {
		assert.match(JSON.stringify(await readLibraryManifests(project)), /android\.intent\.action\.PROCESS_TEXT/);
	});

	test('the launcher shortcuts add, count and finish', async () => {
		assert.match(JSON.stringify(getMainActivityOrThrow(await readMainManifest(project))), /android\.app\.shortcuts/);
		const links = project.readText(`${MAIN_DIRECTORY}/res/xml/shortcuts.xml`).match(/handful:\/\/\w+/g);
		assert.deepEqual(links, ['handful://add', 'handful://count', 'handful://finish']);
	});

	test('the widget has a receiver', async () => {
		const { receiver } = getMainApplicationOrThrow(await readMainManifest(project));
		assert.match(JSON.stringify(receiver), /HandWidgetProvider.*APPWIDGET_UPDATE/);
	});

	test('the translatable strings are the same in English and Chinese', () => {
		assert.deepEqual(listStringNames(project, 'values-b+zh+Hans'), listStringNames(project, 'values'));
	});
}

export function checkAndroidWithMap(project: GeneratedProject): void {
	test('a Google Maps key adds INTERNET and no other permission', async () => {
		const expectedPermissions = [...EXPECTED_RELEASE_PERMISSIONS, INTERNET_PERMISSION].sort();
		assert.deepEqual(await listMergedPermissions(project, 'release'), expectedPermissions);
	});

	test('the key reaches the manifest', () => {
		assert.match(project.readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`), /com\.google\.android\.geo\.API_KEY/);
	});
}
