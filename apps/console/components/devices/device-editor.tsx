import { deviceKinds, type Device } from '@traffic/contract/devices';
import { approachLabel } from '@traffic/core/graph';
import { useTranslation } from 'react-i18next';
import { MapWithPanel } from '@/components/network/map-with-panel';
import { Button, ChoiceField, LeaveGuard, TextField } from '@/components/shared';
import { useDeviceForm } from '@/hooks/use-device-form';
import { useFormat } from '@/hooks/use-format';
import { goInstead } from '@/hooks/use-go';
import { deviceIcons } from '@/utils/device-look';
import { junctionRings } from '@/utils/junction-rings';
import { CredentialSheet } from './credential-sheet';
import { SignPlace } from './sign-place';

/** With no device, it adds one. */
export function DeviceEditor({ device, junctionId }: { device?: Device; junctionId?: string }) {
  const { t } = useTranslation(['devices', 'common', 'rsmp']);
  const format = useFormat();
  const { form, kind, isSign, junctions, site, segment, credential, action, placeAt, placeOn, save, finish } =
    useDeviceForm(device, junctionId);
  const { control } = form;
  const position = site?.location ?? segment?.geometry.coordinates[0];
  const approaches = (site?.approaches ?? []).map((approach, value) => ({
    value,
    label: format.phrase(approachLabel(approach)),
  }));
  const others = isSign ? [] : junctions.filter(({ id }) => id !== site?.id);
  const markers = junctionRings(others, position, placeAt);
  if (position)
    markers.push({ id: 'device', position, label: t(`kinds.${kind}`), tone: 'accent', icon: deviceIcons[kind] });

  return (
    <MapWithPanel
      map={{
        label: t('map'),
        focus: position && [position],
        segmentIds: segment && [segment.id],
        markers,
        onTap: (tap) => isSign && tap.segment && placeOn(tap.segment.id),
      }}
    >
      {!device && (
        <ChoiceField
          control={control}
          name="kind"
          label={t('kind')}
          options={deviceKinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        />
      )}
      <TextField control={control} name="name" label={t('name')} />
      {isSign ? (
        <SignPlace segment={segment} control={control} onChoose={placeOn} />
      ) : (
        <ChoiceField
          control={control}
          name="junctionId"
          label={t('junction')}
          options={junctions.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {kind === 'sensor' && site && (
        <ChoiceField
          control={control}
          name="approach"
          label={t('approach')}
          options={[{ value: null, label: t('allApproaches') }, ...approaches]}
        />
      )}
      <Button label={t(device ? 'common:save' : 'add')} action={action} onPress={save} />
      {!device && kind === 'controller' && site && (
        <Button
          variant="outline"
          label={t('rsmp:instead')}
          needsServer
          onPress={() => goInstead('RsmpSetup', { junctionId: site.id })}
        />
      )}
      <CredentialSheet credential={credential} onClose={finish} />
      {!credential && <LeaveGuard control={control} />}
    </MapWithPanel>
  );
}
