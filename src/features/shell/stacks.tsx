import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast';

// Each screen draws its own header, through the components of ui/screen.
const SCREEN_OPTIONS = { headerShown: false };
/** Before iOS 26, a modal shows the status bar on black in both themes. */
const HAS_BLACK_MODAL_BACKDROP = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 26;

export function RootStack() {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <ToastProvider>
        <Stack screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="(modal)" options={{ presentation: 'modal' }} />
        </Stack>
      </ToastProvider>
    </ThemeProvider>
  );
}

export function TabStack() {
  return <Stack screenOptions={SCREEN_OPTIONS} />;
}

/** An iOS modal starts below the status bar, so it measures its own safe area. */
export function ModalStack() {
  return (
    <SafeAreaProvider>
      {HAS_BLACK_MODAL_BACKDROP && <StatusBar style="light" />}
      <Stack screenOptions={SCREEN_OPTIONS} />
    </SafeAreaProvider>
  );
}
