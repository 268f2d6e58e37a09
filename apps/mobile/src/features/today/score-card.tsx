import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { openDetail } from '@/features/day/open-detail';
import { flexible, space, useLayout } from '@/theme';
import { CardLabel } from './card-label';

const scores = {
  strain: { title: 'Strain', path: '/score/strain' },
  sleep: { title: 'Sleep', path: '/sleep' },
  reserve: { title: 'Reserve', path: '/reserve' },
  stress: { title: 'Stress', path: '/score/stress' },
} as const;

interface Props {
  kind: keyof typeof scores;
  date: string;
  note?: string;
  /** Shares a row with another card while there is room. */
  half?: boolean;
  children: ReactNode;
}

/** One score's card, which opens its screen for the day. */
export function ScoreCard({ kind, date, note, half, children }: Props) {
  const { title, path } = scores[kind];
  const { textScale } = useLayout();
  return (
    <Card
      testID={`${kind}-card`}
      onPress={() => openDetail(path, date)}
      style={[{ gap: space.sm }, half && flexible(136 * textScale)]}
    >
      <CardLabel title={title} color={kind} note={note} />
      {children}
    </Card>
  );
}
