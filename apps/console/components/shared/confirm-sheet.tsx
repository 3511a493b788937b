import type { Tone } from '@/constants/theme';
import type { ActionState } from '@/hooks/use-action';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Pick<SheetProps, 'title' | 'open' | 'onClose' | 'children'> {
  /** What will happen. */
  message: string;
  confirmLabel: string;
  tone?: Tone;
  action: ActionState;
  onConfirm(): unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  tone,
  action,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps) {
  return (
    <Sheet {...sheet} actions={<Button label={confirmLabel} tone={tone} action={action} onPress={onConfirm} />}>
      <Text tone="quiet" centered>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}
