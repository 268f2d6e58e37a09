import { StyleSheet } from 'react-native';
import { radius, space, useColors } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip one of a set of radio buttons; without it, it is a plain button. */
  selected?: boolean;
}

export function Chip({ label, onPress, selected }: Props) {
  const colors = useColors();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: selected ? colors.text : colors.control }]}
    >
      <Text variant="captionStrong" color={selected ? 'canvas' : 'text'} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.sheet + 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
