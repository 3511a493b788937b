import { View } from 'react-native';
import type { OneOfProps } from './chips';
import { useControlStyles } from './styles/control.styles';
import { Text } from './text';
import { Touchable } from './touchable';

/** Two to four options in one pill. */
export function Segmented<Value>({ label, options, value, onChange, disabled }: OneOfProps<Value>) {
  const styles = useControlStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.segmented}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={selected}
            disabled={disabled || option.disabled}
            hitSlop={4}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.chosen]}
          >
            <Text variant="control" tone={selected ? 'onTone' : 'text'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
