import { StyleSheet, View } from 'react-native';
import { useColors, wash, type ColorRole } from '@/theme';

export interface UsualBarProps {
  value: number;
  usual: number | null;
  /** The value at the bar's full width. */
  scale: number;
  color: ColorRole;
  /** Draws what is missing from the usual in full colour, and the value faintly. */
  showsShortfall?: boolean;
}

/** A value as a thin bar, with a mark at the usual. Its row gives the figures. */
export function UsualBar({ value, usual, scale, color, showsShortfall }: UsualBarProps) {
  const colors = useColors();
  const reach = (minutes: number) => `${(100 * minutes) / Math.max(1, scale)}%` as const;
  const solid = colors[color];
  const shortfall = showsShortfall ? Math.max(0, (usual ?? 0) - value) : 0;
  return (
    <View style={styles.frame}>
      <View style={[styles.track, { backgroundColor: colors.control }]}>
        <View
          style={{
            width: reach(value),
            backgroundColor: showsShortfall ? wash(solid, 0.3) : solid,
          }}
        />
        <View style={{ width: reach(shortfall), backgroundColor: solid }} />
      </View>
      {usual !== null && (
        <View style={[styles.mark, { left: reach(usual), backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  track: { flexDirection: 'row', height: 6, borderRadius: 3, overflow: 'hidden' },
  mark: { position: 'absolute', width: 2, height: 12, borderRadius: 1 },
});
