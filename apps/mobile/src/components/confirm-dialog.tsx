import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './button';
import { Dialog } from './dialog';
import { Row } from './row';
import { Text } from './text';

interface Props {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  danger?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  /** A field or a notice, under the message. */
  children?: ReactNode;
}

export function ConfirmDialog(props: Props) {
  if (!props.open) return null;
  return (
    <Dialog title={props.title} onClose={props.onCancel}>
      <Text color="textSecondary">{props.message}</Text>
      {props.children}
      <Row wrap>
        <Button
          label={props.cancelLabel ?? 'Cancel'}
          variant="secondary"
          onPress={props.onCancel}
          style={styles.button}
        />
        <Button
          label={props.confirmLabel}
          variant={props.danger ? 'danger' : 'primary'}
          busy={props.busy}
          disabled={props.confirmDisabled}
          onPress={props.onConfirm}
          style={styles.button}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
