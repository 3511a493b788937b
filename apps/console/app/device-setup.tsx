import { deviceEndpoints } from '@traffic/contract/devices';
import { useTranslation } from 'react-i18next';
import { DeviceEditor } from '@/components/devices/device-editor';
import { Loaded, Page } from '@/components/shared';
import { useRead } from '@/hooks/use-read';

export function DeviceSetupScreen({ id, junctionId }: { id?: string; junctionId?: string }) {
  const { t } = useTranslation(['devices', 'common']);
  const read = useRead(deviceEndpoints.get, { params: { id: id! } }, { enabled: id !== undefined });
  return (
    <Page fill title={t(id ? 'common:screens.DeviceSetup' : 'add')}>
      {id ? (
        <Loaded read={read}>{(device) => <DeviceEditor key={id} device={device} />}</Loaded>
      ) : (
        <DeviceEditor junctionId={junctionId} />
      )}
    </Page>
  );
}
