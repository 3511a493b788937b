// Floats over every tab while something is pending: a strategy applying, a priority in force.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Column, Icon, Text, Touchable } from '@/components/shared';
import { usePriorityDock } from '@/hooks/use-priority-dock';
import { useStrategyDock } from '@/hooks/use-strategy-dock';
import { usePalette } from '@/hooks/use-theme';
import { useShellStyles } from './styles/shell.styles';

const MOST_EXPANDED = 5;

export function Dock({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const palette = usePalette();
  const [expanded, setExpanded] = useState(false);
  const items = [...useStrategyDock(), ...usePriorityDock()];
  const first = items[0];
  if (!first) return null;

  return (
    <View role="status" style={[styles.dock, { borderColor: palette[first.tone] }, style]}>
      <Column grow gap={0}>
        {items.slice(0, expanded ? MOST_EXPANDED : 1).map(({ key, icon, tone, title, detail, onPress }) => (
          <Touchable key={key} label={`${title}, ${detail}`} onPress={() => onPress()} style={styles.dockItem}>
            <Icon name={icon} tone={tone} />
            <Column grow gap={0}>
              <Text variant="control" tone={tone} numberOfLines={1}>
                {title}
              </Text>
              <Text variant="strong" numberOfLines={1}>
                {detail}
              </Text>
            </Column>
            {items.length === 1 && <Icon name="chevron-forward" size={18} />}
          </Touchable>
        ))}
      </Column>
      {items.length > 1 && (
        <Touchable
          label={t('showMore')}
          aria-expanded={expanded}
          onPress={() => setExpanded(!expanded)}
          style={styles.dockToggle}
        >
          {!expanded && <Text variant="control">+{items.length - 1}</Text>}
          <Icon name={expanded ? 'chevron-down' : 'chevron-up'} size={18} />
        </Touchable>
      )}
    </View>
  );
}
