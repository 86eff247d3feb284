import { CrashScreen } from '@/features/shell/crash-screen';

export { RootLayout as default } from '@/features/shell/root-layout';
export { CrashScreen as ErrorBoundary };
// A screen that fails leaves the tabs and the masthead working.
export const unstable_settings = { screenErrorBoundary: CrashScreen };
