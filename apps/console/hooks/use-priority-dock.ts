import { useTranslation } from 'react-i18next';
import { callTones } from '@/components/priority/appearance';
import type { DockItem } from '@/components/shell/dock-item';
import { go } from './use-go';
import { usePriorityNow } from './use-priority-now';

/** Emergency priorities in force: for each vehicle, the junction that it reaches next. */
export function usePriorityDock(): DockItem[] {
  const { t } = useTranslation('vehicles');
  const { calls } = usePriorityNow();
  return calls
    .filter((call) => !calls.some((other) => other.vehicleId === call.vehicleId && other.distanceM < call.distanceM))
    .map(({ eventId, state, callSign, junctionId, junctionName }) => ({
      key: eventId,
      icon: 'flash',
      tone: callTones[state],
      title: t(`dock.${state}`),
      detail: t('vehicleAt', { callSign, junctionName }),
      onPress: () => go('Junction', { id: junctionId }),
    }));
}
