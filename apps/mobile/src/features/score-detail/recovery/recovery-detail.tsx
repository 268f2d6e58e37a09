import { measures } from '@recovery/core/format';
import { HowItsScored } from '@/components/how-its-scored';
import { Section } from '@/components/section';
import { TwoColumns } from '@/components/two-columns';
import { type DetailProps } from '../detail-props';
import { MissingInputCard } from '../input-card';
import { recoveryInputs } from '../input-words';
import { missingInput } from '../missing-words';
import { ReadingCard } from '../reading-card';
import { ScoreChanges } from '../score-changes';
import { PartsCard } from './parts-card';
import { recoverySteps } from './recovery-steps';
import { RecoverySummary } from './recovery-summary';

export function RecoveryDetail({ score, earlier, now }: DetailProps) {
  const cards = recoveryInputs.map((input) => {
    const comparison = score.inputs[input];
    if (!comparison) {
      return (
        <MissingInputCard
          key={input}
          title={measures[input].title}
          {...missingInput(input, score, earlier)}
        />
      );
    }
    return <ReadingCard key={input} input={input} reading={comparison} score={score} now={now} />;
  });

  return (
    <TwoColumns
      left={
        <>
          <RecoverySummary score={score} />
          <ScoreChanges date={score.date} figure="recovery" />
          {score.recovery !== null && (
            <Section title="How it adds up">
              <PartsCard score={score} />
            </Section>
          )}
          <HowItsScored steps={recoverySteps(score)} />
        </>
      }
      right={
        <Section
          title="Against your usual"
          note="Each line runs from your lowest to your highest of 30 days. The thicker part counts as usual."
        >
          {cards}
        </Section>
      }
    />
  );
}
