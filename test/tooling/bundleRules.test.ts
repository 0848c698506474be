import {bundleProblems} from '../../tooling/bundleRules';

const bundle = {sources: ['index.js', 'App.tsx'], bytecodeBytes: 6_500_000};

test('a bundle of app code within the size limit passes', () => {
  expect(bundleProblems(bundle)).toEqual([]);
});

test.each([
  'dev/fakes/camera.ts',
  'test/support/renderApp.tsx',
  'server/settings.ts',
  'node_modules/react-native-web/dist/index.js',
])('a bundle that holds %s is refused', source => {
  expect(bundleProblems({...bundle, sources: [source]})).toEqual([
    `${source} must not ship.`,
  ]);
});

test('a library may have a folder called dev', () => {
  const sources = ['node_modules/some-library/dev/index.js'];
  expect(bundleProblems({...bundle, sources})).toEqual([]);
});

test('bytecode over the size limit is refused', () => {
  expect(bundleProblems({...bundle, bytecodeBytes: 6_500_001})).toEqual([
    'The bytecode is over 6.50 MB.',
  ]);
});
