import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/theme';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'color' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, named by its title. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  const colors = useColors();
  const track = (
    <View
      style={[
        styles.track,
        value && styles.on,
        { backgroundColor: value ? colors.accent : colors.control },
      ]}
    >
      <View
        style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.textTertiary }]}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={disabled && styles.disabled}
    >
      <ListRow {...row} trailing={track} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.round },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.round },
  disabled: { opacity: 0.45 },
});
