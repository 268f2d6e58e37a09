import { Notice } from '@/components/notice';

export function SaveFailure() {
  return (
    <Notice
      tone="error"
      message="The change could not be saved. Check that the device has free space, then try again."
    />
  );
}
