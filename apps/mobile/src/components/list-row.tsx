import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useColors, wash, type ColorRole } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useCramped } from './use-cramped';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Tints the icon's tile. */
  color?: ColorRole;
  value?: string;
  /** Shown at the right, or below with large text. In a row that can be pressed it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** For a row that unfolds: whether it is open. */
  expanded?: boolean;
  danger?: boolean;
  testID?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, color, value, trailing, onPress, expanded, danger, testID } =
    props;
  const cramped = useCramped();
  const content = (
    <>
      {icon && !cramped && <IconTile icon={icon} color={danger ? 'danger' : color} />}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {value && cramped ? <Text variant="value">{value}</Text> : null}
        {cramped && trailing}
      </View>
      {value && !cramped ? (
        <Text variant="value" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {!cramped && trailing}
      {onPress && <Icon name={chevron(expanded)} size={16} color="textTertiary" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} aria-expanded={expanded} style={styles.row} testID={testID}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

export function chevron(expanded: boolean | undefined): IconName {
  if (expanded === undefined) return 'chevron-forward';
  return expanded ? 'chevron-up' : 'chevron-down';
}

function IconTile({ icon, color }: { icon: IconName; color?: ColorRole }) {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: color ? wash(colors[color]) : colors.control }]}>
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  tile: {
    width: 34,
    height: 34,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
