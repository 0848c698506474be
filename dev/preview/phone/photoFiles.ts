import {heicTo, isHeic} from 'heic-to';
import {createStore, delMany, entries, set} from 'idb-keyval';
import {fitLongEdge, PHOTO_QUALITY} from '../../../models/photo';
import type {PhotoFiles} from '../../../services/photos';
import {requireSpace, type FakeDisk} from '../../fakes/disk';

export async function readPhoto(uri: string): Promise<File> {
  const blob = await (await fetch(uri)).blob();
  return new File([blob], 'photo', {type: blob.type});
}

/** Decoding turns the photo upright, and a canvas carries no metadata over. */
async function toSmallJpeg(photo: File): Promise<Blob> {
  const bitmap = (await isHeic(photo))
    ? await heicTo({blob: photo, type: 'bitmap'})
    : await createImageBitmap(photo);
  const {width, height} = fitLongEdge(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({
    type: 'image/jpeg',
    quality: PHOTO_QUALITY / 100,
  });
}

export function createBrowserPhotoFiles(disk: FakeDisk): PhotoFiles {
  const folder = createStore('ingle-photos', 'files');
  const uris = new Map<string, string>();

  return {
    async prepare(): Promise<void> {
      for (const [name, jpeg] of await entries<string, Blob>(folder)) {
        uris.set(name, URL.createObjectURL(jpeg));
      }
    },
    async add(temporaryUri): Promise<string> {
      const source = await readPhoto(temporaryUri);
      URL.revokeObjectURL(temporaryUri);
      requireSpace(disk);
      const jpeg = await toSmallJpeg(source);
      const name = `${crypto.randomUUID()}.jpg`;
      await set(name, jpeg, folder);
      uris.set(name, URL.createObjectURL(jpeg));
      return name;
    },
    uriOf: name => uris.get(name) ?? `blob:${location.origin}/missing`,
    list: async () => [...uris.keys()],
    async remove(names): Promise<void> {
      await delMany(names, folder);
      names.forEach(name => uris.delete(name));
    },
    // A browser makes no copy of a chosen file.
    clearTemporary: () => Promise.resolve(),
    isDiskFull: async () => disk.full,
  };
}
