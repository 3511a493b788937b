import { deviceEndpoints } from '@traffic/contract/devices';
import { junctionEndpoints } from '@traffic/contract/junctions';
import { useTranslation } from 'react-i18next';
import { RsmpEditor } from '@/components/rsmp/rsmp-editor';
import { Loaded, Page } from '@/components/shared';
import { useRead } from '@/hooks/use-read';

export function RsmpSetupScreen({ junctionId }: { junctionId: string }) {
  const { t } = useTranslation();
  const junctionRead = useRead(junctionEndpoints.get, { params: { id: junctionId } });
  const controllerRead = useRead(deviceEndpoints.list, { query: { junctionId, kind: 'controller' } });
  return (
    <Page title={t('screens.RsmpSetup')} eyebrow={junctionRead.data?.name}>
      <Loaded read={junctionRead}>
        {(junction) => (
          <Loaded read={controllerRead}>
            {(controllers) => {
              const device = controllers.find(({ protocol }) => protocol === 'rsmp');
              return <RsmpEditor key={device?.id} junction={junction} device={device} />;
            }}
          </Loaded>
        )}
      </Loaded>
    </Page>
  );
}
