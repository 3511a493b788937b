// Tells the operator how their own Apply ended, on whichever screen they have moved to.
import { useQueryClient } from '@tanstack/react-query';
import { incidentEndpoints } from '@traffic/contract/incidents';
import { strategyEndpoints, type StrategyAction } from '@traffic/contract/strategies';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { feedback } from '@/services/feedback';
import { useLanguage } from './use-format';

const WHILE_APPLYING_MS = 1000;
const awaited = new Set<string>();

export const awaitOutcome = ({ id }: StrategyAction): void => void awaited.add(id);

/** Polls quickly while something is applying, so that Apply works with the stream down. */
export const pollWhileApplying = (actions: StrategyAction[] | undefined): number | undefined =>
  actions?.some(({ state }) => state === 'applying') ? WHILE_APPLYING_MS : undefined;

/** An incident and its strategies change together, though they are read apart. */
export function useRefreshIncidents(): () => void {
  const cache = useQueryClient();
  return () => {
    for (const { topic } of [incidentEndpoints.get, strategyEndpoints.board]) {
      void cache.invalidateQueries({ queryKey: [topic] });
    }
  };
}

export function useStrategyOutcome(actions: StrategyAction[] | undefined): void {
  const { t } = useTranslation('incidents');
  const language = useLanguage();
  const refresh = useRefreshIncidents();
  useEffect(() => {
    for (const { id, type, state, failure } of actions ?? []) {
      if (state === 'applying' || !awaited.delete(id)) continue;
      const strategy = t(`strategy.names.${type}`);
      if (failure) feedback.error(t('strategy.failure', { strategy, cause: failure[language] }));
      else if (state === 'active') feedback.success(t('strategy.isActive', { strategy }));
      refresh();
    }
  });
}
