const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The setting is written into the code, so a build must not reuse another setting's cache.
config.cacheVersion = `store-${process.env.EXPO_PUBLIC_STORE ?? 'default'}`;

module.exports = config;
