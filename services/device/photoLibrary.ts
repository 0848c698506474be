import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import type {PhotoLibrary} from '../photos';
import {discardTemporaryFiles, listTemporaryFiles} from './temporaryFiles';

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export const photoLibrary: PhotoLibrary = {
  pick: async limit => {
    // To the picker, 0 means no limit.
    if (limit < 1) {
      return [];
    }
    const earlierFiles = await listTemporaryFiles();
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      // On Android, converting would decode a HEIC photo at its full size.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    });
    // The file chooser of older Android phones ignores the limit.
    const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, limit);

    // On Android the picker makes a second copy of each photo and never returns its path.
    const spareCopies = (await listTemporaryFiles()).filter(
      path =>
        path.includes(ANDROID_COPY_PREFIX) &&
        !earlierFiles.includes(path) &&
        !uris.includes(`file://${path}`),
    );
    await discardTemporaryFiles(spareCopies);

    if (errorCode) {
      throw new Error(`The photo picker failed: ${errorMessage ?? errorCode}`);
    }
    return uris;
  },
};
