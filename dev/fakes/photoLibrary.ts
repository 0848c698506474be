import type {PhotoLibrary} from '../../services/photos';

export interface FakePhotoLibrary extends PhotoLibrary {
  /** What the user picks from now on. An empty list is a canceled picker. */
  picks: string[];
}

export function createFakePhotoLibrary(
  temporary: Set<string>,
): FakePhotoLibrary {
  const library: FakePhotoLibrary = {
    picks: ['file:///tmp/library.jpg'],
    async pick(limit) {
      const picked = library.picks.slice(0, limit);
      picked.forEach(uri => temporary.add(uri));
      return picked;
    },
  };
  return library;
}
