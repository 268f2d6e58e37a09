import { View } from 'react-native';
import { Icon } from '@/components/icon';
import type { ColorRole } from '@/theme';

/** Points the way that a value lies from usual. It is neither good nor bad, so it has no hue. */
export function DeviationArrow({
  difference,
  color = 'text',
}: {
  difference: number;
  color?: ColorRole;
}) {
  if (difference === 0) return null;
  const up = difference > 0;
  return (
    <View accessible role="img" aria-label={up ? 'Up' : 'Down'}>
      <Icon name={up ? 'arrow-up' : 'arrow-down'} size={16} color={color} />
    </View>
  );
}
