import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceField, Column, IconButton, NumberField, Row, Text } from '@/components/shared';
import type { RsmpForm } from '@/hooks/use-rsmp-form';

const LANES = [0, 1, 2, 3, 4];

export function DetectorFields({ form: { control }, approachNames }: { form: RsmpForm; approachNames: string[] }) {
  const { t } = useTranslation('rsmp');
  const { fields, append, remove } = useFieldArray({ control, name: 'settings.detectors' });
  const approaches = approachNames.map((label, value) => ({ label, value }));
  const lanes = LANES.map((value) => ({ value, label: t('lane', { number: value + 1 }) }));
  const add = () =>
    append({ logic: Math.max(0, ...fields.map(({ logic }) => logic)) + 1, approach: 0, lane: 0, distanceM: 0 });

  return (
    <Card label={t('detectors')} aside={<Button variant="link" icon="add" label={t('addDetector')} onPress={add} />}>
      {fields.map(({ id }, index) => (
        <Column key={id} role="group" aria-label={t('detector', { number: index + 1 })}>
          <Row spread>
            <Text variant="title">{t('detector', { number: index + 1 })}</Text>
            <IconButton
              icon="trash-outline"
              label={t('removeDetector', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <Row align="flex-start">
            <NumberField grow control={control} name={`settings.detectors.${index}.logic`} label={t('logic')} />
            <NumberField grow control={control} name={`settings.detectors.${index}.distanceM`} label={t('distanceM')} />
          </Row>
          <ChoiceField
            control={control}
            name={`settings.detectors.${index}.approach`}
            label={t('approach')}
            options={approaches}
          />
          <ChoiceField
            control={control}
            name={`settings.detectors.${index}.lane`}
            label={t('laneLabel')}
            options={lanes}
          />
        </Column>
      ))}
    </Card>
  );
}
