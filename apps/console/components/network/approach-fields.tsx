import { MAX_APPROACHES } from '@traffic/contract/network';
import { travelDirection } from '@traffic/core/geo';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconButton, NumberField, Row, Text, TextField } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import type { JunctionForm } from '@/hooks/use-junction-form';
import { useNetworkStyles } from './styles/network.styles';

export function ApproachFields({ form: { control, arms } }: { form: JunctionForm }) {
  const { t } = useTranslation('network');
  const styles = useNetworkStyles();
  const format = useFormat();
  const values = useWatch({ control, name: 'approaches' });
  const { errors } = useFormState({ control, name: 'approaches' });
  const error = errors.approaches?.message ?? errors.approaches?.root?.message;
  const directionOf = (bearingDeg?: number) =>
    Number.isFinite(bearingDeg) ? format.phrase(travelDirection(bearingDeg!)) : undefined;
  return (
    <Card label={t('junction.approaches')}>
      <Text variant="secondary">{t('junction.approachesHint')}</Text>
      {arms.fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <TextField
            grow
            control={control}
            name={`approaches.${index}.name`}
            label={t('junction.approachRoad', { number: index + 1 })}
            hint={directionOf(values[index]?.bearingDeg)}
          />
          <View style={styles.heading}>
            <NumberField
              control={control}
              name={`approaches.${index}.bearingDeg`}
              label={t('junction.approachHeading', { number: index + 1 })}
            />
          </View>
          <View style={styles.besideField}>
            <IconButton
              icon="trash-outline"
              label={t('junction.removeApproach', { number: index + 1 })}
              disabled={arms.fields.length === 1}
              onPress={() => arms.remove(index)}
            />
          </View>
        </Row>
      ))}
      {error ? (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      <Button
        variant="link"
        icon="add"
        label={t('junction.addApproach')}
        disabled={arms.fields.length >= MAX_APPROACHES}
        onPress={() => arms.append({ name: '', bearingDeg: 0 })}
      />
    </Card>
  );
}
