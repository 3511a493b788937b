import { roadClasses } from '@traffic/core/graph';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, NumberField, Row, TextField } from '@/components/shared';

interface RoadFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** For a new road, where a blank figure takes its default. */
  showDefaults?: boolean;
}

/** What is said of a road, whether it is being drawn or edited. */
export function RoadFields<Values extends FieldValues, Output>({
  control,
  showDefaults,
}: RoadFieldsProps<Values, Output>) {
  const { t } = useTranslation('network');
  const field = (name: string) => ({ control, name: name as Path<Values> });
  const byClass = showDefaults ? t('roads.byClass') : undefined;
  const classes = roadClasses.map((value) => ({ value, label: t(`classes.${value}`) }));
  return (
    <>
      <TextField {...field('roadName')} label={t('roads.name')} />
      <Row align="flex-start">
        <ChoiceField {...field('roadClass')} grow label={t('roads.class')} options={classes} />
        <NumberField {...field('lanes')} grow label={t('roads.lanes')} placeholder={byClass} />
      </Row>
      <Row align="flex-start">
        <NumberField {...field('limitKmh')} grow label={t('roads.limit')} placeholder={byClass} />
        <NumberField
          {...field('freeFlowKmh')}
          grow
          label={t('roads.freeFlow')}
          placeholder={showDefaults ? t('roads.asLimit') : undefined}
        />
      </Row>
    </>
  );
}
