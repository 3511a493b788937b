// The form for a device. A new one's secret is shown before its page opens.
import { deviceEndpoints, deviceInputSchema, type Device, type DeviceCredential } from '@traffic/contract/devices';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { junctionSiteEndpoints, segmentEndpoints } from '@traffic/contract/network';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from './use-action';
import { goBack, goInstead } from './use-go';
import { useRead } from './use-read';
import { useSeenVersion } from './use-seen-version';
import { useZodForm } from './use-zod-form';

const schema = deviceInputSchema.omit({ settings: true });

export function useDeviceForm(device: Device | undefined, atJunctionId: string | undefined) {
  const { t } = useTranslation();
  const junctions = useRead(junctionEndpoints.list).data ?? [];
  const hasController = junctions.some(({ id, obstacle }) => id === atJunctionId && obstacle !== 'no_controller');
  const form = useZodForm(
    schema,
    device ?? {
      kind: hasController ? 'sensor' : 'controller',
      name: '',
      protocol: 'mqtt',
      junctionId: atJunctionId ?? null,
      approach: null,
      segmentId: null,
    },
  );
  const [kind, junctionId, segmentId] = useWatch({ control: form.control, name: ['kind', 'junctionId', 'segmentId'] });
  const isSign = kind === 'speed_sign' || kind === 'message_sign';
  const site = useRead(
    junctionSiteEndpoints.get,
    { params: { id: junctionId! } },
    { enabled: !isSign && Boolean(junctionId) },
  ).data;
  const segment = useRead(
    segmentEndpoints.get,
    { params: { id: segmentId! } },
    { enabled: isSign && Boolean(segmentId) },
  ).data;

  const [added, setAdded] = useState<{ id: string; credential: DeviceCredential }>();
  const create = useAction(deviceEndpoints.create, {
    form,
    onDone: ({ device: { id }, credential }) =>
      credential ? setAdded({ id, credential }) : goInstead('Device', { id }),
  });
  const update = useAction(deviceEndpoints.update, { form, success: t('saved'), onDone: goBack });
  const withVersion = useSeenVersion(device?.version ?? 0);

  return {
    form,
    kind,
    isSign,
    junctions,
    site: isSign ? undefined : site,
    segment: isSign ? segment : undefined,
    credential: added?.credential,
    action: device ? update : create,
    placeAt: (id: string) => form.setValue('junctionId', id, { shouldValidate: true, shouldDirty: true }),
    placeOn: (id: string) => form.setValue('segmentId', id, { shouldValidate: true, shouldDirty: true }),
    save: form.handleSubmit((body) =>
      device
        ? withVersion((version) => update.run({ params: { id: device.id }, body: { ...body, version } }))
        : create.run({ body }),
    ),
    finish: () => added && goInstead('Device', { id: added.id }),
  };
}
