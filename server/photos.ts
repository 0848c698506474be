import sharp, {type Sharp} from 'sharp';
import {PHOTO_LONG_EDGE, PHOTO_QUALITY} from '../models/photo';
import {ServiceError} from './errors';

const MAX_MEGAPIXELS = 25;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
/** Optimized coding buffers the whole picture, to save a few percent of its size. */
const JPEG_OPTIONS = {quality: PHOTO_QUALITY, optimizeCoding: false};

// The cache would keep recent photos in memory after their requests end.
sharp.cache(false);

function rejectAsDamaged(): never {
  throw new ServiceError('damaged_photo');
}

/** Upright, no larger than the app sends, and with no metadata. */
export function shrinkToJpeg(image: Sharp): Promise<Buffer> {
  return image
    .autoOrient()
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg(JPEG_OPTIONS)
    .toBuffer();
}

/** Checks an upload and gives the JPEG that the model sees. */
export async function preparePhoto(upload: Buffer): Promise<Buffer> {
  // sharp picks its decoder by these bytes, so no other decoder ever sees an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new ServiceError('not_jpeg');
  }

  // Some phones write JPEGs that draw a harmless warning, so only errors fail.
  const image = sharp(upload, {failOn: 'error', limitInputPixels: false});
  const {width, height} = await image.metadata().catch(rejectAsDamaged);
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new ServiceError('photo_too_large', {
      message: `A photo has more than ${MAX_MEGAPIXELS} megapixels.`,
    });
  }

  return shrinkToJpeg(image).catch(rejectAsDamaged);
}
