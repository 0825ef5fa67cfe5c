import {useEffect, useRef, useState} from 'react';

import {
  parseScreenshot,
  type Screenshot,
} from '@domain/screenshot/review/addScreenshots';
import {useServices} from '@hooks/useAppStore';
import type {PhotoPicker} from '@services/PhotoPicker/PhotoPicker';

export const MAX_IMAGE_COUNT = 10;

/** `uris` is empty while the picker is open. */
export interface ReadProgress {
  uris: string[];
  imageIndex: number;
}

export type ReadFailure = 'permissionDenied' | 'pickerFailed' | 'unreadable';

export interface ReadSuccess {
  status: 'read';
  screenshots: Screenshot[];
  unreadableCount: number;
}

type ReadResult = ReadSuccess | {status: ReadFailure | 'cancelled'};

const CANCELLED: ReadResult = {status: 'cancelled'};

/** Picks and recognises images. The picker's copies last until the screen unmounts. */
export function useScreenshotReader() {
  const {photoPicker, textRecognizer} = useServices();
  const [progress, setProgress] = useState<ReadProgress | null>(null);
  const interruptRead = useRef<() => void>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      interruptRead.current?.();
      deleteCopies(photoPicker);
    };
  }, [photoPicker]);

  async function recognizeImages(
    uris: string[],
    signal: AbortSignal,
  ): Promise<ReadResult> {
    const screenshots: Screenshot[] = [];
    for (const [imageIndex, uri] of uris.entries()) {
      setProgress({uris, imageIndex});
      const lines = await textRecognizer
        .recognize(uri, signal)
        .catch(() => null);
      if (signal.aborted) {
        return CANCELLED;
      }
      if (lines) {
        screenshots.push(parseScreenshot(uri, lines));
      }
    }
    const unreadableCount = uris.length - screenshots.length;
    return screenshots.length > 0
      ? {status: 'read', screenshots, unreadableCount}
      : {status: 'unreadable'};
  }

  async function pickAndRecognize(signal: AbortSignal): Promise<ReadResult> {
    setProgress({uris: [], imageIndex: 0});
    const result = await photoPicker
      .pickImages(MAX_IMAGE_COUNT)
      .catch(() => ({status: 'pickerFailed'}) as const);
    // A slow picker can deliver its copies after the screen's cleanup.
    if (!isMounted.current) {
      deleteCopies(photoPicker);
    }
    if (signal.aborted) {
      return CANCELLED;
    }
    return result.status === 'picked'
      ? recognizeImages(result.uris, signal)
      : result;
  }

  /** An interruption resolves at once, without waiting for the recognition pass in progress. */
  async function readScreenshots(): Promise<ReadResult> {
    const controller = new AbortController();
    const interruption = new Promise<ReadResult>(resolve => {
      interruptRead.current = () => resolve(CANCELLED);
    });
    const result = await Promise.race([
      pickAndRecognize(controller.signal),
      interruption,
    ]);
    controller.abort();
    setProgress(null);
    return result;
  }

  return {
    progress,
    readScreenshots,
    cancelRead: () => interruptRead.current?.(),
  };
}

function deleteCopies(photoPicker: PhotoPicker) {
  // The next launch deletes whatever a failure leaves behind.
  photoPicker.deleteTemporaryFiles().catch(() => undefined);
}
