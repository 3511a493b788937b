import { reasonSchema } from '@traffic/contract/common';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Tone } from '@/constants/theme';
import type { ActionState } from '@/hooks/use-action';
import { useZodForm } from '@/hooks/use-zod-form';
import { Button } from './button';
import { Chips } from './chips';
import { TextField } from './fields';
import { Sheet, type SheetProps } from './sheet';

const schema = z.object({ reason: reasonSchema });

interface ReasonSheetProps extends Pick<SheetProps, 'title' | 'open' | 'onClose' | 'children'> {
  quickReasons: string[];
  confirmLabel: string;
  tone?: Tone;
  action: ActionState;
  onConfirm(reason: string): unknown;
}

/** Asks for a required reason: a quick choice, or free text. Children come first, for the action's other inputs. */
export function ReasonSheet(props: ReasonSheetProps) {
  // Mounted per opening, so that the last reason is never offered for the next action.
  return props.open ? <OpenReasonSheet {...props} /> : null;
}

function OpenReasonSheet({
  quickReasons,
  confirmLabel,
  tone,
  action,
  onConfirm,
  children,
  ...sheet
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, setValue } = useZodForm(schema, { reason: '' });
  const reason = useWatch({ control, name: 'reason' });
  const submit = handleSubmit((values) => onConfirm(values.reason));
  return (
    <Sheet
      {...sheet}
      dirty={reason !== ''}
      actions={<Button label={confirmLabel} tone={tone} action={action} onPress={submit} />}
    >
      {children}
      <Chips
        label={t('quickReasons')}
        options={quickReasons.map((text) => ({ value: text, label: text }))}
        value={reason}
        onChange={(text) => setValue('reason', text, { shouldValidate: true })}
      />
      <TextField control={control} name="reason" label={t('reason')} placeholder={t('reasonHint')} multiline />
    </Sheet>
  );
}
