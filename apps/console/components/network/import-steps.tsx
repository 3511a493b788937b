// The cards that an import passes through.
import { importModes, networkEndpoints, type ImportMode, type ImportPreview } from '@traffic/contract/network';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Facts, FieldFrame, Notice, Row, Segmented, Text } from '@/components/shared';
import type { ActionState } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { FILE_LIMIT_MB } from '@/hooks/use-network-import';
import { useRead } from '@/hooks/use-read';
import { placeText } from '@/utils/place-text';
import { NetworkTotals } from './network-totals';
import { useNetworkStyles } from './styles/network.styles';

export function ChooseFileCard({ action, onChoose }: { action: ActionState; onChoose(mode: ImportMode): unknown }) {
  const { t } = useTranslation('network');
  const [mode, setMode] = useState<ImportMode>('add');
  const hasRoads = Boolean(useRead(networkEndpoints.summary).data?.segments);
  const options = importModes.map((value) => ({ value, label: t(`import.${value}`) }));
  return (
    <Card label={t('import.file')}>
      <Text>{t('import.formats', { limit: FILE_LIMIT_MB })}</Text>
      {hasRoads && (
        <FieldFrame label={t('import.mode')} hint={t('import.modeHint')}>
          <Segmented label={t('import.mode')} options={options} value={mode} onChange={setMode} />
        </FieldFrame>
      )}
      <Button
        icon="folder-open-outline"
        label={t(action.pending ? 'import.uploading' : 'import.choose')}
        action={action}
        onPress={() => onChoose(mode)}
      />
    </Card>
  );
}

export function ProgressCard({ label, share, children }: { label: string; share: number; children?: ReactNode }) {
  const styles = useNetworkStyles();
  const format = useFormat();
  const percent = Math.round(share * 100);
  return (
    <Card>
      <Row spread>
        <Text variant="title">{label}</Text>
        <Text variant="secondary">{format.percent(share)}</Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.filled, { width: `${percent}%` }]} />
      </View>
      {children}
    </Card>
  );
}

const changeKinds = ['added', 'updated', 'unchanged', 'archived', 'junctionsAdded'] as const;

export function PreviewCards({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation('network');
  const format = useFormat();
  const { bounds, warnings } = preview;
  return (
    <>
      <Card label={t('import.inFile')}>
        <NetworkTotals {...preview} />
        {bounds && (
          <Text variant="secondary">
            {t('import.extent', {
              from: placeText([bounds[0], bounds[1]], 3),
              to: placeText([bounds[2], bounds[3]], 3),
            })}
          </Text>
        )}
      </Card>
      {warnings.map((warning) => (
        <Notice key={warning.en} text={format.phrase(warning)} />
      ))}
      <Card emphasised label={t('import.changes')}>
        <Facts
          facts={changeKinds
            .filter((kind) => kind === 'added' || preview[kind] > 0)
            .map((kind) => ({
              label: t(`import.${kind}`),
              value: format.number(preview[kind]),
              tone: kind === 'archived' ? 'danger' : undefined,
            }))}
        />
      </Card>
    </>
  );
}
