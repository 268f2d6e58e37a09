import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useColors } from '@/theme';

interface Props {
  step: 'reading' | 'saving';
  fileName: string;
  share: number;
  onCancel: () => void;
}

/** Reading takes about this much of the time. */
const READING_SHARE = 0.7;

export function ImportProgress({ step, fileName, share, onCancel }: Props) {
  const colors = useColors();
  const reading = step === 'reading';
  const whole = reading ? share * READING_SHARE : READING_SHARE + share * (1 - READING_SHARE);
  const percent = Math.floor(whole * 100);
  return (
    <Card>
      <Row spread>
        <Text variant="strong" style={styles.name}>
          {reading ? `Reading ${fileName}` : 'Saving and scoring your days'}
        </Text>
        <Text variant="value">{percent}%</Text>
      </Row>
      <View
        role="progressbar"
        aria-label="Import"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.control }]}
      >
        <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text variant="caption">Keep this screen open until it finishes.</Text>
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  track: { height: 8, borderRadius: 4, overflow: 'hidden' },
  fill: { flex: 1 },
});
