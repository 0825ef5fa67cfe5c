import type {
  BackupFileService,
  ShareResult,
} from '@services/BackupFileService/BackupFileService';

export class FakeBackupFileService implements BackupFileService {
  /** What `shareFile` resolves, or the error that it rejects with. */
  shareResult: ShareResult | Error = 'shared';
  /** What `pickFileText` resolves, or the error that it rejects with. */
  pickResult: string | null | Error = null;
  pickCallCount = 0;
  deleteCallCount = 0;

  async shareFile(): Promise<ShareResult> {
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
