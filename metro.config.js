const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // The address is written into the code, so a new one must miss the cache.
  cacheVersion: `service:${process.env.ANALYSIS_SERVICE_URL}`,
  transformer: {
    babelTransformerPath: require.resolve('./tooling/metroTransformer'),
  },
  resolver: {
    assetExts: defaults.resolver.assetExts.filter(ending => ending !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg', 'md'],
  },
});
