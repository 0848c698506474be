import {readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import {version} from '../../package.json';

function readPlist(name) {
  return plist.parse(readFileSync(`ios/Ingle/${name}`, 'utf8'));
}

const info = readPlist('Info.plist');
const privacy = readPlist('PrivacyInfo.xcprivacy');
const project = readFileSync('ios/Ingle.xcodeproj/project.pbxproj', 'utf8');
const permissions = Object.keys(info).filter(key =>
  key.endsWith('UsageDescription'),
);
const fonts = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

test('the app asks only for the camera, location and picked photos', () => {
  expect(permissions).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test.each(permissions)('%s says what Ingle does with it', permission => {
  expect(info[permission]).toMatch(/^Ingle .+ to .+\.$/);
});

test('plain HTTP is allowed only on the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the privacy manifest declares no tracking and no collected data', () => {
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('the privacy manifest declares the check for a full disk', () => {
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
  });
});

test('every font is registered', () => {
  expect(info.UIAppFonts).toEqual(fonts);
});

test.each([...fonts, 'PrivacyInfo.xcprivacy'])(
  '%s is copied into the app',
  file => {
    expect(project).toContain(`/* ${file} in Resources */,`);
  },
);

test('the app starts from a scene, as iOS 27 demands', () => {
  const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
    {UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate'},
  ]);
});

test('the icon is an opaque 1024 px square, as the App Store demands', async () => {
  const icon = sharp('ios/Ingle/Images.xcassets/AppIcon.appiconset/icon.png');
  expect(await icon.metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});

test('the version matches package.json', () => {
  const versions = project.match(/(?<=MARKETING_VERSION = )[^;]+/g);
  expect(versions).toEqual([version, version]);
});
