import { Section } from '@/components/section';
import { BackupRows } from '../backup/backup-rows';

export function BackupSection() {
  return (
    <Section
      title="Your data"
      note="Your records, meals and journal are kept only on this device. Export them to keep a copy or to move to another."
    >
      <BackupRows />
    </Section>
  );
}
