import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes the `fetch` background mode that expo-task-manager adds. Geofencing needs no background mode. */
const withIosPrivacy: ConfigPlugin = config =>
	withInfoPlist(config, modConfig => {
		delete modConfig.modResults.UIBackgroundModes;
		return modConfig;
	});

export default withIosPrivacy;
