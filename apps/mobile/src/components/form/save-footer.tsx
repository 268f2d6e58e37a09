import { useStore, type AnyFormApi } from '@tanstack/react-form';
import { Button } from '../button';
import { SaveFailure } from '../save-failure';
import { Text } from '../text';
import { LeaveGuard } from './leave-guard';

interface Props {
  label: string;
  form: AnyFormApi;
  submit: () => void;
  busy: boolean;
  failure: unknown;
}

/** The foot of a form that fills a screen, where a field's error may be scrolled out of sight. */
export function SaveFooter({ label, form, submit, busy, failure }: Props) {
  const valid = useStore(form.store, (state) => state.isValid);
  return (
    <>
      {!valid && (
        <Text variant="caption" color="danger" align="center">
          Check the marked fields.
        </Text>
      )}
      <SaveFailure error={failure} />
      <Button label={label} busy={busy} onPress={submit} />
      <LeaveGuard form={form} />
    </>
  );
}
