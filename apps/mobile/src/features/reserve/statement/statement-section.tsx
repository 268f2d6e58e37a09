import {
  isStressful,
  type ReserveEvent,
  reserveStatement,
  type StatementRow,
} from '@recovery/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ListCard } from '@/components/list-card';
import { Section } from '@/components/section';
import type { ReserveView } from '../use-reserve-view';
import { dayClock, kinds } from '../words';
import { eventReason, openingReason, runReason } from './reasons';
import { StatementLine } from './statement-line';
import { TotalsCard } from './totals-card';

const estimated = 'Estimated';
const keyOf = ({ cause, time }: ReserveEvent) => `${cause} ${time}`;

function EventLine({
  view,
  event,
  nested,
}: {
  view: ReserveView;
  event: ReserveEvent;
  nested?: boolean;
}) {
  const { href, ...words } = eventReason(view, event);
  const isOrdinary = event.cause === 'stress' && !isStressful(view.score.hours[event.index]!);
  return (
    <StatementLine
      {...words}
      color={isOrdinary ? 'textTertiary' : kinds[event.kind].color}
      badge={event.estimated ? estimated : undefined}
      delta={event.delta}
      level={event.level}
      onPress={() => router.push(href)}
      nested={nested}
      testID={nested ? 'statement-detail' : 'statement-row'}
    />
  );
}

function RunLines({ view, row }: { view: ReserveView; row: StatementRow }) {
  const [open, setOpen] = useState(false);
  const { events } = row;
  return (
    <View>
      <StatementLine
        {...runReason(view, row)}
        color={row.hours === 'stressful' ? 'stress' : 'textTertiary'}
        badge={events.every((event) => event.estimated) ? estimated : undefined}
        delta={row.delta}
        level={row.level}
        expanded={open}
        onPress={() => setOpen(!open)}
        testID="statement-row"
      />
      {open &&
        events.map((event) => <EventLine key={keyOf(event)} view={view} event={event} nested />)}
    </View>
  );
}

/** The opening level, every charge and drain, and the close, which they add up to. */
export function StatementSection({ view }: { view: ReserveView }) {
  const { score, until, isOver } = view;
  const { rows, totals } = reserveStatement(score);
  return (
    <Section
      title="Charges and drains"
      note="Each row shows its change and the level after it. A change too small to move the level is carried into the next row."
    >
      <TotalsCard score={score} totals={totals} />
      <ListCard>
        <StatementLine
          title="Opening level"
          clock={dayClock(view, score.start)}
          why={openingReason(view)}
          badge={score.reserveRestarted ? 'Restarted' : undefined}
          level={score.reserveOpen}
          testID="statement-open"
        />
        {rows.map((row) =>
          row.events.length === 1 ? (
            <EventLine key={keyOf(row.events[0])} view={view} event={row.events[0]} />
          ) : (
            <RunLines key={keyOf(row.events[0])} view={view} row={row} />
          ),
        )}
        <StatementLine
          title={isOver ? 'Close' : 'So far'}
          clock={dayClock(view, until)}
          level={score.reserve}
          testID="statement-close"
        />
      </ListCard>
    </Section>
  );
}
