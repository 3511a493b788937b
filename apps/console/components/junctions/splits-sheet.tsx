import { junctionEndpoints, type JunctionDetail } from '@traffic/contract/junctions';
import { cycleSecOf, timingOf, validateTiming } from '@traffic/core/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Column, IconButton, Notice, ReasonSheet, Row, Text } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useSeenVersion } from '@/hooks/use-seen-version';
import { planInUse } from '@/utils/junction-look';
import { PlanBar } from './plan-bar';
import { useJunctionStyles } from './styles/junction.styles';

const STEP_SEC = 2;

/** Chooses a confirmed plan and moves green within its limits. */
export function SplitsSheet({ junction, onClose }: { junction: JunctionDetail; onClose(): void }) {
  const { t } = useTranslation(['junctions', 'common']);
  const [format, styles] = [useFormat(), useJunctionStyles()];
  const [{ stored, greensSec }, setChoice] = useState({ stored: planInUse(junction), greensSec: junction.splitsSec });
  const save = useAction(junctionEndpoints.setTiming, { success: t('splits.done'), onDone: onClose });
  const withVersion = useSeenVersion(junction.version);

  const { plan } = stored;
  const ownSec = timingOf(plan).greensSec;
  const confirmed = junction.plans.filter(({ status }) => status === 'confirmed');
  const takesTiming = junction.controller?.capabilities.timing !== false;
  const [problem] = validateTiming(plan, { greensSec, offsetSec: plan.offsetSec });

  function move(phase: number, bySec: number) {
    const { minGreenSec, maxGreenSec } = plan.phases[phase]!;
    const movedSec = Math.max(minGreenSec, Math.min(maxGreenSec, greensSec[phase]! + bySec));
    setChoice({ stored, greensSec: greensSec.map((greenSec, index) => (index === phase ? movedSec : greenSec)) });
  }

  return (
    <ReasonSheet
      open
      onClose={onClose}
      title={t('splits.title')}
      quickReasons={[t('reasons.queue'), t('reasons.event'), t('reasons.works')]}
      confirmLabel={t('splits.confirm')}
      action={{ ...save, disabled: save.disabled || problem !== undefined }}
      onConfirm={(reason) =>
        withVersion((version) =>
          save.run({ params: { id: junction.id }, body: { planId: stored.id, greensSec, reason, version } }),
        )
      }
    >
      {confirmed.length > 1 && (
        <Chips
          label={t('plan.title')}
          options={confirmed.map((other) => ({ value: other.id, label: other.name }))}
          value={stored.id}
          onChange={(planId) => {
            const chosen = confirmed.find(({ id }) => id === planId)!;
            setChoice({ stored: chosen, greensSec: timingOf(chosen.plan).greensSec });
          }}
        />
      )}
      <PlanBar plan={plan} greensSec={greensSec} />
      {takesTiming &&
        plan.phases.map(({ name, minGreenSec, maxGreenSec }, phase) => (
          <Row key={phase}>
            <Column grow gap={0}>
              <Text variant="strong">{name}</Text>
              <Text variant="secondary">{t('splits.range', { low: minGreenSec, high: maxGreenSec })}</Text>
            </Column>
            <IconButton
              icon="remove"
              label={t('splits.less', { name })}
              disabled={greensSec[phase]! <= minGreenSec}
              onPress={() => move(phase, -STEP_SEC)}
            />
            <Text variant="title" centered style={styles.stepperValue} aria-live="polite">
              {t('common:units.seconds', { value: greensSec[phase]! })}
            </Text>
            <IconButton
              icon="add"
              label={t('splits.more', { name })}
              disabled={greensSec[phase]! >= maxGreenSec}
              onPress={() => move(phase, STEP_SEC)}
            />
          </Row>
        ))}
      <Row spread>
        <Text variant="secondary">{t('splits.cycle', { seconds: cycleSecOf(plan, greensSec) })}</Text>
        <Button
          variant="link"
          label={t('splits.reset')}
          disabled={String(greensSec) === String(ownSec)}
          onPress={() => setChoice({ stored, greensSec: ownSec })}
        />
      </Row>
      {problem && <Notice tone="danger" text={format.phrase(problem.phrase)} />}
      {(junction.mode !== 'fixed' || junction.underStrategy) && <Notice tone="info" text={t('splits.notInForce')} />}
    </ReasonSheet>
  );
}
