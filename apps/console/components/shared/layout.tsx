import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { useCardStyles } from './styles/card.styles';

interface BoxProps extends ViewProps {
  gap?: number;
  /** Take the room that is left. */
  grow?: boolean;
}

interface RowProps extends BoxProps {
  wrap?: boolean;
  /** Push the first and last child to the edges. */
  spread?: boolean;
  align?: ViewStyle['alignItems'];
}

export function Column({ gap = space.between, grow, style, ...rest }: BoxProps) {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ gap = space.small, wrap, spread, align = 'center', style, ...rest }: RowProps) {
  const row: ViewStyle = {
    flexDirection: 'row',
    alignItems: align,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <Column gap={gap} style={[row, style]} {...rest} />;
}

export function Divider() {
  return <View style={useCardStyles().divider} />;
}
