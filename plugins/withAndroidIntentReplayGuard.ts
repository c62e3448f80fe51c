import { AndroidConfig, CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const RESET_INTENT_SOURCE = `    if (savedInstanceState != null || (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) {
      setIntent(Intent.makeMainActivity(componentName))
    }`;

/**
 * Android passes an activity its original intent again when it is reopened from Recents or recreated. This replaces
 * that intent before any library reads it, so a link, shared text or a notification tap is handled only once.
 */
const withAndroidIntentReplayGuard: ConfigPlugin = config =>
	withMainActivity(config, modConfig => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: AndroidConfig.CodeMod.addImports(modConfig.modResults.contents, ['android.content.Intent'], false),
			newSrc: RESET_INTENT_SOURCE,
			tag: 'intent-replay-guard',
			anchor: /override fun onCreate\(savedInstanceState: Bundle\?\)/,
			offset: 1,
			comment: '    //',
		}).contents;
		return modConfig;
	});

export default withAndroidIntentReplayGuard;
