import { debtAfterNaps, type DebtNight, slippingUsual } from '@recovery/core';
import { formatDuration, plural } from '@recovery/core/format';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { BarTable } from '../bar-table';
import { FigureLine } from '../figure-line';
import type { ScoredView } from '../use-sleep-view';
import { debtRow } from './debt-rows';

function weekInWords(week: readonly DebtNight[]): string {
  const short = week.filter(({ shortfall }) => shortfall > 0).length;
  const missing = week.filter(({ asleep }) => asleep === null).length;
  if (missing === week.length) return 'No nights recorded';
  const words = short > 0 ? plural(short, 'short night') : 'No short nights';
  return missing > 0 ? `${words}, ${missing} missing` : words;
}

function SlipNotice({ view }: { view: ScoredView }) {
  const slip = slippingUsual(view.days, view.day);
  if (!slip) return null;
  const [earlier, current] = [formatDuration(slip.earlier), formatDuration(slip.current)];
  return (
    <Notice
      icon="trending-down"
      title={`Your usual has slipped by ${formatDuration(slip.earlier - slip.current)}`}
      message={`In 30 days it has gone from ${earlier} to ${current}, which hides debt. Against ${earlier}, your debt is ${formatDuration(slip.debt)}.`}
      testID="slipping-usual"
    />
  );
}

interface Props {
  view: ScoredView;
  /** The first date that can be opened. */
  first: string;
  onOpen: (date: string) => void;
}

export function DebtSection({ view, first, onOpen }: Props) {
  const { debtNights: week, sleepDebtMin } = view.score;
  const total = formatDuration(sleepDebtMin);
  const rows = week.map((night) => ({
    ...debtRow(night, week),
    onPress: night.date >= first && night.date !== view.date ? () => onOpen(night.date) : undefined,
  }));
  return (
    <Section title="Seven-night debt" testID="debt">
      <Card>
        <Row wrap spread align="flex-end">
          <View style={styles.total}>
            <Figure variant="large" value={total} testID="debt-total" />
            <Text variant="caption">{weekInWords(week)}</Text>
          </View>
          {week.some(({ napMin }) => napMin > 0) && (
            <View>
              <Figure
                value={formatDuration(debtAfterNaps(week))}
                color="textSecondary"
                testID="debt-after-naps"
              />
              <Text variant="caption">Left after naps</Text>
            </View>
          )}
        </Row>
        <SlipNotice view={view} />
        <Divider />
        <BarTable titles={['Night', 'Asleep', 'Usual', 'Short']} rows={rows} />
        <Divider />
        <FigureLine name="Total" figure={total} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ total: { flexShrink: 1 } });
