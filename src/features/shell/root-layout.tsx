import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '../../ui/theme';
import { SessionProvider } from '../session/session-provider';
import { RootStack } from './stacks';

/** ExpoRoot supplies the safe area provider. */
export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          <SessionProvider>
            <RootStack />
          </SessionProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
