import type { ColorRole, TextVariant } from '@/theme';
import { Text } from './text';

interface Props {
  value: string | number;
  unit?: string;
  variant?: TextVariant;
  color?: ColorRole;
  testID?: string;
}

/** A number with its unit, smaller and greyer, on the same baseline. */
export function Figure({ value, unit, variant = 'figure', color, testID }: Props) {
  return (
    <Text variant={variant} color={color} testID={testID}>
      {value}
      {unit ? (
        <Text
          variant={variant === 'hero' ? 'body' : 'caption'}
          color="textSecondary"
          style={{ letterSpacing: 0 }}
        >
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}
