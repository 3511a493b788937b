// The supervisor's decision on the estimate in view.
import { isForecastStale } from '@traffic/contract/analysis';
import { publicationEndpoints, type PublicationReview } from '@traffic/contract/publication';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Empty, Notice, RecordRow, Row } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { EstimateCards } from './estimate-cards';

export function EstimateReview({ review }: { review: PublicationReview }) {
  const { t } = useTranslation('publication');
  const format = useFormat();
  const now = useNow();
  const [confirming, setConfirming] = useState(false);
  const publish = useAction(publicationEndpoints.decide, { success: t('statuses.published') });
  const withhold = useAction(publicationEndpoints.decide, {
    success: t('statuses.withheld'),
    onDone: () => setConfirming(false),
  });

  const { summary, latest } = review;
  const issuedAt = summary?.issuedAt;
  const stale = review.stale || (issuedAt !== undefined && isForecastStale(Date.parse(issuedAt), now));
  const somethingIsPublic = latest?.status === 'published';
  const sendWithhold = () => withhold.run({ body: { status: 'withheld', issuedAt } });

  return (
    <>
      {summary ? (
        <>
          <RecordRow
            icon="megaphone-outline"
            title={t('review')}
            subtitle={t('issued', {
              time: format.time(summary.issuedAt),
              share: format.percent(summary.measuredShare),
            })}
            badge={stale ? { label: t('stale'), tone: 'caution' } : { label: t('fresh'), tone: 'good' }}
          />
          {stale && <Notice text={t('staleHint')} />}
          <EstimateCards summary={summary} />
        </>
      ) : (
        <Empty icon="time-outline" title={t('noForecast')} hint={t('noForecastHint')} />
      )}
      <Row>
        {/* Left enabled when stale: the server's clock decides, and its refusal says why. */}
        <Button
          grow
          label={t('publish')}
          action={publish}
          disabled={!summary}
          onPress={() => publish.run({ body: { status: 'published', issuedAt } })}
        />
        <Button
          grow
          variant="outline"
          label={t('withhold')}
          action={withhold}
          disabled={!summary && !somethingIsPublic}
          onPress={somethingIsPublic ? () => setConfirming(true) : sendWithhold}
        />
      </Row>
      <ConfirmSheet
        title={t('takeDown')}
        message={t('takeDownHint')}
        confirmLabel={t('withhold')}
        open={confirming}
        action={withhold}
        onConfirm={sendWithhold}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
