import { View } from 'react-native';
import { tinted, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { useCardStyles } from './styles/card.styles';
import { Text } from './text';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const styles = useCardStyles();
  return (
    <View style={[styles.badge, tinted(usePalette()[tone])]}>
      <Text variant="badge" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
