// Toasts have to be drawn inside the topmost sheet, because a modal covers everything outside it.
import { useEffect, useEffectEvent, useId } from 'react';
import { resolveValue, useToaster, type Toast } from 'react-hot-toast/headless';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { motionMs, space } from '@/constants/theme';
import { feedback } from '@/services/feedback';
import { Icon } from './icon';
import { Column } from './layout';
import { useToastStyles } from './styles/toast.styles';
import { Text } from './text';
import { Touchable } from './touchable';

/** Clear of Back, which is often the next tap, and of the desk's level switch and dock. */
const BELOW_HEADER = 72;
const MOST_SHOWN = 3;
const lifetimes = { success: { duration: 4_000 }, error: { duration: 8_000 }, custom: { duration: 10_000 } };
const drop = { from: { opacity: 0, transform: [{ translateY: -16 }] } };

const useLayers = create<string[]>(() => []);

function ToastCard({ toast, onGone }: { toast: Toast; onGone(): void }) {
  const { t } = useTranslation();
  const styles = useToastStyles();
  const still = useReducedMotion();
  const gone = useEffectEvent(onGone);
  useEffect(() => () => gone(), []);
  const content = resolveValue(toast.message, toast);
  return (
    <Animated.View style={[styles.toast, !still && { animationName: drop, animationDuration: motionMs.sheet }]}>
      {toast.type === 'success' && <Icon name="checkmark-circle" tone="good" />}
      {toast.type === 'error' && <Icon name="alert-circle" tone="danger" />}
      <Column grow style={styles.content}>
        {toast.type === 'custom' ? content : <Text variant="strong">{content}</Text>}
      </Column>
      <Touchable label={t('dismiss')} onPress={() => feedback.dismiss(toast.id)} style={styles.dismiss}>
        <Icon name="close" tone="quiet" />
      </Touchable>
    </Animated.View>
  );
}

function ToastStack({ top }: { top: number }) {
  const styles = useToastStyles();
  const { toasts, handlers } = useToaster(lifetimes);
  const shown = toasts.filter(({ visible }) => visible).slice(0, MOST_SHOWN);
  return (
    <View style={[styles.layer, { top }]}>
      <View
        aria-live="polite"
        style={styles.stack}
        onPointerEnter={handlers.startPause}
        onPointerLeave={handlers.endPause}
      >
        {shown.map((toast) => (
          // A toast that goes from under the pointer is never left by it.
          <ToastCard key={toast.id} toast={toast} onGone={handlers.endPause} />
        ))}
      </View>
    </View>
  );
}

/** Over a sheet they keep to the very top, clear of its fields. */
export function Toasts({ overSheet }: { overSheet?: boolean }) {
  const layer = useId();
  const { top } = useSafeAreaInsets();
  const topmost = useLayers((layers) => layers.at(-1) === layer);

  useEffect(() => {
    useLayers.setState((layers) => [...layers, layer], true);
    return () => useLayers.setState((layers) => layers.filter((other) => other !== layer), true);
  }, [layer]);

  return topmost && <ToastStack top={top + (overSheet ? space.small : BELOW_HEADER)} />;
}
