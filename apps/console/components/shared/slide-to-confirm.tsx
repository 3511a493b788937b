// Guards an action against a stray thumb. A keyboard or screen reader confirms directly, and the desk gets a button.
import { useState } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { ActionState } from '@/hooks/use-action';
import { useIsDesk } from '@/hooks/use-theme';
import { Button } from './button';
import { Icon } from './icon';
import { SLIDE_HEIGHT, useSheetStyles } from './styles/sheet.styles';
import { Text } from './text';

const FAR_ENOUGH = 0.85;

interface SlideToConfirmProps {
  /** On the track, such as "Slide to apply". */
  label: string;
  /** On the desk's button, and what a screen reader says. */
  buttonLabel: string;
  action: ActionState;
  onConfirm(): unknown;
}

// In a browser, a click that no pointer made has a click count of zero.
const isWithoutPointer = ({ nativeEvent }: GestureResponderEvent) =>
  'detail' in nativeEvent && nativeEvent.detail === 0;

export function SlideToConfirm({ label, buttonLabel, action, onConfirm }: SlideToConfirmProps) {
  const styles = useSheetStyles();
  const isDesk = useIsDesk();
  const [travel, setTravel] = useState(0);
  const offset = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  if (isDesk) return <Button label={buttonLabel} action={action} onPress={onConfirm} />;

  const slide = Gesture.Pan()
    .runOnJS(true)
    .enabled(!action.disabled)
    .onUpdate(({ translationX }) => offset.set(Math.min(Math.max(translationX, 0), travel)))
    .onEnd(({ translationX }, completed) => {
      if (completed && translationX >= travel * FAR_ENOUGH) onConfirm();
    })
    .onFinalize(() => offset.set(withTiming(0)));

  return (
    <Pressable
      role="button"
      aria-label={`${buttonLabel}. ${label}`}
      aria-busy={action.pending}
      disabled={action.disabled}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => !action.disabled && onConfirm()}
      onPress={(event) => isWithoutPointer(event) && onConfirm()}
      onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - SLIDE_HEIGHT)}
      style={[styles.slideTrack, action.disabled && styles.slideDisabled]}
    >
      <Text variant="title" tone="accent" centered>
        {label}
      </Text>
      <GestureDetector gesture={slide}>
        <Animated.View style={[styles.slideHandle, moved]}>
          <View style={styles.slideThumb}>
            <Icon name="chevron-forward" size={24} tone="onTone" />
          </View>
        </Animated.View>
      </GestureDetector>
    </Pressable>
  );
}
