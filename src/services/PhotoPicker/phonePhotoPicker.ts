import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {launchImageLibrary} from 'react-native-image-picker';

import {deleteDirectoryEntries} from '../deleteDirectoryEntries';
import type {PhotoPicker, PhotoPickerResult} from './PhotoPicker';

/**
 * The picker's copies have a prefix on Android and are "<UUID>.<extension>" on
 * iOS. Matching by name also finds Android's second, unreported copy and the
 * copies left when the app was terminated during an import.
 */
const IMAGE_COPY_NAME =
  /^rn_image_picker_lib_temp_|^[\dA-F-]{36}\.(gif|jpg|png)$/;

async function pickImages(maxCount: number): Promise<PhotoPickerResult> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Conversion to JPEG would blur text and decode the whole image in memory.
    assetRepresentationMode: 'current',
  });
  if (errorCode === 'permission') {
    return {status: 'permissionDenied'};
  }
  if (errorCode) {
    throw new Error(`launchImageLibrary failed: ${errorMessage ?? errorCode}`);
  }
  // Android's fallback for devices without a photo picker ignores the limit.
  const uris = assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  return uris.length > 0 ? {status: 'picked', uris} : {status: 'cancelled'};
}

export const phonePhotoPicker: PhotoPicker = {
  pickImages,
  deleteTemporaryFiles: () =>
    deleteDirectoryEntries(TemporaryDirectoryPath, IMAGE_COPY_NAME),
};
