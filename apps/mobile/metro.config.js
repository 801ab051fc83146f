const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  // NativeWind's default of 14 would make every size smaller on a phone than on the web.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
