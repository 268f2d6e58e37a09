import type { DayScore, Night } from '@recovery/core';
import { aboveOrBelow, formatDuration, noValue } from '@recovery/core/format';
import { StackedBar } from '@/components/chart/stacked-bar';
import { Text } from '@/components/text';
import { useIsNightAwaited } from '@/features/day/use-night-awaited';
import { isFirstReading } from '@/features/score-detail/input-words';
import { noNightTitle } from '@/features/score-detail/missing-words';
import { stageLooks } from '@/features/sleep/night/stages';
import { ScoreCard } from './score-card';

function againstUsual({ usualSleepMin, inputs }: DayScore, sleep: Night): string {
  if (sleep.asleep > 0 && inputs.sleep && isFirstReading(inputs.sleep)) return 'No usual yet';
  const difference = sleep.asleep - (usualSleepMin ?? sleep.asleep);
  if (difference === 0) return 'The same as usual';
  return `${aboveOrBelow(difference, formatDuration)} usual`;
}

function StagesBar({ night }: { night: Night | null }) {
  const stages = (['deep', 'light', 'rem', 'awake'] as const).map((stage) => ({
    ...stageLooks[stage],
    value: night?.[stage] ?? 0,
  }));
  if (!night?.staged)
    return (
      <StackedBar
        summary="No sleep stages"
        parts={[{ value: night?.asleep ?? 0, color: 'stageLight' }]}
      />
    );
  return (
    <StackedBar
      summary={stages.map(({ name, value }) => `${name} ${formatDuration(value)}`).join(', ')}
      parts={stages}
    />
  );
}

export function SleepCard({ score }: { score: DayScore }) {
  const { sleep, sleepDebtMin, debtNights } = score;
  const isAwaited = useIsNightAwaited(score.date);
  const lines = [sleep ? againstUsual(score, sleep) : noNightTitle(score, isAwaited)];
  if (sleep?.kind === 'estimated') lines.push('Estimated from time in bed');
  if (debtNights.some(({ asleep }) => asleep !== null))
    lines.push(sleepDebtMin > 0 ? `Debt ${formatDuration(sleepDebtMin)}` : 'No debt');
  return (
    <ScoreCard kind="sleep" date={score.date} half>
      <Text variant="large" color={sleep ? 'text' : 'textTertiary'} testID="sleep-duration">
        {sleep ? formatDuration(sleep.asleep) : noValue}
      </Text>
      <StagesBar night={sleep} />
      <Text variant="caption">{lines.join('\n')}</Text>
    </ScoreCard>
  );
}
