import type {
  PhotoPicker,
  PhotoPickerResult,
} from '@services/PhotoPicker/PhotoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** What `pickImages` resolves, or the error that it rejects with. */
  result: PhotoPickerResult | Error = {status: 'cancelled'};
  deleteCallCount = 0;

  async pickImages(): Promise<PhotoPickerResult> {
    if (this.result instanceof Error) {
      throw this.result;
    }
    return this.result;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.deleteCallCount += 1;
  }
}
