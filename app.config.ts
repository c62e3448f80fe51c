import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/native/en.json';

const APPLICATION_ID = 'app.handful.planner';
const BACKGROUND_COLOR = '#000000';

const usageDescriptions = Object.fromEntries(
	Object.entries(englishStrings.ios).filter(([key]) => key.endsWith('UsageDescription')),
);

/** Optional. With a key the Android build offers the map, and keeps INTERNET to load its tiles. */
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const WIDGET_OPTIONS = {
	bundleIdentifier: `${APPLICATION_ID}.widgets`,
	groupIdentifier: `group.${APPLICATION_ID}`,
	enableAndroid: true,
	widgets: [
		{
			name: 'HandWidget',
			// On iOS these two texts are the keys of their translations in locales/native.
			displayName: 'Handful',
			description: 'Your current card and how many are left.',
			ios: {
				supportedFamilies: ['systemSmall', 'systemMedium'],
				contentMarginsDisabled: true,
			},
			android: {
				minWidth: 110,
				minHeight: 110,
				targetCellWidth: 2,
				targetCellHeight: 2,
				resizeMode: 'both',
			},
		},
	],
};

const SHARE_INTENT_OPTIONS = {
	iosActivationRules: {
		NSExtensionActivationSupportsText: true,
		NSExtensionActivationSupportsWebURLWithMaxCount: 1,
		NSExtensionActivationSupportsWebPageWithMaxCount: 1,
	},
	iosShareExtensionName: 'HandfulShare',
	iosShareExtensionDisplayName: 'Handful',
	androidIntentFilters: ['text/*'],
};

const config: ExpoConfig = {
	name: 'Handful',
	slug: 'handful',
	scheme: 'handful',
	version: '1.0.0',
	platforms: ['ios', 'android'],
	orientation: 'portrait',
	userInterfaceStyle: 'dark',
	backgroundColor: BACKGROUND_COLOR,
	icon: './assets/icon.png',
	locales: {
		en: './locales/native/en.json',
		'zh-Hans': './locales/native/zh-Hans.json',
		'zh-Hant': './locales/native/zh-Hans.json',
	},
	ios: {
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: false,
		config: { usesNonExemptEncryption: false },
		infoPlist: usageDescriptions,
	},
	android: {
		package: APPLICATION_ID,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/adaptive-icon-monochrome.png',
			backgroundColor: '#2e2178',
		},
		allowBackup: false,
		permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
	},
	extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
	experiments: { reactCompiler: true },
	plugins: [
		// Mods run in reverse order, so the privacy plugins come first to see what the others add.
		'./plugins/withIosPrivacy',
		['./plugins/withAndroidPrivacy', { isInternetAllowed: Boolean(googleMapsApiKey) }],
		// The sitemap is a development screen, and it throws in a release build.
		['expo-router', { sitemap: false }],
		'expo-font',
		'expo-sqlite',
		'expo-system-ui',
		'expo-task-manager',
		'expo-calendar',
		'expo-speech-recognition',
		['expo-status-bar', { style: 'light' }],
		['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'zh-Hant'], supportsRTL: false }],
		['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR }],
		[
			'expo-notifications',
			{ enableRemoteNotifications: false, icon: './assets/notification-icon.png', color: '#7566ea' },
		],
		[
			'expo-location',
			{
				isAndroidBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: false,
				locationAlwaysPermission: false,
				locationFullAccuracyPermission: false,
				motionUsagePermission: false,
			},
		],
		['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
		['expo-widgets', WIDGET_OPTIONS],
		// Listed before expo-widgets, it would duplicate the App Group entitlement.
		['expo-share-intent', SHARE_INTENT_OPTIONS],
		'./plugins/withLauncherShortcuts',
		'./plugins/withAndroidIntentReplayGuard',
		'./plugins/withIosBackgroundLaunch',
	],
};

export default config;
