import { Text as NativeText, type TextProps } from 'react-native';
import { textStyles, useColors, type ColorRole, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
  /** Makes the text a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

const quietVariants: readonly TextVariant[] = ['caption', 'label', 'small'];

export function Text({ variant = 'body', color, align, heading, style, ...rest }: Props) {
  const colors = useColors();
  const role = color ?? (quietVariants.includes(variant) ? 'textSecondary' : 'text');
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
      style={[textStyles[variant], { color: colors[role], textAlign: align }, style]}
    />
  );
}
