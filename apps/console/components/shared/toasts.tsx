// Toasts have to be drawn inside the topmost sheet, because a modal covers everything outside it.
import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { create } from 'zustand';
import { radius, typeScale } from '@/constants/theme';
import { usePalette, useScheme } from '@/hooks/use-theme';
import { Icon } from './icon';

/** Clear of Back, which is often the next tap, and of the desk's level switch and dock. */
const BELOW_HEADER = 72;

const useLayers = create<string[]>(() => []);

export function Toasts() {
  const layer = useId();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const scheme = useScheme();
  const topmost = useLayers((layers) => layers.at(-1) === layer);

  useEffect(() => {
    useLayers.setState((layers) => [...layers, layer], true);
    return () => useLayers.setState((layers) => layers.filter((other) => other !== layer), true);
  }, [layer]);

  if (!topmost) return null;
  return (
    <Toaster
      theme={scheme}
      position="top-center"
      offset={top + BELOW_HEADER}
      icons={{
        success: <Icon name="checkmark-circle" tone="good" />,
        error: <Icon name="alert-circle" tone="danger" />,
        warning: <Icon name="warning" tone="danger" />,
        info: <Icon name="notifications" tone="accent" />,
      }}
      toastOptions={{
        toastContainerStyle: { width: '100%', maxWidth: 460, alignSelf: 'center' },
        style: {
          backgroundColor: palette.surface,
          borderColor: palette.fieldOutline,
          borderWidth: 1,
          borderRadius: radius.card,
        },
        titleStyle: { ...typeScale.strong, fontWeight: 'normal', color: palette.text },
        actionButtonStyle: {
          minHeight: 40,
          justifyContent: 'center',
          paddingHorizontal: 24,
          borderWidth: 0,
          backgroundColor: palette.accent,
        },
        actionButtonTextStyle: { ...typeScale.strong, fontWeight: 'normal', color: palette.onTone },
        descriptionStyle: { ...typeScale.secondary, color: palette.quiet },
      }}
    />
  );
}
