// A bottom sheet on the phone, and a dialog on the desk.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motionMs, space } from '@/constants/theme';
import { useIsDesk } from '@/hooks/use-theme';
import { Button } from './button';
import { SheetModal } from './sheet-modal';
import { useSheetStyles } from './styles/sheet.styles';
import { Text } from './text';
import { Toasts } from './toasts';

export interface SheetProps {
  title: string;
  open: boolean;
  onClose(): void;
  /** Something is typed: a stray tap outside must not throw it away. */
  dirty?: boolean;
  /** The sheet's own buttons. They stay in view, above Cancel, while the content scrolls. */
  actions?: ReactNode;
  /** In place of "Cancel". */
  closeLabel?: string;
  /** Room for a comparison side by side, on the desk. */
  wide?: boolean;
  children?: ReactNode;
}

const rise = { from: { opacity: 0, transform: [{ translateY: 48 }] } };

export function Sheet({ title, open, onClose, dirty, actions, closeLabel, wide, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useSheetStyles();
  const isDesk = useIsDesk();
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  if (!open) return null;
  return (
    <SheetModal aria-label={title} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, isDesk && styles.stageOnDesk, { paddingTop: top + space.gutter }]}
        >
          <View style={styles.backdrop} onStartShouldSetResponder={() => !dirty} onResponderRelease={onClose} />
          <Animated.View
            testID="sheet-panel"
            style={[
              styles.panel,
              isDesk && [styles.dialog, wide && styles.wideDialog],
              { paddingBottom: bottom + space.gutter },
              !still && { animationName: rise, animationDuration: motionMs.sheet, animationTimingFunction: 'ease-out' },
            ]}
          >
            {!isDesk && <View style={styles.handle} />}
            <Text variant="heading" role="heading" centered style={styles.title}>
              {title}
            </Text>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} tabIndex={0}>
              {children}
            </ScrollView>
            <View style={styles.actions}>
              {actions}
              <Button variant="outline" label={closeLabel ?? t('cancel')} onPress={onClose} />
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        <Toasts overSheet />
      </GestureHandlerRootView>
    </SheetModal>
  );
}
