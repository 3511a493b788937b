import { junctionSiteEndpoints } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Empty } from '@/components/shared';
import { useMayCall } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';
import { useMapStyles } from './styles/map.styles';

export function FirstJunctionPrompt() {
  const { t } = useTranslation(['map', 'common']);
  const styles = useMapStyles();
  const mayAdd = useMayCall(junctionSiteEndpoints.create);
  return (
    <View style={styles.prompt}>
      {mayAdd ? (
        <Empty icon="git-network-outline" title={t('firstJunction')} hint={t('firstJunctionHint')}>
          <View style={styles.promptActions}>
            <Button needsServer icon="add" label={t('addJunction')} onPress={() => go('JunctionSetup')} />
            <Button needsServer variant="outline" label={t('common:screens.Import')} onPress={() => go('Import')} />
          </View>
        </Empty>
      ) : (
        <Empty icon="map-outline" title={t('noNetwork')} hint={t('noNetworkHint')} />
      )}
    </View>
  );
}
