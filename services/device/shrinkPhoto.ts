import ImageResizer from '@bam.tech/react-native-image-resizer';
import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {fitLongEdge, PHOTO_LONG_EDGE, PHOTO_QUALITY} from '../../models/photo';

/**
 * Writes an upright, resized JPEG to a temporary file and resolves with its
 * path. Only the pixels are carried over, so the source's GPS tags are gone.
 */
export function shrinkPhoto(uri: string): Promise<string> {
  return Platform.OS === 'ios' ? shrinkOnIos(uri) : shrinkOnAndroid(uri);
}

/** The resizer isn't linked on iOS: see react-native.config.js. */
async function shrinkOnIos(uri: string): Promise<string> {
  const original = await Images.loadFromFileAsync(uri);
  const {width, height} = fitLongEdge(original);
  // A small photo is redrawn too, since drawing is what turns it upright.
  const resized = await original.resizeAsync(width, height);
  return resized.saveToTemporaryFileAsync('jpg', PHOTO_QUALITY);
}

/** nitro-image ignores a photo's rotation on Android. */
async function shrinkOnAndroid(uri: string): Promise<string> {
  const extraRotation = 0;
  const outputFolder = null;
  const keepMetadata = false;
  const {path} = await ImageResizer.createResizedImage(
    uri,
    PHOTO_LONG_EDGE,
    PHOTO_LONG_EDGE,
    'JPEG',
    PHOTO_QUALITY,
    extraRotation,
    outputFolder,
    keepMetadata,
    {mode: 'contain', onlyScaleDown: true},
  );
  return path;
}
