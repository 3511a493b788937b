import { deviceEndpoints } from '@traffic/contract/devices';
import { useTranslation } from 'react-i18next';
import { Button, Card, LinkRow, Loaded } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';
import { useRead } from '@/hooks/use-read';
import { deviceBadge, deviceIcons } from '@/utils/device-look';

/** The way from a junction to its devices and, for a supervisor, its set-up. A planner has neither. */
export function EquipmentCard({ junctionId }: { junctionId: string }) {
  const { t } = useTranslation(['junctions', 'devices']);
  const [mayOpen, maySetUp] = [useMayCall(deviceEndpoints.get), useMayCall(deviceEndpoints.create)];
  const read = useRead(deviceEndpoints.list, { query: { junctionId } }, { enabled: mayOpen });
  if (!mayOpen || (!maySetUp && read.data?.length === 0)) return null;
  return (
    <Card
      label={t('equipment.title')}
      aside={
        maySetUp && (
          <Button
            variant="link"
            icon="add"
            label={t('devices:add')}
            needsServer
            onPress={() => go('DeviceSetup', { junctionId })}
          />
        )
      }
    >
      <Loaded read={read}>
        {(devices) =>
          devices.map((device) => (
            <LinkRow
              key={device.id}
              icon={deviceIcons[device.kind]}
              title={device.name}
              subtitle={t(`devices:kinds.${device.kind}`)}
              badge={deviceBadge(device)}
              onPress={() => go('Device', { id: device.id })}
            />
          ))
        }
      </Loaded>
      {maySetUp && (
        <LinkRow
          icon="time-outline"
          title={t('equipment.plans')}
          subtitle={t('equipment.plansHint')}
          onPress={() => go('PlanSetup', { junctionId })}
        />
      )}
    </Card>
  );
}
