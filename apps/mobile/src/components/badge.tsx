import { StyleSheet } from 'react-native';
import { radius, space, useColors, wash, type ColorRole } from '@/theme';
import { Icon, type IconName } from './icon';
import { Row } from './row';
import { Text } from './text';

interface Props {
  label: string;
  /** Grey unless given. */
  color?: ColorRole;
  icon?: IconName;
}

/** A small status. For something that can be pressed, use `Chip`. */
export function Badge({ label, color, icon }: Props) {
  const colors = useColors();
  const ink = color ?? 'textSecondary';
  return (
    <Row>
      <Row
        gap="xs"
        style={[styles.badge, { backgroundColor: color ? wash(colors[color]) : colors.control }]}
      >
        {icon && <Icon name={icon} size={13} color={ink} />}
        <Text variant="captionStrong" color={ink} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    borderRadius: radius.badge,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  label: { flexShrink: 1 },
});
