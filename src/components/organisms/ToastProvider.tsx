import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import {AccessibilityInfo, Keyboard, Platform, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';

import {radii, sizes, spacing} from '@theme/metrics';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

/** Larger text beside an action would make the toast cover the screen. */
const MAX_FONT_SCALE = 1.3;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

type ShowToast = (message: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useShowToast requires a ToastProvider ancestor.');
  }
  return showToast;
}

/**
 * Shows the latest toast above every screen. A toast with an action returns
 * after a plain toast has covered it.
 */
export function ToastProvider({children}: {children: ReactNode}) {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const toast = toasts.at(-1);

  const showToast = useCallback<ShowToast>((message, action) => {
    // An open keyboard would cover the toast.
    Keyboard.dismiss();
    // Android announces the Snackbar's live region; iOS has none.
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
    setToasts(previous => [
      ...previous.filter(earlierToast => earlierToast.action && !action),
      {id: (previous.at(-1)?.id ?? 0) + 1, message, action},
    ]);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          action={
            toast.action && {
              ...toast.action,
              maxFontSizeMultiplier: MAX_FONT_SCALE,
              contentStyle: styles.action,
            }
          }
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          duration={toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS}
          onDismiss={() =>
            setToasts(previous => previous.filter(other => other !== toast))
          }
          wrapperStyle={styles.wrapper}
          style={styles.toast}>
          {toast.message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  // Clears the tab bar's "+" button and a form's Save button.
  wrapper: {bottom: 80},
  action: {minHeight: sizes.touchTarget},
  toast: {marginHorizontal: spacing.page, borderRadius: radii.control},
});
