export type PhotoPickerResult =
  | {status: 'picked'; uris: string[]}
  | {status: 'cancelled'}
  | {status: 'permissionDenied'};

export interface PhotoPicker {
  /** Rejects when the picker fails for a reason other than permission. */
  pickImages(maxCount: number): Promise<PhotoPickerResult>;
  /** Deletes the picker's copies of all picked images. */
  deleteTemporaryFiles(): Promise<void>;
}
