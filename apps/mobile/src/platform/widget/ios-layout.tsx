import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { Glance, GlanceFigure } from './glance';

export const iosTimeline = (glances: Glance[]) =>
  glances.map((glance) => ({ date: new Date(glance.from), props: glance }));

/**
 * The directive turns this function into text that runs in the widget's own process, where it can
 * use nothing from this file. Its props are empty until the app has sent a timeline.
 */
export function IosLayout(glance: Partial<Glance>, environment: WidgetEnvironment) {
  'widget';
  const canvas = containerBackground('#000000', 'widget');
  const fitted = [lineLimit(1), minimumScaleFactor(0.6)];
  const quiet = [font({ size: 11 }), foregroundStyle('#ABABB6'), ...fitted];
  const loud = (colour: string, size: number) => [
    font({ size, weight: 'bold' }),
    foregroundStyle(colour),
    ...fitted,
  ];

  const figures = glance.figures ?? [];
  if (figures.length === 0) {
    return (
      <VStack modifiers={[canvas]}>
        <Text modifiers={loud('#F5F5F7', 17)}>{glance.message ?? 'Open app'}</Text>
      </VStack>
    );
  }

  const row = (figure: GlanceFigure) => (
    <HStack key={figure.label} modifiers={[privacySensitive()]}>
      <VStack alignment="leading" spacing={0}>
        <Text modifiers={quiet}>{figure.label}</Text>
        <Text modifiers={quiet}>{figure.note}</Text>
      </VStack>
      <Spacer />
      <Text modifiers={loud(figure.colour, 20)}>{figure.value}</Text>
    </HStack>
  );
  const column = (figure: GlanceFigure) => (
    <VStack
      key={figure.label}
      alignment="leading"
      spacing={2}
      modifiers={[frame({ maxWidth: 1000, alignment: 'leading' }), privacySensitive()]}
    >
      <Text modifiers={quiet}>{figure.label}</Text>
      <Text modifiers={loud(figure.colour, 28)}>{figure.value}</Text>
      <Text modifiers={quiet}>{figure.note}</Text>
    </VStack>
  );

  return (
    <VStack alignment="leading" spacing={6} modifiers={[canvas]}>
      <Text modifiers={quiet}>{glance.heading}</Text>
      {environment.widgetFamily === 'systemSmall' ? (
        figures.map(row)
      ) : (
        <HStack alignment="top">{figures.map(column)}</HStack>
      )}
    </VStack>
  );
}
