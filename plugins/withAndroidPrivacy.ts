import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Permissions that the app template or a library declares and that no feature uses. */
const UNUSED_PERMISSIONS = [
	// The app template and expo-file-system.
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	// androidx.work, through expo-widgets.
	'android.permission.FOREGROUND_SERVICE',
	// The Play install referrer, through expo-application.
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	// firebase-messaging, through expo-notifications.
	'com.google.android.c2dm.permission.RECEIVE',
	// ShortcutBadger, through expo-notifications.
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** Debug builds need these for Metro and the developer menu. */
const OVERLAY_PERMISSION = 'android.permission.SYSTEM_ALERT_WINDOW';
const INTERNET_PERMISSION = 'android.permission.INTERNET';

const EXCLUDE_ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
	.map(domain => `\t\t<exclude domain="${domain}" path="." />`)
	.join('\n');

// On Android 12 and later `allowBackup="false"` does not cover device-to-device transfer, and these rules decide.
// The transfer takes the database and the restore points. The flags refer to this phone's calendars and directories.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
	<cloud-backup>
${EXCLUDE_ALL_DOMAINS}
	</cloud-backup>
	<device-transfer>
		<include domain="file" path="SQLite" />
	</device-transfer>
</data-extraction-rules>
`;

function buildReleaseManifest(removedPermissions: string[]): string {
	return `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
${removedPermissions.map(name => `\t<uses-permission android:name="${name}" tools:node="remove" />`).join('\n')}
</manifest>
`;
}

const withSourceFile: ConfigPlugin<{ relativePath: string; content: string }> = (config, { relativePath, content }) =>
	withDangerousMod(config, [
		'android',
		async modConfig => {
			const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
			await mkdir(path.dirname(filePath), { recursive: true });
			await writeFile(filePath, content);
			return modConfig;
		},
	]);

/** Removes unused permissions, disables cloud backup, and removes INTERNET from release builds. */
const withAndroidPrivacy: ConfigPlugin<{ isInternetAllowed: boolean }> = (config, { isInternetAllowed }) => {
	config = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS);
	config = withSourceFile(config, {
		relativePath: 'release/AndroidManifest.xml',
		content: buildReleaseManifest(isInternetAllowed ? [OVERLAY_PERMISSION] : [OVERLAY_PERMISSION, INTERNET_PERMISSION]),
	});
	config = withSourceFile(config, {
		relativePath: 'main/res/xml/data_extraction_rules.xml',
		content: DATA_EXTRACTION_RULES,
	});
	return withAndroidManifest(config, modConfig => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
		return modConfig;
	});
};

export default withAndroidPrivacy;
