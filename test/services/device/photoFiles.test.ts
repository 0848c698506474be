import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {photoFiles} from '../../../services/device/photoFiles';
import {files, getFSInfo, mkdir, unlink} from './fileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fileSystem'));
jest.mock('react-native-nitro-image', () => ({}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

function addPhoto() {
  files.add('/app/tmp/original.heic');
  return photoFiles.add('file:///app/tmp/original.heic');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  files.clear();
  ImageResizer.createResizedImage.mockImplementation(async () => {
    files.add('/app/tmp/resized.JPEG');
    return {path: '/app/tmp/resized.JPEG'};
  });
});

describe('preparing', () => {
  test.each([
    ['photos', '/app/Documents/photos'],
    ['records', '/app/Library/Application Support'],
  ])('%s are kept out of iCloud backup', async (_contents, folder) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await photoFiles.prepare();
    expect(mkdir).toHaveBeenCalledWith(folder, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('Android, which has no Library folder, gets only the photo folder', async () => {
    await photoFiles.prepare();
    expect(mkdir.mock.calls.map(([folder]) => folder)).toEqual([
      '/app/Documents/photos',
    ]);
  });
});

describe('adding', () => {
  test('only the resized copy is left, in the photo folder', async () => {
    const name = await addPhoto();
    expect([...files]).toEqual([`/app/Documents/photos/${name}`]);
  });

  test('each photo gets a name of its own', async () => {
    const names = [await addPhoto(), await addPhoto()];
    expect(await photoFiles.list()).toEqual(names);
  });

  test('picked photos that are waiting their turn are left alone', async () => {
    files.add('/app/tmp/rn_image_picker_lib_temp_2.jpg');
    await addPhoto();
    expect(files).toContain('/app/tmp/rn_image_picker_lib_temp_2.jpg');
  });

  test('an unreadable photo is refused and leaves nothing behind', async () => {
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unreadable'));
    await expect(addPhoto()).rejects.toThrow('Unreadable');
    expect([...files]).toEqual([]);
  });

  test('a photo is kept even if its source can’t be removed', async () => {
    unlink.mockRejectedValueOnce(new Error('Busy'));
    const name = await addPhoto();
    expect(await photoFiles.list()).toEqual([name]);
  });
});

describe('removing', () => {
  test('only the named photos go', async () => {
    const [first, second] = [await addPhoto(), await addPhoto()];
    await photoFiles.remove([first]);
    expect(await photoFiles.list()).toEqual([second]);
  });

  test('a photo that is already gone counts as removed', async () => {
    await expect(photoFiles.remove(['gone.jpg'])).resolves.toBeUndefined();
  });

  test('a photo that stays on disk is a failure', async () => {
    const name = await addPhoto();
    unlink.mockRejectedValueOnce(new Error('Busy'));
    await expect(photoFiles.remove([name])).rejects.toThrow('Busy');
  });

  test('clearing temporary files spares the caches of libraries', async () => {
    files.add('/app/tmp/VisionCamera_1.jpg').add('/app/tmp/http-cache/journal');
    await photoFiles.clearTemporary();
    expect([...files]).toEqual(['/app/tmp/http-cache/journal']);
  });
});

test('a name becomes a file URI in the photo folder', () => {
  expect(photoFiles.uriOf('a.jpg')).toBe('file:///app/Documents/photos/a.jpg');
});

test.each([
  [0, true],
  [130_000_000, true],
  [1_000_000_000, false],
])('with %d bytes free, “the disk is full” is %s', async (freeSpace, full) => {
  getFSInfo.mockResolvedValue({freeSpace});
  expect(await photoFiles.isDiskFull()).toBe(full);
});
