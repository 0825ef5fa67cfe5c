import type {TextRecognizer} from '@services/TextRecognizer/TextRecognizer';

export class FakeTextRecognizer implements TextRecognizer {
  /**
   * The lines that `recognize` resolves for a URI, or the error that it rejects
   * with. A promise keeps recognition pending. An unlisted URI has no text.
   */
  readonly resultsByUri = new Map<
    string,
    string[] | Promise<string[]> | Error
  >();
  /** The arguments of each `recognize` call. */
  readonly calls: {uri: string; signal?: AbortSignal}[] = [];

  async recognize(uri: string, signal?: AbortSignal): Promise<string[]> {
    this.calls.push({uri, signal});
    const result = await (this.resultsByUri.get(uri) ?? []);
    if (signal?.aborted) {
      throw new Error(`Recognition of "${uri}" was aborted.`);
    }
    if (result instanceof Error) {
      throw result;
    }
    return result;
  }
}
