import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {photoLibrary} from '../../../services/device/photoLibrary';
import {files} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

const pathOf = name => `/app/tmp/rn_image_picker_lib_temp_${name}.jpg`;
const uriOf = name => `file://${pathOf(name)}`;

/** Like the picker on Android, this copies each photo twice and returns one copy. */
function userPicks(...names) {
  launchImageLibrary.mockImplementation(async () => {
    names.forEach(name => files.add(pathOf(name)).add(pathOf(`${name}-spare`)));
    return {assets: names.map(name => ({uri: uriOf(name)}))};
  });
}

beforeEach(() => {
  files.clear();
  launchImageLibrary.mockReset().mockResolvedValue({didCancel: true});
});

test('picked photos come back in order', async () => {
  userPicks('a', 'b');
  expect(await photoLibrary.pick(3)).toEqual([uriOf('a'), uriOf('b')]);
});

test('cancelling gives no photos', async () => {
  expect(await photoLibrary.pick(3)).toEqual([]);
});

test.each([
  ['ios', 'compatible'],
  ['android', 'current'],
])(
  'on %s the picker is asked for photos in their %s format',
  async (os, mode) => {
    jest.replaceProperty(Platform, 'OS', os);
    await photoLibrary.pick(2);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 2,
      assetRepresentationMode: mode,
    });
  },
);

test('with no room for a photo the picker stays shut', async () => {
  await photoLibrary.pick(0);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('photos beyond the limit are dropped', async () => {
  userPicks('a', 'b', 'c');
  expect(await photoLibrary.pick(1)).toEqual([uriOf('a')]);
});

test('only the copies that are handed on stay on disk', async () => {
  userPicks('a', 'b', 'c');
  await photoLibrary.pick(2);
  expect([...files]).toEqual([pathOf('a'), pathOf('b')]);
});

test('an earlier pick that is still being imported is left alone', async () => {
  files.add(pathOf('earlier'));
  userPicks('a');
  await photoLibrary.pick(1);
  expect(files).toContain(pathOf('earlier'));
});

test('a camera photo that lands while the picker is open is left alone', async () => {
  launchImageLibrary.mockImplementation(async () => {
    files.add('/app/tmp/VisionCamera_1.jpg');
    return {didCancel: true};
  });
  await photoLibrary.pick(1);
  expect(files).toContain('/app/tmp/VisionCamera_1.jpg');
});

test('a picker error is not mistaken for cancelling', async () => {
  launchImageLibrary.mockResolvedValue({
    errorCode: 'others',
    errorMessage: 'Unsupported file type',
  });
  await expect(photoLibrary.pick(1)).rejects.toThrow('Unsupported file type');
});
