import { stressInputs, USUAL_STRESS } from '@recovery/core';
import { measures, noValue, plural } from '@recovery/core/format';
import { useState } from 'react';
import { Card } from '@/components/card';
import { Scrubber } from '@/components/chart/scrubber';
import { Hero } from '@/components/hero';
import { HowItsScored } from '@/components/how-its-scored';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TwoColumns } from '@/components/two-columns';
import { dayLabelOf, isUnderWay, type DetailProps } from '../detail-props';
import { InputCard, MissingInputCard } from '../input-card';
import { floorNote } from '../input-words';
import { missingCalmHrv, missingStress } from '../missing-words';
import { lastHourOf, plotInset, StressChart } from './stress-chart';
import { againstUsualStress, describeHour, peakHour, stressSteps } from './stress-words';

export function StressDetail(props: DetailProps) {
  const { score, earlier, calendar, now } = props;
  const { stress } = score;
  return (
    <TwoColumns
      left={
        <>
          <Hero
            label={isUnderWay(score, now) ? 'Stress so far' : 'Stress'}
            color="stress"
            value={stress ?? noValue}
            unit={stress === null ? undefined : 'of 100'}
            muted={stress === null}
            comparison={
              stress === null
                ? missingStress(score, earlier).reason
                : `${againstUsualStress(stress)}, which scores ${USUAL_STRESS}.`
            }
            testID="stress-score"
          />
          {stress !== null && <Hours key={score.date} {...props} />}
          <HowItsScored steps={stressSteps(score, calendar)} />
        </>
      }
      right={<Inputs {...props} />}
    />
  );
}

function Hours({ score, calendar, linkedHour }: DetailProps) {
  const [scrubbed, setCursor] = useState<number | null>(null);
  const cursor =
    scrubbed ?? (linkedHour !== undefined && score.hours[linkedHour] ? linkedHour : null);
  const hour = cursor === null ? peakHour(score) : score.hours[cursor];
  const readout = hour ? describeHour(calendar, hour) : 'Still to come';
  const scrubber = (
    <Scrubber
      label="Hour of the day"
      min={0}
      max={lastHourOf(score)}
      value={cursor}
      valueText={readout}
      onChange={setCursor}
      inset={plotInset}
    />
  );
  return (
    <Section title="Hour by hour" note="Gaps are sleep, workouts and time without your watch.">
      <Card>
        <Text variant="captionStrong" testID="stress-readout">
          {cursor === null ? `Highest at ${readout}` : readout}
        </Text>
        <StressChart
          score={score}
          calendar={calendar}
          height={170}
          cursor={cursor}
          overlay={scrubber}
        />
      </Card>
    </Section>
  );
}

function Inputs({ score, earlier, now }: DetailProps) {
  const readings = stressInputs(score);

  const inputs = [
    {
      key: 'hr',
      measure: measures.calmHr,
      source: 'All your devices',
      missing: missingStress(score, earlier),
    },
    {
      key: 'hrv',
      measure: measures.calmHrv,
      source: score.inputs.hrv?.source,
      missing: missingCalmHrv(score, earlier),
    },
  ] as const;

  return (
    <Section title="Against your usual">
      {inputs.map(({ key, measure, source, missing }) => {
        const reading = readings[key];
        if (!reading) return <MissingInputCard key={key} title={measure.title} {...missing} />;
        const notes = [
          `${source} · the average of the day’s calm hours. Usual is the median of ${plural(reading.hours, 'calm hour')} in the 30 days before.`,
        ];
        if (reading.floored) notes.push(floorNote(measure, reading.mad));
        return (
          <InputCard
            key={key}
            measure={measure}
            reading={reading}
            dayLabel={dayLabelOf(score, now)}
            notes={notes}
            color="stress"
          />
        );
      })}
    </Section>
  );
}
