import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

import type {DiscardDialogProps} from '@components/organisms/DiscardDialog';

/** Asks before a screen with unsaved changes is left, by any route. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const isEnabled = useRef(true);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasChanges, ({data: {action}}) => {
    if (isEnabled.current) {
      setBlockedAction(action);
    } else {
      navigation.dispatch(action);
    }
  });

  /**
   * Runs `navigate` without asking. Does nothing if the user left while a save
   * was pending, because `navigate` would then remove another screen.
   */
  function closeScreen(navigate = () => navigation.goBack()) {
    isEnabled.current = false;
    if (navigation.isFocused()) {
      navigate();
    }
  }

  const discardDialog: DiscardDialogProps | null = blockedAction && {
    onDiscard: () => navigation.dispatch(blockedAction),
    onClose: () => setBlockedAction(null),
  };

  return {discardDialog, closeScreen};
}
