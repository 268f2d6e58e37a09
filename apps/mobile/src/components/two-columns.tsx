import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, useLayout } from '@/theme';
import { Column } from './column';

interface Props {
  left: ReactNode;
  right: ReactNode;
  /** Between the blocks of a column. */
  gap?: keyof typeof space;
}

/** Side by side on a large window; otherwise `left` above `right`. */
export function TwoColumns({ left, right, gap = 'lg' }: Props) {
  const { twoColumns } = useLayout();
  return (
    <Column gap={gap} style={twoColumns && styles.sideBySide}>
      <Column gap={gap} fill={twoColumns}>
        {left}
      </Column>
      <Column gap={gap} fill={twoColumns}>
        {right}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl },
});
