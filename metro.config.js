const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const {PORCHLIGHT_SERVER_URL, PORCHLIGHT_DEV_HOST} = process.env;

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, and Metro's cache key would otherwise ignore them.
  cacheVersion: `${PORCHLIGHT_SERVER_URL} ${PORCHLIGHT_DEV_HOST}`,
});

module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
