import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { tinted, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { useCardStyles } from './styles/card.styles';
import type { TextProps } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, tone = 'text' }: { name: IconName; size?: number; tone?: TextProps['tone'] }) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}

export function IconDisc({ name, tone = 'accent' }: { name: IconName; tone?: Tone }) {
  const styles = useCardStyles();
  return (
    <View style={[styles.disc, tinted(usePalette()[tone])]}>
      <Icon name={name} tone={tone} />
    </View>
  );
}
