import type { ErrorBoundaryProps } from 'expo-router';
import { Platform } from 'react-native';
import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { AppTheme } from '@/theme/app-theme';

/** Replaces the root layout when a screen throws, so it brings its own theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  // A page keeps a screen's failed download until it is loaded again.
  const restart = () => (Platform.OS === 'web' ? location.assign('/') : void retry());
  return (
    <AppTheme>
      <Screen title="Something went wrong" width="form">
        <ErrorState
          title="This screen stopped"
          message="Your data is still on this device."
          onRetry={restart}
        />
        <Text selectable variant="caption" color="textTertiary" align="center">
          {error.message}
        </Text>
      </Screen>
    </AppTheme>
  );
}
