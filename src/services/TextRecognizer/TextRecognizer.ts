export interface TextRecognizer {
  /**
   * Resolves one line of text per visual row or tile, in reading order.
   * Rejects when the image is over 20 MB or unreadable, or `signal` aborts.
   */
  recognize(uri: string, signal?: AbortSignal): Promise<string[]>;
}
