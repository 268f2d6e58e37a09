import {
  type AgainstUsual,
  dayOfDate,
  type DayScore,
  loadHistory,
  strainInputs,
} from '@recovery/core';
import { formatNumber, measures, plural } from '@recovery/core/format';
import { Badge } from '@/components/badge';
import { Column } from '@/components/column';
import { HowItsScored } from '@/components/how-its-scored';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { TwoColumns } from '@/components/two-columns';
import { dayLabelOf, isUnderWay, type DetailProps } from '../detail-props';
import { InputCard, MissingInputCard } from '../input-card';
import { neverShared } from '../missing-words';
import { LoadDistribution } from './load-distribution';
import { StrainGauge } from './strain-gauge';
import { strainMeaning, strainSteps } from './strain-steps';
import { TargetSection } from './target-section';
import { WorkoutsSection } from './workouts-section';

export function StrainDetail(props: DetailProps) {
  const { score, digests, now } = props;
  const history = loadHistory(digests, dayOfDate(score.date));
  return (
    <TwoColumns
      left={
        <>
          <Column gap="sm">
            <Text variant="label" color="strain">
              {isUnderWay(score, now) ? 'Strain so far' : 'Strain'}
            </Text>
            <StrainGauge score={score} size="hero" />
            {score.strainCalibrating && <Badge label="Calibrating" />}
            <Text color="textSecondary">{strainMeaning(score, history)}</Text>
          </Column>
          <TargetSection {...props} />
          <WorkoutsSection {...props} />
          <HowItsScored steps={strainSteps(score, history)} />
        </>
      }
      right={<Inputs {...props} history={history} />}
    />
  );
}

const noLoad = {
  reason: 'No load yet',
  advice:
    'Load comes from workouts and from heart rate during the day, and none has been recorded.',
};

const firstDay = ({ workoutLoad, activityLoad }: DayScore) => ({
  reason: 'No earlier days',
  advice: `Workouts add ${formatNumber(workoutLoad)} and activity ${formatNumber(activityLoad)}. A usual appears after your first recorded day.`,
});

function Inputs({ score, earlier, now, history }: DetailProps & { history: number[] }) {
  const { load, workouts, activity } = strainInputs(score, history, earlier);
  const dayLabel = dayLabelOf(score, now);
  const underWay = isUnderWay(score, now);
  // A load only grows, so until the day ends "above usual" is the one verdict that holds.
  const against = (reading: AgainstUsual) =>
    ({
      reading,
      dayLabel,
      color: 'strain',
      status: underWay && reading.status !== 'above' ? 'So far' : undefined,
    }) as const;
  return (
    <Section
      title="Against your usual"
      note={underWay && load ? 'Today is still going, and is set against whole days.' : undefined}
    >
      {load && load.highest + load.today > 0 ? (
        <InputCard
          {...against(load)}
          measure={measures.dayLoad}
          chart={<LoadDistribution score={score} history={history} dayLabel={dayLabel} />}
          notes={[
            `Each grey bar is one of your last ${plural(history.length, 'recorded day')}, and usual is their median.`,
          ]}
        />
      ) : (
        <MissingInputCard title={measures.dayLoad.title} {...(load ? noLoad : firstDay(score))} />
      )}
      {workouts && score.workouts.length > 0 && (
        <InputCard
          {...against(workouts)}
          measure={measures.workouts}
          notes={['Usual is the median of your days with a workout in the 30 before.']}
        />
      )}
      {!score.hasWatch && (
        <MissingInputCard
          title={measures.activity.title}
          {...neverShared('daytime heart rate', [...earlier, score])}
        />
      )}
      {score.hasWatch && activity && (
        <InputCard
          {...against(activity)}
          measure={measures.activity}
          notes={[
            'From your heart rate outside workouts. Usual is the median of the 30 days before.',
          ]}
        />
      )}
    </Section>
  );
}
