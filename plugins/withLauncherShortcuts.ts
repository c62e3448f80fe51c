import {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	withStringsXml,
	type ConfigPlugin,
} from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** `action` is the host of the link. `iconPath` is drawn on a 48 by 48 canvas. */
const SHORTCUTS = [
	{ action: 'add', label: 'Add a card', color: '#ffb01f', iconPath: 'M24,15V33M15,24H33' },
	{ action: 'count', label: 'Cards left', color: '#4aa3ff', iconPath: 'M16,17H32M16,24H32M16,31H26' },
	{ action: 'finish', label: 'Finish top card', color: '#1fe08c', iconPath: 'M15,25L21,31L33,18' },
];

const SHORTCUTS_META_DATA = { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' };

function buildIconXml({ color, iconPath }: (typeof SHORTCUTS)[number]): string {
	return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
	android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
	<path android:fillColor="${color}" android:pathData="M2,24a22,22 0,1 0,44 0a22,22 0,1 0,-44 0" />
	<path android:strokeColor="#000000" android:strokeWidth="4" android:strokeLineCap="round"
		android:strokeLineJoin="round" android:pathData="${iconPath}" />
</vector>
`;
}

function buildShortcutsXml(scheme: string, packageName: string): string {
	const elements = SHORTCUTS.map(
		({ action }) => `	<shortcut android:shortcutId="${action}" android:icon="@drawable/shortcut_${action}"
		android:shortcutShortLabel="@string/shortcut_${action}">
		<intent android:action="android.intent.action.VIEW" android:data="${scheme}://${action}"
			android:targetPackage="${packageName}" android:targetClass="${packageName}.MainActivity" />
	</shortcut>`,
	);
	return `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">\n${elements.join('\n')}\n</shortcuts>\n`;
}

const withShortcutResources: ConfigPlugin = config =>
	withDangerousMod(config, [
		'android',
		async modConfig => {
			const { scheme, android } = modConfig;
			if (typeof scheme !== 'string' || !android?.package) {
				throw new Error('withLauncherShortcuts requires a single scheme and android.package.');
			}
			const resourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res');
			await mkdir(path.join(resourceDirectory, 'xml'), { recursive: true });
			await writeFile(path.join(resourceDirectory, 'xml/shortcuts.xml'), buildShortcutsXml(scheme, android.package));
			for (const shortcut of SHORTCUTS) {
				await writeFile(
					path.join(resourceDirectory, `drawable/shortcut_${shortcut.action}.xml`),
					buildIconXml(shortcut),
				);
			}
			return modConfig;
		},
	]);

/** Writes the English labels. Their translations are in locales/native. */
const withShortcutLabels: ConfigPlugin = config =>
	withStringsXml(config, modConfig => {
		const items = SHORTCUTS.map(({ action, label }) =>
			AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${action}`, value: label }),
		);
		modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
		return modConfig;
	});

const withShortcutMetaData: ConfigPlugin = config =>
	withAndroidManifest(config, modConfig => {
		const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
		Object.assign(activity, { 'meta-data': [{ $: SHORTCUTS_META_DATA }] });
		return modConfig;
	});

/** Adds the add, count and finish links to the menu of the Android launcher icon. */
const withLauncherShortcuts: ConfigPlugin = config =>
	withShortcutMetaData(withShortcutLabels(withShortcutResources(config)));

export default withLauncherShortcuts;
