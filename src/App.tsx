import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {RootNavigator} from './navigation/RootNavigator';
import type {Services} from './services/services';
import {ErrorBoundary} from './shared/components/ErrorBoundary';
import {StoreGate} from './shared/components/StoreGate';
import {useAppLifecycle} from './shared/hooks/useAppLifecycle';
import {RuntimeContext} from './shared/hooks/useRuntime';
import {ThemeProvider} from './shared/theme/ThemeProvider';
import {getRuntime} from './store/runtime';

function LoadedApp(): ReactElement {
  useAppLifecycle();
  return <RootNavigator />;
}

export function App({services}: {services: Services}): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <RuntimeContext value={getRuntime(services)}>
          <ThemeProvider>
            <ErrorBoundary>
              <StoreGate>
                <LoadedApp />
              </StoreGate>
            </ErrorBoundary>
          </ThemeProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
