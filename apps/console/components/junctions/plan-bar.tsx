import type { JunctionLive } from '@traffic/contract/junctions';
import { clearancesSecOf, cycleSecOf, type SignalPlan } from '@traffic/core/plans';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/shared';
import { useJunctionStyles } from './styles/junction.styles';

/** A green with less of the cycle than this has room for its seconds alone. */
const NAMED_FROM_SHARE = 0.25;

interface PlanBarProps {
  plan: SignalPlan;
  greensSec: number[];
  live?: Pick<JunctionLive, 'phase' | 'stage'>;
}

/** One cycle to scale: each green and the clearance after it, with the running one lit. */
export function PlanBar({ plan, greensSec, live }: PlanBarProps) {
  const { t } = useTranslation('junctions');
  const styles = useJunctionStyles();
  const [clearancesSec, cycleSec] = [clearancesSecOf(plan), cycleSecOf(plan, greensSec)];
  const spoken = plan.phases.map(({ name }, phase) => t('phaseGreen', { name, seconds: greensSec[phase]! }));
  return (
    <View role="img" accessible aria-label={spoken.join(', ')} style={styles.planBar}>
      {plan.phases.map(({ name }, phase) => {
        const greenSec = greensSec[phase]!;
        const isGreen = live?.stage === 'green' && live.phase === phase;
        const isClearing = live?.stage === 'clearance' && live.phase === (phase + 1) % plan.phases.length;
        const tone = isGreen ? 'onTone' : 'text';
        return (
          <Fragment key={phase}>
            <View style={[styles.green, isGreen && styles.greenNow, { flexGrow: greenSec }]}>
              {greenSec / cycleSec >= NAMED_FROM_SHARE && (
                <Text variant="badge" tone={tone} numberOfLines={1}>
                  {name}
                </Text>
              )}
              <Text variant="badge" tone={tone} style={styles.greenSeconds}>
                {greenSec}
              </Text>
            </View>
            <View style={[styles.clearance, isClearing && styles.clearanceNow, { flexGrow: clearancesSec[phase] }]} />
          </Fragment>
        );
      })}
    </View>
  );
}
