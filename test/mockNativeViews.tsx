import {useEffect} from 'react';
import type {ModalProps} from 'react-native';

/** Calls `onDismiss` when it is hidden, as on iOS. The preset's mock never does. */
function MockModal({visible = true, onDismiss, children}: ModalProps) {
  useEffect(() => {
    if (!visible) {
      onDismiss?.();
    }
  }, [visible]);
  return visible ? children : null;
}

jest.doMock('react-native/Libraries/Modal/Modal', () => ({default: MockModal}));

jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The drag list reads InteractionManager, whose getter logs a deprecation warning.
Object.defineProperty(
  jest.requireActual('react-native'),
  'InteractionManager',
  {
    value: jest.requireActual(
      'react-native/Libraries/Interaction/InteractionManager',
    ).default,
  },
);
