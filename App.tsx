import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Core } from './src/core/core';
import { CoreProvider } from './src/core/CoreProvider';
import { useAccountSync } from './src/screens/account/hooks/useAccountSync';
import { CrashScreen } from './src/screens/CrashScreen';
import { RootNavigator } from './src/screens/navigation/RootNavigator';

interface AppProps {
  core: Core;
}

/** The companion app. */
export function App({ core }: AppProps) {
  useAccountSync(core);
  return (
    <CoreProvider core={core}>
      <SafeAreaProvider>
        {/* Edge to edge, Android does not resize the window for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigator />
          </ErrorBoundary>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </CoreProvider>
  );
}
