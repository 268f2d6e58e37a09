import { StyleSheet } from 'react-native';
import { radius, type ColorRole } from '@/theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  /** The spoken name. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.25 },
});
