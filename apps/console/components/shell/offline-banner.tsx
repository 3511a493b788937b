import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useConnection, useOffline } from '@/stores/connection';
import { useShellStyles } from './styles/shell.styles';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useShellStyles();
  const format = useFormat();
  const { top } = useSafeAreaInsets();
  const offline = useOffline();
  const updatedAt = useConnection((state) => (offline ? state.updatedAt : undefined));
  if (!offline) return null;
  return (
    <View role="alert" style={[styles.offline, { paddingTop: top + 6 }]}>
      <Icon name="cloud-offline-outline" size={16} tone="onTone" />
      <Text variant="control" tone="onTone">
        {updatedAt ? t('offline', { time: format.time(updatedAt) }) : t('offlineWithoutData')}
      </Text>
    </View>
  );
}
