import { useMutation } from '@tanstack/react-query';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorState } from '@/components/error-state';
import { LoadingState } from '@/components/loading-state';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { rescueDatabase } from '@/db/open-databases';
import { useColors } from '@/theme';

export function OpeningScreen() {
  return (
    <View style={[styles.opening, { backgroundColor: useColors().canvas }]}>
      <LoadingState label="Opening your data" />
    </View>
  );
}

export function OpenElsewhereScreen() {
  return (
    <Screen title="Already open" width="form">
      <EmptyState
        icon="copy-outline"
        title="The app is open in another tab"
        message="Only one can use your data at a time. Close the other and this one will open by itself."
      />
    </Screen>
  );
}

interface FailureProps {
  accountId: string;
  error: unknown;
  onRetry(): void;
}

export function StorageFailureScreen({ accountId, error, onRetry }: FailureProps) {
  const exporting = useMutation({
    async mutationFn() {
      const { exportBackup } = await import('@/features/backup/backup-actions');
      await rescueDatabase(accountId, exportBackup);
    },
  });
  return (
    <Screen title="Something went wrong" width="form">
      <ErrorState
        title="Your data did not open"
        message="Nothing has been deleted. Try again, or export a copy to keep it safe."
        // In a browser, SQLite cannot be started twice in one page.
        onRetry={Platform.OS === 'web' ? () => window.location.reload() : onRetry}
      >
        <Button
          label="Export my data"
          variant="text"
          busy={exporting.isPending}
          onPress={() => exporting.mutate()}
        />
      </ErrorState>
      {exporting.isError && (
        <Notice tone="error" message="The data could not be read for export either." />
      )}
      <Text selectable variant="caption" color="textTertiary" align="center">
        {error instanceof Error ? error.message : String(error)}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ opening: { flex: 1, justifyContent: 'center' } });
