const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/[/\\]server[/\\]target[/\\]/] },
});

// NativeWind's rem is 14 on a phone and 16 in a browser unless it is set.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
