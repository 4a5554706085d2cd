import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppErrorBoundary } from './components/AppErrorBoundary';
import { DialogHost } from './components/DialogHost';
import { ToastHost } from './components/ToastHost';
import { type AppDependencies, AppProvider } from './contexts/AppContext';
import { ThemeProvider } from './contexts/ThemeContext';
import { useEntitlementSync } from './hooks/useEntitlementSync';
import { useRatingPrompt } from './hooks/useRatingPrompt';
import { useRecordSync } from './hooks/useRecordSync';
import { i18n } from './locales/i18n';
import { RootNavigator } from './navigation/RootNavigator';

const AppContent = () => {
  useRecordSync();
  useEntitlementSync();
  useRatingPrompt();

  return (
    <>
      <AppErrorBoundary>
        <RootNavigator />
      </AppErrorBoundary>
      <DialogHost />
      <ToastHost />
    </>
  );
};

export const App = ({ services, stores }: AppDependencies) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <AppProvider services={services} stores={stores}>
              <AppContent />
            </AppProvider>
          </ThemeProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
