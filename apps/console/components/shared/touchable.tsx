// What every tappable part is built on: it needs a label, and shows that it was pressed.
import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { motionMs } from '@/constants/theme';

const Shrinking = Animated.createAnimatedComponent(Pressable);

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
      style={[
        style,
        {
          opacity: disabled ? 0.45 : pressed ? 0.85 : 1,
          transform: [{ scale: pressed && !still ? 0.98 : 1 }],
          transitionProperty: 'transform',
          transitionDuration: motionMs.press,
        },
      ]}
      {...rest}
    />
  );
}
