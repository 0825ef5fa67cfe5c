import NativeTextRecognizer from '@specs/NativeTextRecognizer';
import {createTextRecognizer} from './createTextRecognizer';

export const phoneTextRecognizer = createTextRecognizer(NativeTextRecognizer);
