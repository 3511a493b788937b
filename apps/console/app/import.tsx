import type { NetworkImport } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { ChooseFileCard, PreviewCards, ProgressCard } from '@/components/network/import-steps';
import { Button, Empty, Loaded, Notice, Page, RecordRow, Row } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { go } from '@/hooks/use-go';
import { useNetworkImport } from '@/hooks/use-network-import';

export function ImportScreen() {
  const { t } = useTranslation(['network', 'common']);
  const format = useFormat();
  const { fileName, read, upload, choose, confirm, save, drop } = useNetworkImport();
  const cancel = { variant: 'outline', label: t('common:cancel'), onPress: drop } as const;

  function step({ state, progress, preview, failure }: NetworkImport) {
    switch (state) {
      case 'reading':
      case 'saving':
        return (
          <ProgressCard label={t(`import.${state}`)} share={progress}>
            {state === 'reading' && <Button {...cancel} />}
          </ProgressCard>
        );
      case 'ready':
        return (
          <>
            <PreviewCards preview={preview!} />
            <Row>
              <Button grow label={t('import.confirm')} action={confirm} onPress={save} />
              <Button grow {...cancel} />
            </Row>
          </>
        );
      case 'failed':
        return <Notice tone="danger" icon="alert-circle-outline" text={format.phrase(failure!)} />;
      case 'done':
        return (
          <Empty
            icon="checkmark"
            tone="good"
            title={t('import.done')}
            hint={preview?.junctionsAdded ? t('import.doneHint') : undefined}
          >
            <Button label={t('import.openMap')} onPress={() => go('Map')} />
          </Empty>
        );
    }
  }

  return (
    <Page title={t('common:screens.Import')}>
      {read && <RecordRow icon="document-outline" title={fileName ?? ''} />}
      {read && <Loaded read={read}>{step}</Loaded>}
      {(!read || read.error || read.data?.state === 'failed') && <ChooseFileCard action={upload} onChoose={choose} />}
    </Page>
  );
}
