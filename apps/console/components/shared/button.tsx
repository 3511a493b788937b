import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/constants/theme';
import type { ActionState } from '@/hooks/use-action';
import { usePalette } from '@/hooks/use-theme';
import { useOffline } from '@/stores/connection';
import { Icon, type IconName } from './icon';
import { useControlStyles } from './styles/control.styles';
import { Text } from './text';
import { Touchable } from './touchable';

interface PressProps {
  label: string;
  onPress(): unknown;
  tone?: Tone;
  disabled?: boolean;
  /** The action that this button runs or leads to. */
  action?: ActionState;
  /** Disabled offline, for a button that leads to an action without having one at hand. */
  needsServer?: boolean;
}

interface ButtonProps extends PressProps {
  variant?: 'solid' | 'outline' | 'link';
  icon?: IconName;
  /** Share a Row equally with its neighbours. */
  grow?: boolean;
  /** What a screen reader says, where the label alone would be ambiguous. */
  spokenLabel?: string;
}

function useDisabled({ disabled, action, needsServer }: PressProps): boolean {
  const offline = useOffline();
  return Boolean(disabled || action?.disabled || (needsServer && offline));
}

export function Button(props: ButtonProps) {
  const { label, spokenLabel, onPress, variant = 'solid', tone = 'accent', icon, grow, action } = props;
  const styles = useControlStyles();
  const palette = usePalette();
  const disabled = useDisabled(props);
  const ink = variant === 'solid' ? 'onTone' : tone;
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      aria-busy={action?.pending}
      style={[
        variant === 'link' ? styles.link : [styles.button, { borderColor: palette[tone] }],
        variant === 'solid' && { backgroundColor: palette[tone] },
        grow && styles.grow,
      ]}
    >
      {action?.pending ? (
        <ActivityIndicator size="small" color={palette[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} tone={ink} />
      )}
      <Text variant={variant === 'link' ? 'strong' : 'title'} tone={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton(props: PressProps & { icon: IconName; onHeader?: boolean }) {
  const { label, icon, onPress, tone, onHeader } = props;
  const styles = useControlStyles();
  const disabled = useDisabled(props);
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.round, onHeader && styles.roundOnHeader]}
    >
      <Icon name={icon} tone={onHeader ? 'onHeader' : tone} />
    </Touchable>
  );
}
