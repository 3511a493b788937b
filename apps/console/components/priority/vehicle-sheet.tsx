// Adding or editing an emergency vehicle.
import { vehicleEndpoints, vehicleInputSchema, vehicleKinds } from '@traffic/contract/priority';
import type { EmergencyVehicle, VehicleWithSecret } from '@traffic/contract/priority';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceField, ConfirmSheet, Row, Sheet, SwitchField, TextField } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useZodForm } from '@/hooks/use-zod-form';

interface VehicleSheetProps {
  /** As the server last sent it. Undefined for a new one. */
  vehicle?: EmergencyVehicle;
  onSecret(issued: VehicleWithSecret): void;
  onClose(): void;
}

const blankVehicle = { callSign: '', kind: 'ambulance', trackerId: '', active: true } as const;

export function VehicleSheet({ vehicle, onSecret, onClose }: VehicleSheetProps) {
  const { t } = useTranslation(['vehicles', 'common']);
  const form = useZodForm(vehicleInputSchema, vehicle ?? blankVehicle);
  const [seenVersion, setSeenVersion] = useState(vehicle?.version ?? 0);
  const [confirming, setConfirming] = useState<'renew' | 'remove'>();
  const create = useAction(vehicleEndpoints.create, { form, onDone: onSecret });
  const update = useAction(vehicleEndpoints.update, { form, success: t('common:saved'), onDone: onClose });
  const confirmed = {
    renew: useAction(vehicleEndpoints.renewSecret, { onDone: onSecret }),
    remove: useAction(vehicleEndpoints.remove, { success: t('removed'), onDone: onClose }),
  };
  const [refused, setRefused] = useState(false);
  // Once the user has been told of someone else's change, saving again is their answer to it.
  if (refused && vehicle && vehicle.version !== seenVersion) {
    setSeenVersion(vehicle.version);
    setRefused(false);
  }

  const save = form.handleSubmit(async (body) => {
    if (!vehicle) return create.run({ body });
    setRefused(!(await update.run({ params: { id: vehicle.id }, body: { ...body, version: seenVersion } })));
  });

  if (vehicle && confirming) {
    return (
      <ConfirmSheet
        open
        title={t(`${confirming}.title`, { callSign: vehicle.callSign })}
        message={t(`${confirming}.message`)}
        confirmLabel={t(`${confirming}.label`)}
        tone={confirming === 'remove' ? 'danger' : 'accent'}
        action={confirmed[confirming]}
        onConfirm={() => confirmed[confirming].run({ params: { id: vehicle.id } })}
        onClose={() => setConfirming(undefined)}
      />
    );
  }

  const { control } = form;
  const kinds = vehicleKinds.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }));
  return (
    <Sheet
      open
      title={vehicle?.callSign ?? t('add')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      actions={<Button label={t('common:save')} action={vehicle ? update : create} onPress={save} />}
    >
      <TextField control={control} name="callSign" label={t('callSign')} autoCapitalize="characters" />
      <ChoiceField control={control} name="kind" label={t('kind')} options={kinds} />
      <TextField
        control={control}
        name="trackerId"
        label={t('trackerId')}
        hint={t('trackerIdHint')}
        autoCorrect={false}
      />
      <SwitchField control={control} name="active" label={t('active')} hint={t('activeHint')} />
      {vehicle && (
        <Row spread wrap>
          <Button variant="link" label={t('renew.label')} needsServer onPress={() => setConfirming('renew')} />
          <Button
            variant="link"
            tone="danger"
            label={t('remove.label')}
            needsServer
            onPress={() => setConfirming('remove')}
          />
        </Row>
      )}
    </Sheet>
  );
}
