import { incidentTypes, type IncidentType } from '@traffic/contract/incidents';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '@/components/shared';

const severities = ['minor', 'moderate', 'serious', 'severe'] as const;

/** Type and severity, for reporting and correcting. */
export function IncidentFields<Values extends { type?: IncidentType; severity?: number }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation('incidents');
  return (
    <>
      <ChoiceField
        control={control}
        name={'type' as Path<Values>}
        label={t('form.type')}
        options={incidentTypes.map((value) => ({ value, label: t(`types.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name={'severity' as Path<Values>}
        label={t('form.severity')}
        options={severities.map((word, index) => ({
          value: index + 1,
          label: `${index + 1} ${t(`severities.${word}`)}`,
        }))}
      />
    </>
  );
}
