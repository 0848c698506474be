const reactNative = require('@react-native/eslint-config/flat');

const deviceLibraries = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-nitro-image',
  'react-native-vision-camera',
];

const folders = (...names) => ({
  regex: `^\\.[./]*/(${names.join('|')})(/|$)`,
  message: 'Imports run one way: see docs/architecture.md.',
});
const unshipped = folders('dev', 'test', 'tooling');
const screens = folders('components', 'stylesheets', 'translation');
const device = {
  group: ['**/device', '**/device/*', ...deviceLibraries],
  message: 'An entry point hands device services in.',
};
const platforms = {
  group: ['react', 'react-*', 'node:*'],
  message: 'The phone and the service both run this code.',
};
const otherFeatures = {
  regex: '^\\.\\./(?!\\.\\./|generic/|advice/|routes$)',
  message: 'A feature uses generic/ and advice/, never another feature.',
};

const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', {patterns: [unshipped, ...patterns]}],
  },
});

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'coverage/']},
  ...reactNative,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {'@typescript-eslint/explicit-function-return-type': 'error'},
  },
  forbid(
    ['App.tsx', 'components/*', 'stylesheets/**', 'translation/**'],
    folders('server'),
    device,
  ),
  forbid(['components/*/*.{ts,tsx}'], folders('server'), device, otherFeatures),
  forbid(['store/**'], screens, folders('server'), device),
  forbid(['services/*'], screens, folders('server', 'store'), device),
  forbid(['services/device/**'], screens, folders('server', 'store')),
  forbid(['server/**'], screens, folders('services', 'store')),
  forbid(
    ['playbook/**'],
    screens,
    folders('server', 'services', 'store'),
    platforms,
  ),
  forbid(
    ['models/**'],
    screens,
    folders('playbook', 'server', 'services', 'store'),
    platforms,
  ),
];
