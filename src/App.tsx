import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {ToastProvider} from '@components/organisms/ToastProvider';
import {ErrorBoundary} from '@components/templates/ErrorBoundary';
import {useAppLifecycle} from '@hooks/useAppLifecycle';
import {AppContext, useAppStore} from '@hooks/useAppStore';
import {RootNavigator} from '@navigation/RootNavigator';
import {StartupScreen} from '@screens/StartupScreen/StartupScreen';
import type {Services} from '@services/Services';
import {createAppStore} from '@store/createAppStore';
import {ThemeProvider} from '@theme/ThemeProvider';

export function App({services}: {services: Services}) {
  const [appContext] = useState(() => ({
    services,
    store: createAppStore(services),
  }));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={appContext}>
          <ThemedApp />
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const appearance = useAppStore(state => state.settings.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <ToastProvider>
        <ErrorBoundary>
          <AppContent />
        </ErrorBoundary>
      </ToastProvider>
    </ThemeProvider>
  );
}

function AppContent() {
  useAppLifecycle();
  const isReady = useAppStore(
    state => state.loadStatus === 'ready' && !state.hasCorruptData,
  );
  return isReady ? <RootNavigator /> : <StartupScreen />;
}
