/** "unknown" when the platform does not tell a completed share from a cancelled one. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

export interface BackupFileService {
  /** Writes `text` to a temporary file and opens the share sheet. */
  shareFile(fileName: string, text: string): Promise<ShareResult>;
  /**
   * Opens the file picker and resolves the file's text, or null on cancel.
   * Rejects with `BackupFormatError` when the file is too large or not UTF-8.
   */
  pickFileText(): Promise<string | null>;
  deleteTemporaryFiles(): Promise<void>;
}
