import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {v4 as uuid} from 'uuid';
import type {PhotoFiles} from '../photos';
import {shrinkPhoto} from './shrinkPhoto';
import {discardTemporaryFiles, listTemporaryFiles} from './temporaryFiles';

/** Well above zero, as Android counts blocks reserved for the system as free. */
const FULL_BELOW_BYTES = 200_000_000;

const folder = `${DocumentDirectoryPath}/photos`;
const notBackedUp = {NSURLIsExcludedFromBackupKey: true};

function pathOf(name: string): string {
  return `${folder}/${name}`;
}

async function removePhoto(name: string): Promise<void> {
  try {
    await unlink(pathOf(name));
  } catch (error) {
    if (await exists(pathOf(name))) {
      throw error;
    }
  }
}

export const photoFiles: PhotoFiles = {
  prepare: async () => {
    await mkdir(folder, notBackedUp);
    if (Platform.OS === 'ios') {
      // AsyncStorage keeps the records here. Android's rules are in its manifest.
      await mkdir(`${LibraryDirectoryPath}/Application Support`, notBackedUp);
    }
  },
  add: async temporaryUri => {
    try {
      const name = `${uuid()}.jpg`;
      await moveFile(await shrinkPhoto(temporaryUri), pathOf(name));
      return name;
    } finally {
      await discardTemporaryFiles([temporaryUri]);
    }
  },
  uriOf: name => `file://${pathOf(name)}`,
  list: () => readdir(folder),
  remove: async names => {
    await Promise.all(names.map(removePhoto));
  },
  clearTemporary: async () => discardTemporaryFiles(await listTemporaryFiles()),
  isDiskFull: async () => (await getFSInfo()).freeSpace < FULL_BELOW_BYTES,
};
