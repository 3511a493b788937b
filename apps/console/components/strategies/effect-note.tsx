import type { Proposal } from '@traffic/contract/strategies';
import { useTranslation } from 'react-i18next';
import { Icon, Notice, Row, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { effectTones } from '@/utils/incident-look';

/** The expected effect against doing nothing. Predicted harm is a warning. */
export function EffectNote({ effect: { verdict, summary } }: { effect: Proposal['effect'] }) {
  const { t } = useTranslation('incidents');
  const text = t('strategy.estimate', { summary: useFormat().phrase(summary) });
  if (verdict === 'harms') return <Notice tone="danger" icon="warning-outline" text={text} />;
  return (
    <Row align="flex-start">
      <Icon name={verdict === 'helps' ? 'trending-down' : 'analytics-outline'} size={18} tone={effectTones[verdict]} />
      <Text variant="secondary">{text}</Text>
    </Row>
  );
}
