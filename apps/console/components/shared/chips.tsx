import { ScrollView, View } from 'react-native';
import { useIsDesk } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { useControlStyles } from './styles/control.styles';
import { Text } from './text';
import { Touchable } from './touchable';
import type { ReactNode } from 'react';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown where there is room for one. */
  detail?: string;
  disabled?: boolean;
}

export interface OneOfProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

interface ChipProps {
  label: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
  onPress(): void;
}

export function Chip({ label, selected = false, icon, role = 'button', disabled, onPress }: ChipProps) {
  const styles = useControlStyles();
  const ink = selected ? 'onTone' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, selected && styles.chosen]}>
        <Text variant="control" tone={ink} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={13} tone={ink} />}
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> extends OneOfProps<Value> {
  /** One line that scrolls sideways, in place of wrapping. Not on the desk, where a mouse could not scroll it. */
  scroll?: boolean;
  /** More chips after the options, such as a ChoiceChip. */
  children?: ReactNode;
}

export function Chips<Value>({ label, options, value, onChange, disabled, scroll, children }: ChipsProps<Value>) {
  const styles = useControlStyles();
  const isDesk = useIsDesk();
  const wraps = !scroll || isDesk;
  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.chips, wraps && styles.wrapping]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled || option.disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </View>
  );
  if (wraps) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.chipScroller}>
      {chips}
    </ScrollView>
  );
}
