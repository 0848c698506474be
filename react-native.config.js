module.exports = {
  dependencies: {
    // Its podspec needs RCT-Folly and React-Codegen, which React Native no
    // longer supplies. iOS resizes with nitro-image, which the camera brings.
    '@bam.tech/react-native-image-resizer': {platforms: {ios: null}},
  },
};
