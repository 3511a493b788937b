import { userEndpoints } from '@traffic/contract/identity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useZodForm } from '@/hooks/use-zod-form';
import { CodeSheet, type IssuedCode } from './code-sheet';
import { UserFields } from './user-fields';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('users');
  const [issued, setIssued] = useState<IssuedCode>();
  const form = useZodForm(userEndpoints.invite.body, { email: '', displayName: '', role: 'operator' });
  const invite = useAction(userEndpoints.invite, { form, onDone: setIssued });
  const submit = form.handleSubmit((body) => invite.run({ body }));
  if (issued) return <CodeSheet issued={issued} onClose={onClose} />;
  return (
    <Sheet
      open
      title={t('invite')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      actions={<Button label={t('createCode')} action={invite} onPress={submit} />}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <UserFields control={form.control} />
    </Sheet>
  );
}
