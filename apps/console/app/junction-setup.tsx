import { junctionSiteEndpoints } from '@traffic/contract/network';
import { useTranslation } from 'react-i18next';
import { JunctionEditor } from '@/components/network/junction-editor';
import { Loaded, Loading, Page } from '@/components/shared';
import { useRead } from '@/hooks/use-read';

export function JunctionSetupScreen({ id }: { id?: string }) {
  const { t } = useTranslation(['network', 'common']);
  const read = useRead(junctionSiteEndpoints.get, { params: { id: id ?? '' } }, { enabled: id !== undefined });
  // The form is filled once, so it must not start from a cached copy that is about to be replaced.
  const refreshing = read.isFetching && !read.isFetchedAfterMount;
  return (
    <Page fill title={t(id ? 'common:screens.JunctionSetup' : 'junction.new')} eyebrow={read.data?.name}>
      {!id ? (
        <JunctionEditor />
      ) : refreshing ? (
        <Loading />
      ) : (
        <Loaded read={read}>{(site) => <JunctionEditor key={site.id} site={site} />}</Loaded>
      )}
    </Page>
  );
}
