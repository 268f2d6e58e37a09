import { ConfirmDialog } from '../confirm-dialog';

export function DiscardDialog(props: { onKeep: () => void; onDiscard: () => void }) {
  return (
    <ConfirmDialog
      open
      danger
      title="Discard your changes?"
      message="What you entered has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onCancel={props.onKeep}
      onConfirm={props.onDiscard}
    />
  );
}
