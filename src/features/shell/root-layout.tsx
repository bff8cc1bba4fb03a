import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '../../ui/theme';
import { SessionProvider } from '../session/session-provider';
import { RootStack } from './stacks';

/** The data is local: it changes only through this app, and a failed read would fail again. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      // A finished mutation keeps its variables, which can hold a password.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}

/** ExpoRoot supplies the safe area provider. */
export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <SessionProvider>
              <RootStack />
            </SessionProvider>
          </QueryClientProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
