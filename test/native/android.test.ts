import {XMLParser} from 'fast-xml-parser';
import {readFileSync} from 'node:fs';
import {version} from '../../package.json';
import {darkPalette, lightPalette} from '../../stylesheets/palettes';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});

function readXml(path) {
  return parser.parse(readFileSync(`android/app/src/main/${path}`));
}

function permissionNames(permissions) {
  return permissions.map(({name}) => name.replace('android.permission.', ''));
}

const {manifest} = readXml('AndroidManifest.xml');
const {'data-extraction-rules': extractionRules} = readXml(
  `${manifest.application.dataExtractionRules.replace('@', 'res/')}.xml`,
);
const gradle = readFileSync('android/app/build.gradle', 'utf8');

test('the app asks only for the network, the camera and location', () => {
  const kept = manifest['uses-permission'].filter(({node}) => !node);
  expect(permissionNames(kept)).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
  ]);
});

test('the storage and Wi-Fi permissions that libraries bring are removed', () => {
  const removed = manifest['uses-permission'].filter(
    ({node}) => node === 'remove',
  );
  expect(permissionNames(removed)).toEqual([
    'ACCESS_WIFI_STATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test.each(['camera', 'camera.autofocus', 'location', 'location.gps'])(
  'the app installs on a phone without %s hardware',
  hardware => {
    expect(manifest['uses-feature']).toContainEqual({
      name: `android.hardware.${hardware}`,
      required: 'false',
    });
  },
);

test('backup is switched off', () => {
  expect(manifest.application.allowBackup).toBe('false');
});

test.each(['root', 'file', 'database', 'sharedpref', 'external'])(
  'the whole %s domain is kept out of cloud backup',
  domain => {
    expect(extractionRules['cloud-backup'].exclude).toContainEqual({
      domain,
      path: '.',
    });
  },
);

test('no rule holds back a direct transfer to a new phone', () => {
  expect(Object.keys(extractionRules)).toEqual(['cloud-backup']);
});

test('a release is signed with the release key', () => {
  expect(gradle).toMatch(/release {\s+signingConfig signingConfigs\.release/);
});

test('the version matches package.json', () => {
  expect(gradle).toContain(`versionName "${version}"`);
});

test.each([
  ['values', lightPalette.bar],
  ['values-night', darkPalette.bar],
])('the launch color in %s matches the header', (folder, color) => {
  expect(readXml(`res/${folder}/colors.xml`).resources.color).toContainEqual({
    name: 'brand',
    '#text': color,
  });
});
