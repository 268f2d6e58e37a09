import { useState } from 'react';
import { Button } from './button';
import { Column } from './column';
import { Sheet } from './sheet';
import { Text } from './text';

export interface ScoringStep {
  title: string;
  /** The rule. */
  text: string;
  /** The rule worked through in the member's own numbers. */
  yours?: string;
}

const title = "How it's scored";

/** The button and the sheet that it opens. */
export function HowItsScored({ steps }: { steps: readonly ScoringStep[] }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={title}
        icon="help-circle-outline"
        variant="secondary"
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        {steps.map((step) => (
          <Column key={step.title} gap="xs">
            <Text variant="label" color="accent" heading={3}>
              {step.title}
            </Text>
            <Text color="textSecondary">{step.text}</Text>
            {step.yours ? <Text variant="strong">{step.yours}</Text> : null}
          </Column>
        ))}
        <Text variant="caption" color="textTertiary">
          Worked out on this device. For general wellness, not medical advice: see a doctor about
          any health concern.
        </Text>
      </Sheet>
    </>
  );
}
