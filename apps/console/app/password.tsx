import { sessionEndpoints } from '@traffic/contract/identity';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Column, Page, Text, TextField } from '@/components/shared';
import { desk } from '@/constants/theme';
import { useAction } from '@/hooks/use-action';
import { goBack } from '@/hooks/use-go';
import { useZodForm } from '@/hooks/use-zod-form';

const schema = sessionEndpoints.changePassword.body
  .extend({ repeated: z.string() })
  .refine(({ password, repeated }) => password === repeated, {
    path: ['repeated'],
    error: () => translate('users:password.mismatch'),
  });

export function PasswordScreen() {
  const { t } = useTranslation(['users', 'account', 'common']);
  const form = useZodForm(schema, { currentPassword: '', password: '', repeated: '' });
  const change = useAction(sessionEndpoints.changePassword, { form, success: t('password.changed'), onDone: goBack });
  const submit = form.handleSubmit(({ repeated, ...body }) => change.run({ body }));
  const secret = { control: form.control, secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;
  return (
    <Page title={t('common:screens.Password')}>
      <Column style={{ maxWidth: desk.detailWidth }}>
        <TextField {...secret} name="currentPassword" label={t('password.current')} autoComplete="current-password" />
        <TextField
          {...secret}
          name="password"
          label={t('account:newPassword')}
          hint={t('account:newPasswordHint')}
          autoComplete="new-password"
        />
        <TextField
          {...secret}
          name="repeated"
          label={t('password.repeat')}
          autoComplete="new-password"
          onSubmitEditing={() => change.disabled || submit()}
        />
        <Text variant="secondary">{t('password.hint')}</Text>
        <Button label={t('common:save')} action={change} onPress={submit} />
      </Column>
    </Page>
  );
}
