import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { touchTarget, useColors, wash } from '@/theme';

type Passed =
  | 'role'
  | 'testID'
  | 'aria-label'
  | 'aria-selected'
  | 'aria-checked'
  | 'aria-expanded'
  | 'aria-busy';

interface Props extends Pick<PressableProps, Passed> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: a thumb-sized button that shows the press. */
export function Touchable({ role = 'button', onPress, style, children, ...rest }: Props) {
  const pressed = wash(useColors().textTertiary, 0.2);
  // The web build presses only plain buttons on Space; switches, radios and tabs need it too.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }) => {
        if (event.nativeEvent.key !== ' ' || rest.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <TouchableRipple
      {...rest}
      {...keys}
      borderless
      role={role}
      onPress={() => onPress()}
      rippleColor={pressed}
      underlayColor={pressed}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget, minWidth: touchTarget, outlineOffset: -2 },
});
