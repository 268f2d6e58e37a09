import type { Calendar, SleepSummary } from '@recovery/core';
import { formatDuration } from '@recovery/core/format';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/column';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { radius, space, useColors } from '@/theme';
import { methodOf, windowOf } from '../words';

interface Props {
  offers: readonly SleepSummary[];
  source: string;
  calendar: Calendar;
  onChange: (offer: SleepSummary) => void;
}

/** Each device's record of the night, to pick one from. */
export function OfferChoice({ offers, source, calendar, onChange }: Props) {
  const colors = useColors();
  return (
    <Column gap="xs" role="radiogroup" aria-label="Device">
      {offers.map((offer) => {
        const chosen = offer.source === source;
        return (
          <Touchable
            key={offer.source}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(offer)}
            style={[styles.offer, { backgroundColor: colors.control }]}
          >
            <Icon
              name={chosen ? 'radio-button-on' : 'radio-button-off'}
              color={chosen ? 'text' : 'textTertiary'}
            />
            <View style={styles.words}>
              <Text variant="strong">{`${offer.source} · ${formatDuration(offer.asleep)}`}</Text>
              <Text variant="caption">{`${windowOf(calendar, offer)}, ${methodOf(offer)}`}</Text>
            </View>
          </Touchable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
