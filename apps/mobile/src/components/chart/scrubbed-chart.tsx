import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../text';
import { ChartFrame } from './chart-frame';
import { Scrubber, type ScrubberProps } from './scrubber';

interface Props extends Omit<ScrubberProps, 'valueText'> {
  /** Starts the test IDs of the readout and the plot. */
  name: string;
  readout: { title: string; detail: string };
  height: number;
  summary: string;
  children: (width: number) => ReactNode;
}

/** A chart under two lines that say what it shows at the cursor. */
export function ScrubbedChart({
  name,
  readout: { title, detail },
  height,
  summary,
  children,
  ...scrubber
}: Props) {
  return (
    <>
      <View testID={`${name}-readout`}>
        <Text variant="value">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      <ChartFrame
        height={height}
        summary={summary}
        testID={`${name}-curve`}
        overlay={<Scrubber {...scrubber} valueText={`${title}. ${detail}`} />}
      >
        {children}
      </ChartFrame>
    </>
  );
}
