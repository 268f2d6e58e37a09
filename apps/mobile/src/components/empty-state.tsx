import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column } from './column';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <Column style={styles.empty}>
      <Icon name={icon} size={38} color="textTertiary" />
      <Text variant="figure" heading={2} align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.section },
  message: { maxWidth: 320, marginBottom: space.xs },
});
