import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { SaveFailure } from './save-failure';

interface Props {
  label: string;
  question: string;
  /** What will be lost. */
  message: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({ label, question, message, onDelete }: Props) {
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({ mutationFn: onDelete, onSuccess: () => setAsking(false) });
  return (
    <>
      <Button label={label} variant="danger" onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        open={asking}
        title={question}
        message={message}
        confirmLabel="Delete"
        busy={deletion.isPending}
        onCancel={() => setAsking(false)}
        onConfirm={deletion.mutate}
      >
        <SaveFailure error={deletion.error} />
      </ConfirmDialog>
    </>
  );
}
