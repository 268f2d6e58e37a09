import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/badge';
import { formatSigned } from '@/components/format';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { type ColorRole, space, useColors } from '@/theme';

interface Props {
  clock: string;
  title: string;
  why?: string;
  /** Marks the kind of event on the line's rail. */
  color?: ColorRole;
  badge?: string;
  delta?: number;
  level: number;
  onPress?: () => void;
  /** For a line that unfolds. */
  expanded?: boolean;
  /** Set in, as part of an unfolded run. */
  nested?: boolean;
  testID: string;
}

/** When, what and why at the left; the amount and the running level at the right. */
export function StatementLine(props: Props) {
  const { clock, title, why, color, badge, delta, level, onPress, expanded, nested, testID } =
    props;
  const colors = useColors();
  const arrow = expanded ? 'chevron-up' : 'chevron-down';
  const content = (
    <>
      <View style={[styles.rail, color && { backgroundColor: colors[color] }]} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{why ? `${clock} · ${why}` : clock}</Text>
        {badge ? <Badge label={badge} /> : null}
      </View>
      {delta !== undefined && (
        <Text variant="value" color={delta > 0 ? 'reserve' : 'text'} testID="line-delta">
          {formatSigned(delta)}
        </Text>
      )}
      <Text
        variant="value"
        color={delta === undefined ? 'text' : 'textSecondary'}
        align="right"
        style={styles.level}
        testID="line-level"
      >
        {level}
      </Text>
      <View style={styles.arrow}>
        {onPress && (
          <Icon
            name={expanded === undefined ? 'chevron-forward' : arrow}
            size={16}
            color="textTertiary"
          />
        )}
      </View>
    </>
  );
  const style = [styles.line, nested && styles.nested];
  if (!onPress) {
    return (
      <View style={style} testID={testID}>
        {content}
      </View>
    );
  }
  const amount = delta === undefined ? '' : ` ${formatSigned(delta)},`;
  return (
    <Touchable
      aria-label={`${title}, ${clock}:${amount} level ${level}. ${why}${badge ? `. ${badge}` : ''}`}
      aria-expanded={expanded}
      onPress={onPress}
      style={style}
      testID={testID}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 56,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  nested: { paddingLeft: space.xxl },
  rail: { width: 3, alignSelf: 'stretch', borderRadius: 2 },
  words: { flex: 1, gap: 2 },
  level: { minWidth: 34 },
  arrow: { width: 16 },
});
