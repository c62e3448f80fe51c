const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// Expo's development server calls Promise.withResolvers on each reload, and Node 20 lacks it.
Promise.withResolvers ??= () => {
	const resolvers = {};
	resolvers.promise = new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
	return resolvers;
};

const config = getDefaultConfig(__dirname);

// The app's source is in the repository root, and expo-sqlite loads SQLite as a WebAssembly asset.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

module.exports = config;
