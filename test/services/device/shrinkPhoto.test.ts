import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {shrinkPhoto} from '../../../services/device/shrinkPhoto';

// The resizer loads for real with no native half, just as it must on iOS.
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn()},
}));

describe('on iOS', () => {
  async function shrink(size) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const save = jest.fn(async () => '/tmp/small.jpg');
    const resize = jest.fn(async () => ({saveToTemporaryFileAsync: save}));
    Images.loadFromFileAsync.mockResolvedValue({...size, resizeAsync: resize});
    const path = await shrinkPhoto('file:///tmp/large.heic');
    return {path, resize, save};
  }

  test('a large photo is redrawn with a long edge of 1280', async () => {
    const {resize} = await shrink({width: 3024, height: 4032});
    expect(resize).toHaveBeenCalledWith(960, 1280);
  });

  test('a small photo is redrawn at its own size', async () => {
    const {resize} = await shrink({width: 640, height: 480});
    expect(resize).toHaveBeenCalledWith(640, 480);
  });

  test('the redrawn photo is saved as a JPEG at 70 out of 100', async () => {
    const {save} = await shrink({width: 640, height: 480});
    expect(save).toHaveBeenCalledWith('jpg', 70);
  });

  test('the result is the path of the new file', async () => {
    const {path} = await shrink({width: 640, height: 480});
    expect(path).toBe('/tmp/small.jpg');
  });
});

test('Android asks for a JPEG within 1280 px, at 70, with no metadata', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const resize = jest
    .spyOn(ImageResizer, 'createResizedImage')
    .mockResolvedValue({path: '/tmp/small.JPEG'});
  await shrinkPhoto('file:///tmp/large.heic');
  const [, width, height, format, quality, , , keepMetadata, options] =
    resize.mock.lastCall;
  expect({width, height, format, quality, keepMetadata, options}).toEqual({
    width: 1280,
    height: 1280,
    format: 'JPEG',
    quality: 70,
    keepMetadata: false,
    options: {mode: 'contain', onlyScaleDown: true},
  });
});
