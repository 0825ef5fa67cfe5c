import type {
  BackupFileService,
  ShareResult,
} from '@services/BackupFileService/BackupFileService';

export class FakeBackupFileService implements BackupFileService {
  /** What `shareFile` resolves, or the error that it rejects with. */
  shareResult: ShareResult | Error = 'shared';
  /** What `pickFileText` resolves, or the error that it rejects with. */
  pickResult: string | null | Error = null;
  /** The arguments of each `shareFile` call, whatever its result. */
  readonly sharedFiles: {fileName: string; text: string}[] = [];
  pickCallCount = 0;
  deleteCallCount = 0;

  async shareFile(fileName: string, text: string): Promise<ShareResult> {
    this.sharedFiles.push({fileName, text});
    if (this.shareResult instanceof Error) {
      throw this.shareResult;
    }
    return this.shareResult;
  }

  async pickFileText(): Promise<string | null> {
    this.pickCallCount += 1;
    if (this.pickResult instanceof Error) {
      throw this.pickResult;
    }
    return this.pickResult;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.deleteCallCount += 1;
  }
}
