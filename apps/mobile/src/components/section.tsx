import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

interface Props {
  title: string;
  action?: ReactNode;
  /** Small print under the content. */
  note?: string;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, action, note, children, testID }: Props) {
  return (
    <Column gap="sm" style={styles.section} testID={testID}>
      <Row spread>
        <Text variant="label" heading={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {note ? (
        <Text variant="caption" color="textTertiary">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: space.sm }, title: { flexShrink: 1 } });
