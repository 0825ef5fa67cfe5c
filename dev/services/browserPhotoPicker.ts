import type {PhotoPicker} from '@services/PhotoPicker/PhotoPicker';
import {chooseFiles} from './chooseFiles';

const objectUrls: string[] = [];

export const browserPhotoPicker: PhotoPicker = {
  async pickImages(maxCount) {
    const files = await chooseFiles({accept: 'image/*', multiple: true});
    const uris = files
      .slice(0, maxCount)
      .map(file => URL.createObjectURL(file));
    objectUrls.push(...uris);
    return uris.length > 0 ? {status: 'picked', uris} : {status: 'cancelled'};
  },

  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
