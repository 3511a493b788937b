import { junctionEndpoints } from '@traffic/contract/junctions';
import { junctionSiteEndpoints, type JunctionSiteView } from '@traffic/contract/network';
import { destination, type LonLat } from '@traffic/core/geo';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '@/components/map/map-props';
import { Button, ConfirmSheet, LeaveGuard, TextField } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { goBack } from '@/hooks/use-go';
import { useJunctionForm } from '@/hooks/use-junction-form';
import { useRead } from '@/hooks/use-read';
import { junctionRings } from '@/utils/junction-rings';
import { ApproachFields } from './approach-fields';
import { CommissioningSteps } from './commissioning-steps';
import { MapWithPanel } from './map-with-panel';
import { PlaceInput } from './place-input';

const ARM_SHOWN_M = 60;

const around = (place: LonLat) => [45, 225].map((bearingDeg) => destination(place, 3 * ARM_SHOWN_M, bearingDeg));

/** With no site, it adds a junction. */
export function JunctionEditor({ site }: { site?: JunctionSiteView }) {
  const { t } = useTranslation(['network', 'common']);
  const form = useJunctionForm(site);
  const { control, location } = form;
  const [focus, setFocus] = useState(site && around(site.location));
  const [deleting, setDeleting] = useState(false);
  const remove = useAction(junctionSiteEndpoints.remove, { success: t('edit.deleted'), onDone: goBack });
  const placeError = useFormState({ control, name: 'location' }).errors.location?.message;

  const others = useRead(junctionEndpoints.list).data?.filter(({ id }) => id !== site?.id) ?? [];
  const approaches = useWatch({ control, name: 'approaches' });
  const arms = approaches.flatMap(({ bearingDeg }, index) =>
    location && Number.isFinite(bearingDeg)
      ? [{ number: index + 1, line: [destination(location, ARM_SHOWN_M, bearingDeg + 180), location] }]
      : [],
  );
  const markers = arms.map(({ number, line }): MapMarker => ({
    id: String(number),
    position: line[0]!,
    text: String(number),
    label: t('junction.approachRoad', { number }),
    tone: 'info',
  }));
  if (location)
    markers.push({
      id: 'junction',
      position: location,
      label: t('common:screens.Junction'),
      tone: 'accent',
      icon: 'git-network-outline',
    });

  function placeTyped(place: LonLat) {
    setFocus(around(place));
    return form.place(place);
  }

  return (
    <MapWithPanel
      map={{
        label: t('junction.map'),
        focus,
        markers: [...junctionRings(others, location), ...markers],
        lines: arms.map(({ line }) => ({ points: line, tone: 'info' })),
        onTap: ({ position }) => void form.place(position),
      }}
    >
      {site && <CommissioningSteps junctionId={site.id} />}
      <PlaceInput
        place={location}
        error={placeError}
        button={{ icon: 'locate-outline', label: t('junction.place') }}
        onEnter={placeTyped}
      />
      <TextField control={control} name="name" label={t('junction.name')} />
      {location && <ApproachFields form={form} />}
      <Button label={t('junction.save')} action={form.action} onPress={form.save} />
      {site && (
        <>
          <Button
            variant="outline"
            tone="danger"
            label={t('junction.delete')}
            action={remove}
            onPress={() => setDeleting(true)}
          />
          <ConfirmSheet
            open={deleting}
            onClose={() => setDeleting(false)}
            title={t('junction.deleteTitle')}
            message={t('junction.deleteHint', { name: site.name })}
            confirmLabel={t('common:delete')}
            tone="danger"
            action={remove}
            onConfirm={() => remove.run({ params: { id: site.id } })}
          />
        </>
      )}
      <LeaveGuard control={control} />
    </MapWithPanel>
  );
}
