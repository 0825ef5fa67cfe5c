import {assertBackupSize} from '@domain/backup/assertBackupSize';
import {BackupFormatError} from '@domain/backup/BackupFormatError';
import type {BackupFileService} from '@services/BackupFileService/BackupFileService';
import {chooseFiles} from './chooseFiles';

const objectUrls: string[] = [];

export const browserBackupFileService: BackupFileService = {
  async shareFile(fileName, text) {
    const href = URL.createObjectURL(
      new File([text], fileName, {type: 'application/json'}),
    );
    objectUrls.push(href);
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    return 'shared';
  },

  async pickFileText() {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    assertBackupSize(file.size);
    const bytes = await file.arrayBuffer();
    try {
      return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
    } catch {
      throw new BackupFormatError({type: 'notUtf8'});
    }
  },

  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
