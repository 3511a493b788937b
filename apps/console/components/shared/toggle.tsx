import { View } from 'react-native';
import { Column } from './layout';
import { useControlStyles } from './styles/control.styles';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, disabled }: ToggleProps) {
  const styles = useControlStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      <Column grow gap={0}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  );
}
