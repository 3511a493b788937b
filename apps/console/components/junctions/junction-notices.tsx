import { junctionEndpoints, type JunctionDetail } from '@traffic/contract/junctions';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useNow } from '@/hooks/use-now';
import { contactLine } from '@/utils/junction-look';

/** Whatever keeps a junction from doing what the centre asks, and for a supervisor the way to put it right. */
export function JunctionNotices({ junction }: { junction: JunctionDetail }) {
  const { t } = useTranslation('junctions');
  const [format, now, maySetUp] = [useFormat(), useNow(), useMayCall(junctionEndpoints.confirmPlan)];
  const { id: junctionId, obstacle, controller, lastSeenAt, sensorNotes } = junction;
  return (
    <>
      {obstacle === 'no_controller' && (
        <Notice tone="info" text={t('notices.no_controller')}>
          {maySetUp && (
            <Button
              variant="link"
              label={t('notices.attach')}
              needsServer
              onPress={() => go('DeviceSetup', { junctionId })}
            />
          )}
        </Notice>
      )}
      {obstacle === 'draft_plan' && (
        <Notice tone="info" text={t('notices.draft_plan')}>
          {maySetUp && (
            <Button variant="link" label={t('notices.review')} onPress={() => go('PlanSetup', { junctionId })} />
          )}
        </Notice>
      )}
      {obstacle === 'no_contact' && (
        <Notice
          icon="cloud-offline-outline"
          text={`${contactLine(lastSeenAt, format, now)}. ${t('notices.no_contact')}`}
        />
      )}
      {obstacle === 'local_control' && <Notice icon="key-outline" text={t('notices.local_control')} />}
      {controller?.faults.map(({ code, detail, major }, index) => (
        <Notice
          key={index}
          icon="warning-outline"
          tone={major ? 'danger' : 'caution'}
          text={t('notices.fault', { fault: detail || code })}
        />
      ))}
      {!obstacle && controller?.refusal && (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          text={t('notices.refused', { reason: format.phrase(controller.refusal) })}
        />
      )}
      {sensorNotes.length > 0 && (
        <Notice icon="videocam-off-outline" text={sensorNotes.map(format.phrase).join('\n')} />
      )}
    </>
  );
}
