import { networkEndpoints, type NetworkSummary } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, LinkRow } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { go } from '@/hooks/use-go';
import { saveFile } from '@/services/export/save-file';
import { NetworkTotals } from './network-totals';

export function RoadsCard({ summary }: { summary: NetworkSummary }) {
  const { t } = useTranslation(['network', 'common']);
  const download = useAction(networkEndpoints.export, {
    onDone: (file) => void saveFile('network.geojson', networkEndpoints.export.download, file),
  });
  const hasRoads = summary.segments > 0;
  return (
    <Card label={t('common:screens.Roads')}>
      {hasRoads && (
        <>
          <NetworkTotals {...summary} />
          <Divider />
        </>
      )}
      <LinkRow
        icon="create-outline"
        title={t('common:screens.Roads')}
        subtitle={t('hub.roadsHint')}
        onPress={() => go('Roads')}
      />
      <LinkRow
        icon="cloud-upload-outline"
        title={t('common:screens.Import')}
        subtitle={t('hub.importHint')}
        onPress={() => go('Import')}
      />
      {hasRoads && (
        <LinkRow
          icon="document-text-outline"
          title={t('hub.export')}
          subtitle={t(download.pending ? 'hub.exporting' : 'hub.exportHint')}
          trailing={<Icon name="download-outline" size={18} tone="accent" />}
          disabled={download.disabled}
          onPress={() => download.run()}
        />
      )}
    </Card>
  );
}
