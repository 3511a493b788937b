import type { EmergencyVehicle } from '@traffic/contract/priority';
import { useTranslation } from 'react-i18next';
import { RecordCard, Text, type BadgeProps } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { vehicleIcons } from './appearance';

const REPORTING_WITHIN_MS = 60_000;

export function VehicleCard({ vehicle, onPress }: { vehicle: EmergencyVehicle; onPress(): void }) {
  const { t } = useTranslation(['vehicles', 'common']);
  const format = useFormat();
  const nowMs = useNow(5000);
  const { active, lastFix, lastDropped } = vehicle;
  const isReporting = lastFix !== null && nowMs - Date.parse(lastFix.at) < REPORTING_WITHIN_MS;
  const badge: BadgeProps = !active
    ? { label: t('inactive'), tone: 'quiet' }
    : isReporting
      ? { label: t('reporting'), tone: 'good' }
      : { label: t('silent'), tone: 'info' };
  const stillDropping = lastDropped !== null && (lastFix === null || lastDropped.at > lastFix.at);
  return (
    <RecordCard
      icon={vehicleIcons[vehicle.kind]}
      tone={active ? 'priority' : 'quiet'}
      title={vehicle.callSign}
      subtitle={`${t(`kinds.${vehicle.kind}`)} · ${vehicle.trackerId}`}
      badge={badge}
      facts={lastFix ? t('lastFix', { ago: format.ago(lastFix.at, nowMs) }) : t('noFix')}
      link={t('common:edit')}
      onPress={onPress}
    >
      {lastDropped && (
        <Text variant="secondary" tone={stillDropping ? 'caution' : undefined}>
          {t('lastDropped', { ago: format.ago(lastDropped.at, nowMs), reason: t(`dropReasons.${lastDropped.reason}`) })}
        </Text>
      )}
    </RecordCard>
  );
}
