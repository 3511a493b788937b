// Rejecting a proposal, and ending a strategy.
import type { StrategyType } from '@traffic/contract/incidents';
import { strategyEndpoints } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ReasonSheet } from '@/components/shared';
import { useLanguage } from '@/hooks/use-format';
import { useIncidentAction, type IncidentSheetProps } from '@/hooks/use-incident';

export type StrategySheet = 'apply' | 'reject' | 'change' | 'compare' | 'end';

const rejectReasons = ['police', 'clearing', 'harm', 'unsuitable'] as const;

export function RejectSheet({ type, ...sheet }: IncidentSheetProps & { type: StrategyType }) {
  const { t } = useTranslation('incidents');
  const strategy = t(`strategy.names.${type}`).toLocaleLowerCase(useLanguage());
  const reject = useIncidentAction(strategyEndpoints.reject, sheet, { success: t('strategy.rejected') });
  return (
    <ReasonSheet
      open
      title={t('strategy.rejectTitle', { strategy })}
      quickReasons={rejectReasons.map((key) => t(`strategy.rejectReasons.${key}`))}
      confirmLabel={t('strategy.reject')}
      action={reject}
      onConfirm={(reason) => reject.send({ reason })}
      onClose={sheet.onClose}
    />
  );
}

export function EndSheet(sheet: IncidentSheetProps) {
  const { t } = useTranslation('incidents');
  const end = useIncidentAction(strategyEndpoints.end, sheet, { success: t('strategy.ended') });
  return (
    <ConfirmSheet
      open
      title={t('strategy.endTitle')}
      message={t('strategy.endMessage')}
      confirmLabel={t('strategy.end')}
      action={end}
      onConfirm={() => end.send({})}
      onClose={sheet.onClose}
    />
  );
}
