import { StyleSheet, View } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<T> {
  /** The spoken name of the group. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<T>) {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.control }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && { backgroundColor: colors.selected }]}>
              <Text
                variant="captionStrong"
                color={chosen ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: radius.control },
  target: { flex: 1, padding: 3, borderRadius: radius.control },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control - 3,
  },
});
