import { ThemeProvider } from '@rneui/themed';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Toasts } from './src/Components/Toasts';
import { RuntimeContext } from './src/Context/RuntimeContext';
import { createRuntime } from './src/Controllers/createRuntime';
import { AppNavigator } from './src/Navigators/AppNavigator';
import { FailureScreen } from './src/Screens/Failure/FailureScreen';
import { THEMES } from './src/Themes/themes';

// The runtime lives outside the error boundary, so the queue keeps draining after a render error.
const RenderFailure = ({ resetErrorBoundary }) => (
  <FailureScreen errorCode="unexpected" onRetry={resetErrorBoundary} />
);

export const App = ({ services }) => {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const [runtime] = useState(() => createRuntime(services));

  useEffect(() => {
    runtime.session.start();
    return () => {
      runtime.session.stop();
    };
  }, [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Provider store={runtime.store}>
          <RuntimeContext value={runtime}>
            <I18nextProvider i18n={runtime.i18n}>
              <ThemeProvider theme={theme}>
                <StatusBar barStyle="light-content" />
                <ErrorBoundary FallbackComponent={RenderFailure}>
                  <AppNavigator />
                </ErrorBoundary>
                <Toasts />
              </ThemeProvider>
            </I18nextProvider>
          </RuntimeContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
