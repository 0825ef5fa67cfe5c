import NativeTextRecognizer from '@specs/NativeTextRecognizer';
import {createTextRecognizer} from './createTextRecognizer';

export const phoneTextRecognizer = createTextRecognizer({
  getImageInfo: uri => NativeTextRecognizer.getImageInfo(uri),
  recognizeWords: (uri, pass) =>
    NativeTextRecognizer.recognizeWords(uri, {...pass, isInverted: false}),
});
