import type { Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '@/constants/theme';
import { useCardStyles } from './styles/card.styles';

interface BoxProps extends ViewProps {
  ref?: Ref<View>;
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

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export function Column({ gap = space.between, grow, style, ...rest }: BoxProps) {
  return <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = space.small, wrap, spread, align, style, ...rest }: RowProps) {
  const row = [styles.row, wrap && styles.wrap, spread && styles.spread, align && { alignItems: align }];
  return <Column gap={gap} style={[row, style]} {...rest} />;
}

export function Divider() {
  return <View style={useCardStyles().divider} />;
}
