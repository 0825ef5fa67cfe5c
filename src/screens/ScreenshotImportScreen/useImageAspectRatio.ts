import {useEffect, useState} from 'react';
import {Image} from 'react-native';

export const PHONE_ASPECT_RATIO = 9 / 19.5;

/** Returns width over height; a phone screen's until the image is measured, or if it cannot be. */
export function useImageAspectRatio(uri: string): number {
  const [aspectRatio, setAspectRatio] = useState(PHONE_ASPECT_RATIO);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(PHONE_ASPECT_RATIO),
    );
  }, [uri]);
  return aspectRatio;
}
