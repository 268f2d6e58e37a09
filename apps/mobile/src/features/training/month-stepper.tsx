import { formatMonth } from '@/components/dates';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useCramped } from '@/components/use-cramped';

interface Props {
  /** `YYYY-MM`, as are the earliest and latest months that can be reached. */
  month: string;
  first: string;
  last: string;
  onStep: (months: number) => void;
}

export function MonthStepper({ month, first, last, onStep }: Props) {
  const cramped = useCramped();
  const title = (
    <Text variant="heading" heading={2} aria-live="polite">
      {formatMonth(month)}
    </Text>
  );
  return (
    <>
      {cramped && title}
      <Row spread>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= first}
          onPress={() => onStep(-1)}
        />
        {!cramped && title}
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= last}
          onPress={() => onStep(1)}
        />
      </Row>
    </>
  );
}
