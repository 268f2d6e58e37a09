import { Stack } from 'expo-router';
import { AppProviders } from '@/features/shell/app-providers';
import { StorageProvider } from '@/features/storage/storage-provider';

export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen';

// Puts the tabs under a screen that a link or the widget opens, so that Back leads somewhere.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <StorageProvider accountId="local" birthYear={1990}>
        <Stack screenOptions={{ headerShown: false }} />
      </StorageProvider>
    </AppProviders>
  );
}
