import { recoveryBand, type DayScore } from '@recovery/core';
import { noValue } from '@recovery/core/format';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { Text } from '@/components/text';
import { useColors, useLayout, wash } from '@/theme';
import { bands } from './recovery-words';

/** The score in its band's colour and word; grey while calibrating. */
export function RecoveryRing({ score: { recovery, calibrating } }: { score: DayScore }) {
  const colors = useColors();
  const gradient = useId();
  const size = useLayout().twoColumns ? 176 : 136;
  const thickness = size * 0.09;
  const ring = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    fill: 'none',
    strokeWidth: thickness,
  };
  const length = 2 * Math.PI * ring.r;
  const band = recovery === null ? null : bands[recoveryBand(recovery)];
  const role = band && !calibrating ? band.color : 'textTertiary';
  const hue = colors[band && !calibrating ? band.ring : 'textTertiary'];
  const label = band ? `Recovery ${recovery} of 100, ${band.word.toLowerCase()}` : 'No recovery';
  // The round ends add half the thickness each, which would close the ring before 100.
  const arc = recovery === 100 ? length : ((recovery ?? 0) / 100) * (length - thickness);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Defs>
          <LinearGradient id={gradient} x1="0" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={hue} stopOpacity={0.8} />
            <Stop offset="1" stopColor={hue} />
          </LinearGradient>
        </Defs>
        <Circle {...ring} stroke={wash(hue, 0.16)} />
        {band && (
          <Circle
            {...ring}
            stroke={`url(#${gradient})`}
            strokeLinecap="round"
            strokeDasharray={[arc, length]}
          />
        )}
      </Svg>
      <Text
        variant="hero"
        color={calibrating || !band ? 'textTertiary' : 'text'}
        maxFontSizeMultiplier={1.2}
        testID="recovery-score"
      >
        {recovery ?? noValue}
      </Text>
      {band && (
        <Text variant="label" color={role} maxFontSizeMultiplier={1.2} style={styles.word}>
          {band.word}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  word: { marginTop: -2 },
});
