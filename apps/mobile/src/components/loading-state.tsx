import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space, useColors } from '@/theme';
import { Text } from './text';

const quietMs = 400;

/** Blank at first, so that a quick read never flashes a spinner. */
export function LoadingState({ label = 'Loading' }: { label?: string }) {
  const colors = useColors();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), quietMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View role="progressbar" aria-label={label} style={styles.loading}>
      {slow && <ActivityIndicator aria-hidden color={colors.textTertiary} />}
      {slow && <Text variant="caption">{label}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { minHeight: 160, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
