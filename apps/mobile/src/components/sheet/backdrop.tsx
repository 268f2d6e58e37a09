import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme';

/** Dims the screen behind a panel. It is not a control: the close button serves the keyboard. */
export function Backdrop({ onPress }: { onPress: () => void }) {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: useColors().scrim }]}
    />
  );
}
