const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
  },
  resolver: {
    platforms: ['web'],
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        {...context, preferNativePlatform: false},
        name === 'react-native' ? 'react-native-web' : name,
        platform,
      ),
  },
});
