import { useTranslation } from 'react-i18next';
import { Card, LinkRow } from '@/components/shared';
import { go } from '@/hooks/use-go';

const equipment = [
  ['Devices', 'hardware-chip-outline', 'devicesHint'],
  ['Vehicles', 'medkit-outline', 'vehiclesHint'],
  ['Keys', 'key-outline', 'keysHint'],
] as const;

export function EquipmentCard() {
  const { t } = useTranslation(['network', 'common']);
  return (
    <Card label={t('hub.equipment')}>
      {equipment.map(([name, icon, hint]) => (
        <LinkRow
          key={name}
          icon={icon}
          title={t(`common:screens.${name}`)}
          subtitle={t(`hub.${hint}`)}
          onPress={() => go(name)}
        />
      ))}
    </Card>
  );
}
