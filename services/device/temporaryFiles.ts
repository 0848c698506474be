import {
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

/** Folders are left out: on Android they are caches that libraries hold open. */
export async function listTemporaryFiles(): Promise<string[]> {
  const items = await readDir(TemporaryDirectoryPath);
  return items.filter(item => item.isFile()).map(item => item.path);
}

/** Never rejects. Tidying up must not cost a photo, and each launch tries again. */
export async function discardTemporaryFiles(paths: string[]): Promise<void> {
  await Promise.allSettled(paths.map(path => unlink(path)));
}
