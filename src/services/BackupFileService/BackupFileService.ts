export interface BackupFileService {
  /** Writes `text` to a temporary file and opens the share sheet. */
  shareFile(fileName: string, text: string): Promise<'shared' | 'cancelled'>;
  /**
   * Opens the file picker and resolves the file's text, or null on cancel.
   * Rejects with `BackupFormatError` when the file is too large or not UTF-8.
   */
  pickFileText(): Promise<string | null>;
  deleteTemporaryFiles(): Promise<void>;
}
