import { debtAfterNaps, type DebtNight, leftAfterNaps, slippingUsual } from '@recovery/core';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { formatDate, formatDuration, formatLongDate, noValue, plural } from '@/components/format';
import { Notice } from '@/components/notice';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TableHead, TableRow } from '../bar-table';
import type { ScoredView } from '../use-sleep-view';

function noteOn(night: DebtNight, mixed: boolean): string {
  const { asleep, kind, napMin, shortfall } = night;
  const left = shortfall > 0 ? ` leaves ${formatDuration(leftAfterNaps(night))}` : '';
  return [
    asleep === 0 && 'Awake all night',
    mixed && kind === 'estimated' && 'Estimated from time in bed',
    napMin > 0 && `${formatDuration(napMin)} of naps${left}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface RowProps {
  night: DebtNight;
  week: readonly DebtNight[];
  onPress?: () => void;
}

function NightRow({ night, week, onPress }: RowProps) {
  const { date, asleep, usual, shortfall } = night;
  const mixed = week.some(({ kind }) => kind === 'measured');
  const note = noteOn(night, mixed);
  const row = { name: formatDate(date, 'EEE d'), note, onPress, testID: 'debt-night' };
  if (asleep === null) {
    const cells = ['Missing', noValue, noValue].map((text) => ({ text, quiet: true }));
    return (
      <TableRow {...row} cells={cells} summary={`${formatLongDate(date)}: missing. ${note}`} />
    );
  }
  const [slept, short] = [formatDuration(asleep), formatDuration(shortfall)];
  const against = usual === null ? noValue : formatDuration(usual);
  const scale = Math.max(...week.map((one) => Math.max(one.asleep ?? 0, one.usual ?? 0)));
  return (
    <TableRow
      {...row}
      cells={[{ text: slept }, { text: against, quiet: true }, { text: short, quiet: !shortfall }]}
      bar={{ value: asleep, usual, scale, color: 'sleep' }}
      summary={`${formatLongDate(date)}: ${slept} asleep, usual ${against}, ${short} short. ${note}`}
    />
  );
}

function weekInWords(week: readonly DebtNight[]): string {
  const short = week.filter(({ shortfall }) => shortfall > 0).length;
  const missing = week.filter(({ asleep }) => asleep === null).length;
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
      message={`It was ${earlier} 30 days before and is now ${current}, which hides debt. Against ${earlier}, your debt is ${formatDuration(slip.debt)}.`}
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
  const opens = ({ date }: DebtNight) => date >= first && date !== view.date;
  return (
    <Section title="Seven-night debt" testID="debt">
      <Card>
        <Row wrap spread align="flex-end">
          <View>
            <Figure variant="large" value={total} testID="debt-total" />
            <Text variant="caption">{weekInWords(week)}</Text>
          </View>
          <View>
            <Figure
              value={formatDuration(debtAfterNaps(week))}
              color="textSecondary"
              testID="debt-after-naps"
            />
            <Text variant="caption">Left after naps</Text>
          </View>
        </Row>
        <SlipNotice view={view} />
        <Divider />
        <View>
          <TableHead titles={['Night', 'Asleep', 'Usual', 'Short']} />
          {week.map((night, index) => (
            <NightRow
              key={index}
              night={night}
              week={week}
              onPress={opens(night) ? () => onOpen(night.date) : undefined}
            />
          ))}
          <Divider />
          <TableRow name="Total" cells={[{ text: total }]} summary={`Total ${total}`} />
        </View>
      </Card>
    </Section>
  );
}
