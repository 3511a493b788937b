// The phone's own date and time pickers.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';
import { useLanguage } from '@/hooks/use-format';
import type { DateInputProps } from './date-input.types';
import { useFieldStyles } from './styles/field.styles';
import { Text } from './text';
import { Touchable } from './touchable';

export function DateInput({ label, value, onChange, withTime }: DateInputProps) {
  const styles = useFieldStyles();
  const language = useLanguage();
  const shown = dayjs(value || undefined);
  const choose = (date: Date) => onChange(dayjs(date).format(withTime ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD'));

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={withTime ? 'datetime' : 'date'}
        locale={language}
        value={shown.toDate()}
        onValueChange={(_, date) => choose(date)}
      />
    );
  }

  // Android has no combined picker, so it asks for the day and then the time.
  const askTime = (day: Date) =>
    DateTimePickerAndroid.open({ mode: 'time', is24Hour: true, value: day, onValueChange: (_, date) => choose(date) });
  const askDay = () =>
    DateTimePickerAndroid.open({
      value: shown.toDate(),
      onValueChange: (_, day) => (withTime ? askTime : choose)(day),
    });
  const text = shown.locale(language).format(withTime ? 'D MMM YYYY HH:mm' : 'D MMM YYYY');
  return (
    <Touchable label={`${label}: ${text}`} onPress={askDay} style={[styles.box, styles.choice]}>
      <Text>{text}</Text>
    </Touchable>
  );
}
