import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { GeneratedProject } from './GeneratedProject';

const APP_GROUP = 'group.app.handful.planner';

const EXPECTED_USAGE_KEYS = [
	'NSCalendarsFullAccessUsageDescription',
	'NSCalendarsUsageDescription',
	'NSLocationAlwaysAndWhenInUseUsageDescription',
	'NSLocationWhenInUseUsageDescription',
	'NSMicrophoneUsageDescription',
	'NSRemindersFullAccessUsageDescription',
	'NSRemindersUsageDescription',
	'NSSpeechRecognitionUsageDescription',
];

const ENTITLEMENTS_PATHS = [
	'Handful/Handful.entitlements',
	'HandfulShare/ShareExtension.entitlements',
	'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
];

export function checkIos(project: GeneratedProject): void {
	const readPlist = (relativePath: string) => plist.parse(project.readText(`ios/${relativePath}`));
	const infoPlist = readPlist('Handful/Info.plist');

	for (const entitlementsPath of ENTITLEMENTS_PATHS) {
		test(`${entitlementsPath} holds only the App Group: no push and no iCloud`, () => {
			assert.deepEqual({ ...readPlist(entitlementsPath) }, { 'com.apple.security.application-groups': [APP_GROUP] });
		});
	}

	test('only the permissions that features use have a usage description', () => {
		const usageKeys = Object.keys(infoPlist).filter(key => key.includes('UsageDescription'));
		assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
	});

	test("every usage description is the app's own, in English and Chinese", () => {
		const chineseStrings = project.readText('ios/Handful/Supporting/zh-Hans.lproj/InfoPlist.strings');
		for (const key of EXPECTED_USAGE_KEYS) {
			assert.match(infoPlist[key], /Handful/);
			assert.match(chineseStrings, new RegExp(`${key}"? = ".*一手牌`));
		}
	});

	test('the app has no background mode', () => {
		assert.equal(infoPlist.UIBackgroundModes, undefined);
	});

	test('JavaScript starts in didFinishLaunching, where a launch for a geofence event has no scene', () => {
		assert.match(
			project.readText('ios/Handful/AppDelegate.swift'),
			/dependencyProvider = .*factory\.rootViewFactory\.initializeReactHost\(.*return super\.application/s,
		);
	});

	test('the database directory is not exposed through the Files app', () => {
		assert.ok(!infoPlist.UIFileSharingEnabled);
	});

	test('handful:// links open the app', () => {
		assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('handful'));
	});

	test('the share extension accepts text', () => {
		const { NSExtensionAttributes } = readPlist('HandfulShare/ShareExtension-Info.plist').NSExtension;
		assert.equal(NSExtensionAttributes.NSExtensionActivationRule.NSExtensionActivationSupportsText, true);
	});

	test('the widget extension has the widget', () => {
		assert.match(project.readText('ios/ExpoWidgetsTarget/index.swift'), /HandWidget\(\)/);
	});

	test("the widget gallery's texts have a Chinese translation", () => {
		const widgetSource = project.readText('ios/ExpoWidgetsTarget/HandWidget.swift');
		const chineseStrings = project.readText('ios/Handful/Supporting/zh-Hans.lproj/Localizable.strings');
		for (const modifier of ['configurationDisplayName', 'description']) {
			const [, key] = new RegExp(`\\.${modifier}\\((".+")\\)`).exec(widgetSource) ?? [];
			assert.ok(chineseStrings.includes(`${key} = `), `${key} is missing from Localizable.strings`);
		}
	});

	test('the widget extension contains the translations of all three locales', () => {
		const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(project.directory);
		const [, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, 'ExpoWidgetsTarget');
		const phase = target.buildPhases.find(({ comment }: { comment: string }) => comment === 'Resources');
		const { files } = xcodeProject.hash.project.objects.PBXResourcesBuildPhase[phase.value];
		assert.equal(JSON.stringify(files).match(/Localizable\.strings/g)?.length, 3);
	});

	test('live activities are enabled without push updates', () => {
		assert.equal(infoPlist.NSSupportsLiveActivities, true);
		assert.equal(infoPlist.ExpoWidgets_EnablePushNotifications, false);
	});

	test('both extensions are embedded in the app', () => {
		const xcodeProject = project.readText('ios/Handful.xcodeproj/project.pbxproj');
		assert.match(xcodeProject, /HandfulShare\.appex in /);
		assert.match(xcodeProject, /ExpoWidgetsTarget\.appex in /);
	});
}
