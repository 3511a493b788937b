import { deviceEndpoints, type Device, type DeviceCredential } from '@traffic/contract/devices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { go, goBack } from '@/hooks/use-go';
import { CredentialSheet } from './credential-sheet';

/** A supervisor's controls. Each one that cuts the device off asks first. */
export function DeviceActions({ device: { id, name, protocol, junctionId, hasCredential } }: { device: Device }) {
  const { t } = useTranslation(['devices', 'common']);
  const [asking, setAsking] = useState<'renew' | 'revoke' | 'remove'>();
  const [credential, setCredential] = useState<DeviceCredential>();
  const close = () => setAsking(undefined);
  const actions = {
    renew: useAction(deviceEndpoints.issueCredential, {
      onDone(issued) {
        close();
        setCredential(issued);
      },
    }),
    revoke: useAction(deviceEndpoints.revokeCredential, { success: t('revoke.done'), onDone: close }),
    remove: useAction(deviceEndpoints.remove, { success: t('remove.done'), onDone: goBack }),
  };
  if (!actions.remove.allowed) return null;

  const edit = () => (protocol === 'rsmp' ? go('RsmpSetup', { junctionId: junctionId! }) : go('DeviceSetup', { id }));
  const offer = (name: keyof typeof actions) => (
    <Button
      variant="outline"
      tone={name === 'renew' ? 'accent' : 'danger'}
      label={t(`${name}.label`)}
      action={actions[name]}
      onPress={() => setAsking(name)}
    />
  );
  return (
    <>
      <Button variant="outline" label={t('common:edit')} needsServer onPress={edit} />
      {protocol === 'mqtt' && offer('renew')}
      {hasCredential && offer('revoke')}
      {offer('remove')}
      {asking && (
        <ConfirmSheet
          open
          onClose={close}
          title={t(`${asking}.label`)}
          message={t(`${asking}.hint`, { name })}
          confirmLabel={t('common:confirm')}
          tone={asking === 'renew' ? 'accent' : 'danger'}
          action={actions[asking]}
          onConfirm={() => actions[asking].run({ params: { id } })}
        />
      )}
      <CredentialSheet credential={credential} onClose={() => setCredential(undefined)} />
    </>
  );
}
