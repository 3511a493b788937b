import { roles, type Role } from '@traffic/contract/endpoint';
import { useWatch, type Control, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, TextField } from '@/components/shared';

export function UserFields<Values extends { displayName: string; role: Role }, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation(['users', 'common']);
  const roleField = { control, name: 'role' as Path<Values> };
  const role = useWatch(roleField) as Role;
  const options = roles.map((value) => ({ value, label: t(`common:roles.${value}`) }));
  return (
    <>
      <TextField control={control} name={'displayName' as Path<Values>} label={t('name')} autoComplete="off" />
      <ChoiceField {...roleField} label={t('role')} hint={t(`roleHints.${role}`)} options={options} />
    </>
  );
}
