import {useEffect, useRef, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {Easing, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {ANIMATION_DURATION_MS} from '@theme/metrics';

/** Animates the modal out, then runs `onClosed` once it is gone. */
export type CloseModal = (onClosed?: () => void) => void;

const TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};

/**
 * Opens a modal on mount and sequences its closing. iOS cannot present a modal
 * or a system picker while another modal is shown, so callbacks wait for the
 * native dismissal.
 */
export function useModalTransition(onClose: () => void) {
  const [isModalVisible, setIsModalVisible] = useState(true);
  const closeRequest = useRef<{onClosed?: () => void}>(null);
  const openProgress = useSharedValue(0);

  useEffect(() => {
    Keyboard.dismiss();
    openProgress.set(withTiming(1, TIMING));
  }, [openProgress]);

  function handleDismiss() {
    onClose();
    closeRequest.current?.onClosed?.();
  }

  function hideModal() {
    setIsModalVisible(false);
    // Android's Modal has no onDismiss event.
    if (Platform.OS === 'android') {
      handleDismiss();
    }
  }

  function closeModal(onClosed?: () => void) {
    if (closeRequest.current) {
      return;
    }
    closeRequest.current = {onClosed};
    openProgress.set(withTiming(0, TIMING, () => scheduleOnRN(hideModal)));
  }

  const modalProps = {
    transparent: true,
    statusBarTranslucent: true,
    navigationBarTranslucent: true,
    visible: isModalVisible,
    onRequestClose: () => closeModal(),
    onDismiss: handleDismiss,
  };

  return {modalProps, openProgress, closeModal};
}
