import { type DayPlan, type DayScore, zoneFloor } from '@recovery/core';
import { formatDuration } from '@recovery/core/format';
import { Column } from '@/components/column';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useCramped } from '@/components/use-cramped';

export const firstPlans = {
  workout: { kind: 'workout', minutes: 45, zone: 2 },
  nap: { kind: 'nap', minutes: 20 },
} as const satisfies Record<DayPlan['kind'], DayPlan>;

/** A sleep of under ten minutes is no nap, and one of three hours is a night. */
const lengths = { workout: { least: 5, most: 300 }, nap: { least: 10, most: 120 } };
const STEP = 5;

const kindOptions = [
  { value: 'workout', label: 'A workout' },
  { value: 'nap', label: 'A nap' },
] as const;
const zoneOptions = [1, 2, 3, 4, 5].map((zone) => ({ value: zone, label: `Z${zone}` }));

interface Props {
  plan: DayPlan;
  score: DayScore;
  onChange: (plan: DayPlan) => void;
}

export function PlanPicker({ plan, score, onChange }: Props) {
  const { least, most } = lengths[plan.kind];
  const change = (by: number) => onChange({ ...plan, minutes: plan.minutes + by });
  const cramped = useCramped();
  const length = (
    <Column gap="xs" fill={!cramped} style={cramped && { width: '100%' }}>
      <Text variant="heading" align="center" aria-live="polite" testID="plan-length">
        {formatDuration(plan.minutes)}
      </Text>
      <Text variant="caption" align="center">
        {plan.kind === 'workout'
          ? `in zone ${plan.zone}, from ${zoneFloor(plan.zone, score.maxHeartRate)} bpm`
          : 'asleep'}
      </Text>
    </Column>
  );
  return (
    <Column>
      <SegmentedControl
        label="Preview"
        options={kindOptions}
        value={plan.kind}
        onChange={(kind) => onChange(firstPlans[kind])}
      />
      <Row spread wrap={cramped}>
        {cramped && length}
        <IconButton
          icon="remove"
          label="Five minutes less"
          disabled={plan.minutes <= least}
          onPress={() => change(-STEP)}
        />
        {!cramped && length}
        <IconButton
          icon="add"
          label="Five minutes more"
          disabled={plan.minutes >= most}
          onPress={() => change(STEP)}
        />
      </Row>
      {plan.kind === 'workout' && (
        <SegmentedControl
          label="Heart-rate zone"
          options={zoneOptions}
          value={plan.zone}
          onChange={(zone) => onChange({ ...plan, zone })}
        />
      )}
    </Column>
  );
}
