import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tinted, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { useCardStyles } from './styles/card.styles';
import { Text } from './text';

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** A link Button. */
  children?: ReactNode;
}

/** A tinted line that explains a condition, such as a stale forecast. */
export function Notice({ text, tone = 'caution', icon = 'information-circle-outline', children }: NoticeProps) {
  const styles = useCardStyles();
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={[styles.notice, tinted(usePalette()[tone])]}>
      <Icon name={icon} size={18} tone={tone} />
      <Text variant="control" tone={tone} style={styles.noticeText}>
        {text}
      </Text>
      {children}
    </View>
  );
}
