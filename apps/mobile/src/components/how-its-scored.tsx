import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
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
  const colors = useColors();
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
            <Text variant="heading" heading={3}>
              {step.title}
            </Text>
            <Text color="textSecondary">{step.text}</Text>
            {step.yours ? (
              <Text style={[styles.yours, { backgroundColor: colors.control }]}>{step.yours}</Text>
            ) : null}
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

const styles = StyleSheet.create({
  yours: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
