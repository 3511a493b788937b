// The queue, and the detour and devices of the strategy that is in force or on offer.
import type { IncidentDetail } from '@traffic/contract/incidents';
import type { StrategyBoard } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { InsetMap } from '@/components/map/inset-map';
import type { MapMarker } from '@/components/map/map-props';
import { useFormat } from '@/hooks/use-format';
import { deviceIcons } from '@/utils/device-look';
import { incidentIcons, severityTone } from '@/utils/incident-look';

export function IncidentMap({ incident, board }: { incident: IncidentDetail; board: StrategyBoard | undefined }) {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const inForce = board?.actions.find(({ endedAt }) => !endedAt);
  const offer = board?.options.find(({ type }) => type === board.offered)?.proposal;
  // Once an operator has chosen a replacement, that is what they are judging.
  const { detour = [], devices = [] } = (board?.chosenBy ? offer : inForce) ?? offer ?? {};

  const markers: MapMarker[] = [
    ...devices.map(({ deviceId, kind, name, change, location, online }): MapMarker => ({
      id: deviceId,
      position: location,
      label: `${name}: ${format.phrase(change)}`,
      icon: deviceIcons[kind],
      tone: online ? 'accent' : 'quiet',
    })),
    {
      id: incident.id,
      position: incident.location,
      label: t(`types.${incident.type}`),
      icon: incidentIcons[incident.type],
      tone: incident.closedAt ? 'quiet' : severityTone(incident.severity),
      prominent: true,
    },
  ];

  return (
    <InsetMap
      label={t('detail.map')}
      focus={[...incident.lines.flat(), ...detour.flat(), ...markers.map(({ position }) => position)]}
      focusId={incident.id}
      segmentIds={incident.segmentIds}
      lines={detour.map((points) => ({ points, tone: 'info', dashed: true }))}
      markers={markers}
    />
  );
}
