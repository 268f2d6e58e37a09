import { Platform, StyleSheet, View } from 'react-native';
import { useColors } from '@/theme';

/** Dims the screen behind a panel. It is not a control: the close button serves the keyboard. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  // In a browser a touch is followed by a click, which would land on whatever the panel uncovered.
  const press =
    Platform.OS === 'web'
      ? { onClick: onPress }
      : { onStartShouldSetResponder: () => true, onResponderRelease: onPress };
  return (
    <View
      aria-hidden
      {...press}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}
