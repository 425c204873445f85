const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Paper's optional icon set weighs 1.5 MB, and the calendars are handed Ionicons instead. */
const UNUSED_ICONS = /MaterialCommunityIcons/;

/** Metro's settings for the app whose entry point is in a folder. */
module.exports = (folder) => {
  const config = getDefaultConfig(folder);
  config.resolver.blockList = [config.resolver.blockList, UNUSED_ICONS].flat();
  return withNativeWind(config, {
    input: './global.css',
    configPath: './tailwind.config.ts',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
