import type {PhotoFiles} from '../../services/photos';
import {requireSpace, type FakeDisk} from './disk';

export interface FakePhotoFiles extends PhotoFiles {
  /** Each kept photo's name, with the temporary URI that it was made from. */
  files: Map<string, string>;
  /** The URIs that the camera and the library have handed out, until they are removed. */
  temporary: Set<string>;
  /** Temporary URIs that `add` can't decode. */
  unreadable: Set<string>;
}

export function createFakePhotoFiles(disk: FakeDisk): FakePhotoFiles {
  const files = new Map<string, string>();
  const temporary = new Set<string>();
  const unreadable = new Set<string>();
  let added = 0;

  return {
    files,
    temporary,
    unreadable,
    prepare: () => Promise.resolve(),
    async add(temporaryUri): Promise<string> {
      temporary.delete(temporaryUri);
      requireSpace(disk);
      if (unreadable.has(temporaryUri)) {
        throw new Error(`Unable to decode ${temporaryUri}`);
      }
      added += 1;
      const name = `photo-${added}.jpg`;
      files.set(name, temporaryUri);
      return name;
    },
    uriOf: name => `file:///documents/photos/${name}`,
    list: async () => [...files.keys()],
    async remove(names): Promise<void> {
      names.forEach(name => files.delete(name));
    },
    clearTemporary: async () => temporary.clear(),
    isDiskFull: async () => disk.full,
  };
}
