import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, useLayout } from '@/theme';
import { Column } from './column';

/** Side by side on a large window; otherwise `left` above `right`. */
export function TwoColumns({ left, right }: { left: ReactNode; right: ReactNode }) {
  const { twoColumns } = useLayout();
  return (
    <Column gap="lg" style={twoColumns && styles.sideBySide}>
      <Column gap="lg" fill={twoColumns}>
        {left}
      </Column>
      <Column gap="lg" fill={twoColumns}>
        {right}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
});
