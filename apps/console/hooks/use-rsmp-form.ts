// The form that maps a junction's plan onto its RSMP controller, and adds or changes that controller.
import { nameSchema } from '@traffic/contract/common';
import { deviceEndpoints, type Device } from '@traffic/contract/devices';
import type { JunctionDetail } from '@traffic/contract/junctions';
import { draftMapping, rsmpMappingSchema } from '@traffic/contract/rsmp-mapping';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { planInUse } from '@/utils/junction-look';
import { useAction } from './use-action';
import { goInstead } from './use-go';
import { useSeenVersion } from './use-seen-version';
import { useZodForm } from './use-zod-form';

const formSchema = z.object({ name: nameSchema, settings: rsmpMappingSchema });
export type RsmpForm = ReturnType<typeof useRsmpForm>['form'];

/** One entry for each that the plan has now, keeping what was stored. */
const fitted = <Entry>(drafts: Entry[], stored: Entry[] = []) => drafts.map((draft, index) => stored[index] ?? draft);

export function useRsmpForm(junction: JunctionDetail, device?: Device) {
  const { t } = useTranslation('rsmp');
  const { plan } = planInUse(junction);
  const draft = draftMapping(plan, junction.approaches.length);
  const stored = rsmpMappingSchema.safeParse(device?.settings).data;
  const form = useZodForm(formSchema, {
    name: device?.name ?? junction.name,
    settings: {
      ...(stored ?? draft),
      securityCode: '',
      phases: fitted(draft.phases, stored?.phases),
      groups: fitted(draft.groups, stored?.groups),
      approaches: fitted(draft.approaches, stored?.approaches),
    },
  });

  const options = { form, success: t('saved') };
  const create = useAction(deviceEndpoints.create, {
    ...options,
    onDone: (added) => goInstead('Device', { id: added.device.id }),
  });
  const update = useAction(deviceEndpoints.update, { ...options, onDone: ({ id }) => goInstead('Device', { id }) });
  const withVersion = useSeenVersion(device?.version ?? 0);
  const save = form.handleSubmit((values) => {
    const body = { ...values, kind: 'controller', protocol: 'rsmp', junctionId: junction.id } as const;
    return device
      ? withVersion((version) => update.run({ params: { id: device.id }, body: { ...body, version } }))
      : create.run({ body });
  });

  const planChanged =
    stored !== undefined &&
    (stored.phases.length !== plan.phases.length || stored.groups.length !== plan.groups.length);
  return { form, plan, planChanged, save, action: device ? update : create };
}
