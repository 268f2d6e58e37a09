import type { AnyFormApi } from '@tanstack/react-form';
import { type ComponentProps, useState } from 'react';
import { Dialog } from '../dialog';
import { DiscardDialog } from './discard-dialog';

type Props = ComponentProps<typeof Dialog> & { form: AnyFormApi };

/** A dialog that asks before it closes on unsaved changes. */
export function FormDialog({ form, title, onClose, children }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <Dialog title={title} onClose={() => (form.state.isDefaultValue ? onClose() : setAsking(true))}>
      {children}
      {asking && <DiscardDialog onKeep={() => setAsking(false)} onDiscard={onClose} />}
    </Dialog>
  );
}
