import { junctionEndpoints, type JunctionDetail, type JunctionLive } from '@traffic/contract/junctions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Facts, Text } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { planInUse } from '@/utils/junction-look';
import { PlanBar } from './plan-bar';
import { SplitsSheet } from './splits-sheet';

export function PlanCard({ junction, live }: { junction: JunctionDetail; live?: JunctionLive }) {
  const { t } = useTranslation(['junctions', 'common']);
  const [adjusting, setAdjusting] = useState(false);
  const { timing, cycleSec, mode, baseMode, obstacle, controller } = junction;
  const { name, plan, status } = planInUse(junction);
  const mayAdjust = useMayCall(junctionEndpoints.setTiming) && status === 'confirmed';
  const { guidance } = live ?? junction.live;
  const guidedBy = baseMode === 'fixed' || obstacle ? 'none' : guidance;
  const followsDemand =
    (mode === 'adaptive' || mode === 'coordinated') &&
    controller?.capabilities.adaptive === 'phases' &&
    (guidedBy === 'tracked' || guidedBy === 'loops');
  const seconds = (value: number) => t('common:units.seconds', { value });

  return (
    <Card
      label={junction.plans.length > 1 ? `${t('plan.title')} · ${name}` : t('plan.title')}
      aside={
        mayAdjust && <Button variant="link" label={t('plan.adjust')} needsServer onPress={() => setAdjusting(true)} />
      }
    >
      <PlanBar plan={plan} greensSec={timing.greensSec} live={live} />
      <Facts
        facts={[
          { label: t('plan.cycle'), value: seconds(cycleSec) },
          { label: t('plan.offset'), value: seconds(timing.offsetSec) },
          { label: t('plan.guidedBy'), value: t(`guidance.${guidedBy}`) },
        ]}
      />
      {followsDemand && <Text variant="secondary">{t('plan.followsDemand')}</Text>}
      {adjusting && <SplitsSheet junction={junction} onClose={() => setAdjusting(false)} />}
    </Card>
  );
}
