const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The web build's barcode reader and fonts.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = withNativeWind(config, {
  input: './src/global.css',
  // NativeWind's default of 14 would make every size smaller on a phone than on the web.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
