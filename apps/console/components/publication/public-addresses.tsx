import { urlOf } from '@traffic/contract/client';
import { publicationEndpoints, type PublicationRecord } from '@traffic/contract/publication';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CopyableValue, RecordCard, Sheet } from '@/components/shared';
import { useAccount } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useSession } from '@/stores/session';

export function PublicAddresses({ latest }: { latest: PublicationRecord | null }) {
  const { t } = useTranslation('publication');
  const format = useFormat();
  const serverUrl = useSession((session) => session.serverUrl);
  const input = { params: { tenantId: useAccount().tenant.id } };
  const [open, setOpen] = useState(false);
  const showing = latest?.status === 'published' ? latest.issuedAt : null;
  const { publicPage, publicJson, publicGeoJson } = publicationEndpoints;
  return (
    <>
      <RecordCard
        icon="globe-outline"
        tone={showing ? 'good' : 'quiet'}
        title={t('addresses')}
        subtitle={showing ? t('showing', { time: format.dateTime(showing) }) : t('showingNothing')}
        facts={`${t('page')} · JSON · GeoJSON`}
        link={t('copy', { ns: 'common' })}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title={t('addresses')}
        open={open}
        onClose={() => setOpen(false)}
        closeLabel={t('close', { ns: 'common' })}
      >
        <CopyableValue label={t('page')} value={urlOf(serverUrl, publicPage, input)} />
        <CopyableValue label="JSON" value={urlOf(serverUrl, publicJson, input)} />
        <CopyableValue label="GeoJSON" value={urlOf(serverUrl, publicGeoJson, input)} />
      </Sheet>
    </>
  );
}
