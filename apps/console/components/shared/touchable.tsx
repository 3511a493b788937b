// What every tappable part is built on: it needs a label, and shows that it was pressed.
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '@/constants/theme';

// A browser runs the transition by itself, and wrapping every control would slow each screen's first render.
const Shrinking = Platform.OS === 'web' ? Pressable : Animated.createAnimatedComponent(Pressable);

const styles = StyleSheet.create({
  easing: { transitionProperty: 'transform', transitionDuration: `${motionMs.press}ms` } as ViewStyle,
  shrunk: { transform: [{ scale: 0.98 }] },
  pressed: { opacity: 0.85 },
  disabled: { opacity: 0.45 },
});

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, role = 'button', disabled, style, ...rest }: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const still = useReducedMotion();
  return (
    <Shrinking
      role={role}
      aria-label={label}
      disabled={disabled}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, styles.easing, pressed && [styles.pressed, !still && styles.shrunk], disabled && styles.disabled]}
      {...rest}
    />
  );
}
