const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('tflite', 'wasm', 'woff2');
// Expo watches only workspace packages, and the app is not one.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

module.exports = config;
