export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen';
export { RootLayout as default } from '../features/shell/root-layout';

// A deep link opens above the tabs, so that going back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
