import { worksEndpoints, type PlannedWorks } from '@traffic/contract/incidents';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Divider, RecordCard, Row, Text } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { placeLine } from '@/utils/incident-look';

export function WorksCard({ works, onEdit }: { works: PlannedWorks; onEdit(): void }) {
  const { t } = useTranslation(['incidents', 'common']);
  const format = useFormat();
  const underWay = Date.parse(works.startsAt) <= useNow();
  const [removing, setRemoving] = useState(false);
  const remove = useAction(worksEndpoints.remove, { success: t('works.removed'), onDone: () => setRemoving(false) });
  const linkTo = (label: string) =>
    ({ variant: 'link', label, spokenLabel: `${label}: ${works.title}`, needsServer: true }) as const;

  return (
    <RecordCard
      icon="construct"
      tone={underWay ? 'caution' : 'info'}
      title={works.title}
      subtitle={`${placeLine(works, format)} · ${format.distance(works.lengthM)}`}
      badge={underWay ? { label: t('works.underWay'), tone: 'caution' } : { label: t('works.planned'), tone: 'info' }}
    >
      <Divider />
      <Row spread gap={16}>
        <Text variant="secondary">{`${format.dateTime(works.startsAt)} – ${format.dateTime(works.endsAt)} · ${works.enteredBy}`}</Text>
        <Row gap={16}>
          <Button {...linkTo(t('common:edit'))} onPress={onEdit} />
          <Button {...linkTo(t('works.remove'))} tone="danger" onPress={() => setRemoving(true)} />
        </Row>
      </Row>
      <ConfirmSheet
        open={removing}
        title={t('works.removeTitle')}
        message={t('works.removeMessage')}
        confirmLabel={t('works.remove')}
        tone="danger"
        action={remove}
        onConfirm={() => remove.run({ params: { id: works.id } })}
        onClose={() => setRemoving(false)}
      />
    </RecordCard>
  );
}
