import { strategyEndpoints } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import type { DockItem } from '@/components/shell/dock-item';
import { confirmedCount, strategyIcons } from '@/utils/incident-look';
import { useFormat } from './use-format';
import { go } from './use-go';
import { useRead } from './use-read';
import { pollWhileApplying, useStrategyOutcome } from './use-strategy-outcome';

/** Strategies that are being applied. */
export function useStrategyDock(): DockItem[] {
  const { t } = useTranslation('incidents');
  const format = useFormat();
  const { data } = useRead(strategyEndpoints.inForce, undefined, { everyMs: pollWhileApplying });
  // Away from the incident, a failure is announced by its alert.
  useStrategyOutcome(data?.filter(({ state }) => state === 'active'));
  return (data ?? [])
    .filter(({ state }) => state === 'applying')
    .map((action) => ({
      key: action.id,
      icon: strategyIcons[action.type],
      tone: 'accent',
      title: t('strategy.applyingNow', { strategy: t(`strategy.names.${action.type}`) }),
      detail: t('strategy.onRoad', { road: format.phrase(action.road), ...confirmedCount(action) }),
      onPress: () => go('Incident', { id: action.incidentId }),
    }));
}
