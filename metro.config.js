const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  transformer: {
    babelTransformerPath: require.resolve('./tooling/metroTransformer'),
  },
  resolver: {
    assetExts: defaults.resolver.assetExts.filter(ending => ending !== 'svg'),
    sourceExts: [...defaults.resolver.sourceExts, 'svg', 'md'],
  },
});
