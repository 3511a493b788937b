import type { LonLat } from '@traffic/core/geo';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Row, TextField, type IconName } from '@/components/shared';
import { parsePlace, placeText } from '@/utils/place-text';
import { useNetworkStyles } from './styles/network.styles';

interface PlaceInputProps {
  /** The place that it stands for. Without one it is emptied after each entry. */
  place?: LonLat | null;
  error?: string;
  button: { icon: IconName; label: string };
  onEnter(place: LonLat): unknown;
}

/** The keyboard's way to put a point on the map, and the only exact one while the map is empty. */
export function PlaceInput({ place, error, button, onEnter }: PlaceInputProps) {
  const { t } = useTranslation('network');
  const styles = useNetworkStyles();
  const { control, getValues, reset, setError } = useForm({ defaultValues: { text: '' } });
  const shown = place ? placeText(place) : '';
  useEffect(() => reset({ text: shown }), [reset, shown]);
  useEffect(() => {
    if (error) setError('text', { message: error });
  }, [setError, error, shown]);

  function enter() {
    const text = getValues('text');
    if (text === shown) return;
    const typed = parsePlace(text);
    if (!typed) return setError('text', { message: t('place.invalid') });
    reset({ text: place === undefined ? '' : text });
    onEnter(typed);
  }

  return (
    <Row align="flex-start" onBlur={place === undefined ? undefined : enter}>
      <TextField
        grow
        control={control}
        name="text"
        label={t('place.label')}
        hint={t('place.hint')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onSubmitEditing={enter}
      />
      <View style={styles.besideField}>
        <IconButton {...button} tone="accent" onPress={enter} />
      </View>
    </Row>
  );
}
