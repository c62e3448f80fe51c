import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const START_HOST_SOURCE = `    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
    )`;

/**
 * Starts JavaScript in `didFinishLaunching`. Expo starts it when a scene connects, and a launch for a geofence event
 * connects none. The start is unconditional because an app with scenes cannot rely on `launchOptions` for the launch
 * reason. A scene that connects later reuses the host.
 */
const withIosBackgroundLaunch: ConfigPlugin = config =>
	withAppDelegate(config, modConfig => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			src: modConfig.modResults.contents,
			newSrc: START_HOST_SOURCE,
			tag: 'background-launch',
			anchor: /reactNativeFactory = factory/,
			offset: 1,
			comment: '    //',
		}).contents;
		return modConfig;
	});

export default withIosBackgroundLaunch;
