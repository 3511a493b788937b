import type { EmergencyVehicle } from '@traffic/contract/priority';
import { useTranslation } from 'react-i18next';
import { RecordCard } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { vehicleIcons } from './appearance';

const RECENT_MS = 60_000;

const stateTones = { inactive: 'quiet', reporting: 'good', dropping: 'caution', silent: 'info' } as const;

function stateOf({ active, lastFix, lastDropped }: EmergencyVehicle, nowMs: number): keyof typeof stateTones {
  const isRecent = (seen: { at: string } | null) => seen !== null && nowMs - Date.parse(seen.at) < RECENT_MS;
  if (!active) return 'inactive';
  return isRecent(lastFix) ? 'reporting' : isRecent(lastDropped) ? 'dropping' : 'silent';
}

export function VehicleCard({ vehicle, onPress }: { vehicle: EmergencyVehicle; onPress(): void }) {
  const { t } = useTranslation(['vehicles', 'common']);
  const format = useFormat();
  const nowMs = useNow(5000);
  const { lastFix, lastDropped } = vehicle;
  const state = stateOf(vehicle, nowMs);
  const facts = [
    lastFix ? t('lastFix', { ago: format.ago(lastFix.at, nowMs) }) : t('noFix'),
    lastDropped &&
      t('lastDropped', { ago: format.ago(lastDropped.at, nowMs), reason: t(`dropReasons.${lastDropped.reason}`) }),
  ];
  return (
    <RecordCard
      icon={vehicleIcons[vehicle.kind]}
      tone={vehicle.active ? 'priority' : 'quiet'}
      title={vehicle.callSign}
      subtitle={`${t(`kinds.${vehicle.kind}`)} · ${vehicle.trackerId}`}
      badge={{ label: t(state), tone: stateTones[state] }}
      facts={facts.filter(Boolean).join('\n')}
      link={t('common:edit')}
      onPress={onPress}
    />
  );
}
