import { deviceEndpoints } from '@traffic/contract/devices';
import { roadLabel } from '@traffic/core/graph';
import { useTranslation } from 'react-i18next';
import { CommandHistory } from '@/components/devices/command-history';
import { DeviceActions } from '@/components/devices/device-actions';
import { InsetMap } from '@/components/map/inset-map';
import { DialNotice } from '@/components/rsmp/dial-notice';
import { Card, DetailPage, Facts, LinkRow, Loaded, Notice } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { deviceBadge, deviceIcons } from '@/utils/device-look';
import { contactLine } from '@/utils/junction-look';

export function DeviceScreen({ id }: { id: string }) {
  const { t } = useTranslation(['devices', 'common']);
  const [format, now] = [useFormat(), useNow()];
  const read = useRead(deviceEndpoints.get, { params: { id } });
  return (
    <DetailPage title={read.data?.name ?? t('common:screens.Device')} badges={read.data && [deviceBadge(read.data)]}>
      <Loaded read={read}>
        {(device) => {
          const { kind, name, place, location, junctionId, segmentId, link, lastSeenAt, faults, wanted, reported } =
            device;
          const icon = deviceIcons[kind];
          return (
            <>
              <InsetMap
                label={name}
                focus={[location]}
                markers={[{ id, position: location, label: name, icon, tone: 'accent', prominent: true }]}
              />
              {link !== 'online' && <Notice icon="cloud-offline-outline" text={contactLine(lastSeenAt, format, now)} />}
              {device.protocol === 'rsmp' && link !== 'online' && <DialNotice device={device} />}
              {device.protocol === 'mqtt' && !device.hasCredential && <Notice icon="key-outline" text={t('revoked')} />}
              {device.revertPending && <Notice icon="arrow-undo-outline" text={t('revertPending')} />}
              {faults.map(({ code, detail, major }, index) => (
                <Notice key={index} icon="warning-outline" tone={major ? 'danger' : 'caution'} text={detail || code} />
              ))}
              <Card>
                <LinkRow
                  icon={icon}
                  title={format.phrase(roadLabel(place))}
                  subtitle={t(`kinds.${kind}`)}
                  onPress={() => (junctionId ? go('Junction', { id: junctionId }) : go('Segment', { id: segmentId! }))}
                />
                {kind !== 'sensor' && (
                  <Facts
                    facts={[
                      { label: t('wanted'), value: format.phrase(wanted) },
                      {
                        label: t('reported'),
                        value: reported ? format.phrase(reported) : t('unknown'),
                        tone: device.inSync ? undefined : 'caution',
                      },
                    ]}
                  />
                )}
              </Card>
              {kind !== 'sensor' && <CommandHistory deviceId={id} />}
              <DeviceActions key={id} device={device} />
            </>
          );
        }}
      </Loaded>
    </DetailPage>
  );
}
