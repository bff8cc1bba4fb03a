import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { ErrorScreen } from '../../ui/error-screen';
import { ThemeProvider } from '../../ui/theme';

/** Replaces the root layout, and therefore its providers, after a render error. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider>
      <ErrorScreen error={error} onRetry={() => void retry()} />
    </ThemeProvider>
  );
}
