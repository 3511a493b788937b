import { sessionEndpoints } from '@traffic/contract/identity';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Notice, TextField } from '@/components/shared';
import { asksForServer, serverUrlSchema, useSignIn } from '@/hooks/use-sign-in';
import { useZodForm } from '@/hooks/use-zod-form';
import { call } from '@/services/api/call';

const { signIn, redeemCode } = sessionEndpoints;
const passwordSchema = signIn.body.extend({ server: serverUrlSchema });
const codeSchema = redeemCode.body.extend({ server: serverUrlSchema });

const verbatimInput = { autoCapitalize: 'none', autoCorrect: false } as const;
/** Enter moves on, and a phone's keyboard stays open. React Native for Web knows only `blurOnSubmit`. */
const leadingTo = (focusNext: () => void) =>
  ({ enterKeyHint: 'next', blurOnSubmit: false, onSubmitEditing: focusNext }) as const;

function ServerField<Values extends { server: string }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('account');
  if (!asksForServer) return null;
  return (
    <TextField
      {...verbatimInput}
      control={control}
      name={'server' as Path<Values>}
      label={t('server')}
      hint={t('serverHint')}
      inputMode="url"
    />
  );
}

export function PasswordForm() {
  const { t } = useTranslation('account');
  const { attempt, serverUrl, expired, refusal, action } = useSignIn();
  const { control, handleSubmit, setFocus } = useZodForm(passwordSchema, {
    server: serverUrl,
    email: '',
    password: '',
  });
  const submit = handleSubmit(({ server, ...body }) => attempt(server, () => call(signIn, { body })));
  return (
    <Column role="form">
      {expired && <Notice tone="info" text={t('sessionEnded')} />}
      <ServerField control={control} />
      <TextField
        {...verbatimInput}
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="username"
        {...leadingTo(() => setFocus('password'))}
      />
      <TextField
        {...verbatimInput}
        control={control}
        name="password"
        label={t('password')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {refusal && <Notice tone="danger" icon="alert-circle-outline" text={refusal} />}
      <Button label={t('signIn')} action={action} onPress={submit} />
    </Column>
  );
}

export function CodeForm() {
  const { t } = useTranslation('account');
  const { attempt, serverUrl, refusal, action } = useSignIn();
  const { control, handleSubmit, setFocus } = useZodForm(codeSchema, { server: serverUrl, code: '', password: '' });
  const submit = handleSubmit(({ server, ...body }) => attempt(server, () => call(redeemCode, { body })));
  return (
    <Column role="form">
      <ServerField control={control} />
      <TextField
        {...verbatimInput}
        control={control}
        name="code"
        label={t('code')}
        hint={t('codeHint')}
        {...leadingTo(() => setFocus('password'))}
      />
      <TextField
        {...verbatimInput}
        control={control}
        name="password"
        label={t('newPassword')}
        hint={t('newPasswordHint')}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {refusal && <Notice tone="danger" icon="alert-circle-outline" text={refusal} />}
      <Button label={t('saveAndSignIn')} action={action} onPress={submit} />
    </Column>
  );
}
