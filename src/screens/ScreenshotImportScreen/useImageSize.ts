import {useEffect, useState} from 'react';
import {Image} from 'react-native';

export const PHONE_ASPECT_RATIO = 9 / 19.5;

const UNKNOWN_SIZE = {aspectRatio: PHONE_ASPECT_RATIO, pixelCount: Infinity};

/** Returns `UNKNOWN_SIZE` until the image is measured, or if it cannot be. */
export function useImageSize(uri: string) {
  const [size, setSize] = useState(UNKNOWN_SIZE);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) =>
        setSize({aspectRatio: width / height, pixelCount: width * height}),
      () => setSize(UNKNOWN_SIZE),
    );
  }, [uri]);
  return size;
}
