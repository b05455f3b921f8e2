import { useId, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { acceptTap } from '@/stores/doubleTaps';
import { TOUCH_TARGET } from '@/theme/tokens';

export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a role, a minimum target and press feedback. */
export function Touchable({ role = 'button', style, disabled, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.scaled;
  const targetId = useId();

  function handlePress(event: GestureResponderEvent): void {
    if (acceptTap({ targetId, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY })) onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  dimmed: { opacity: 0.7 },
  scaled: { opacity: 0.8, transform: [{ scale: 0.97 }] },
  disabled: { opacity: 0.4 },
});
