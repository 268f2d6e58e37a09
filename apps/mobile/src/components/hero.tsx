import type { ColorRole } from '@/theme';
import { Column } from './column';
import { Figure } from './figure';
import { Text } from './text';

interface Props {
  label: string;
  value: string | number;
  unit?: string;
  /** The quiet line that compares the figure with usual. */
  comparison?: string;
  /** The colour of the label. */
  color?: ColorRole;
  /** Greys the figure, as while calibrating. */
  muted?: boolean;
  /** Set on the figure. */
  testID?: string;
}

/** A screen's one big figure. */
export function Hero({ label, comparison, color = 'accent', muted, ...figure }: Props) {
  return (
    <Column gap="xs">
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Figure {...figure} variant="hero" color={muted ? 'textTertiary' : 'text'} />
      {comparison ? <Text color="textSecondary">{comparison}</Text> : null}
    </Column>
  );
}
