// What the operator has to know before trusting the colours.
import { analysisEndpoints, isForecastStale } from '@traffic/contract/analysis';
import { trafficEndpoints } from '@traffic/contract/traffic';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { useOffline } from '@/stores/connection';
import { useMapStyles } from './styles/map.styles';

export function MapNotice(notice: ComponentProps<typeof Notice>) {
  return (
    <View style={useMapStyles().notice}>
      <Notice {...notice} />
    </View>
  );
}

/** A silent feed is not a clear road. */
export function FeedNotice() {
  const { t } = useTranslation('map');
  const format = useFormat();
  const offline = useOffline();
  const feed = useRead(trafficEndpoints.feedHealth).data;
  if (!feed || feed.state === 'live' || offline) return null;
  if (!feed.latestMinute) return <MapNotice tone="info" icon="hourglass-outline" text={t('feedWaiting')} />;
  return <MapNotice icon="pause-circle-outline" text={t('feedSilent', { time: format.time(feed.latestMinute) })} />;
}

export function ForecastNotice({ horizonMin }: { horizonMin: number }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const now = useNow();
  const issue = useRead(analysisEndpoints.forecasts, { query: { horizonMin: 0, limit: 1 } }).data;
  const label = t('forecastFor', { minutes: horizonMin });
  if (!issue) return <MapNotice tone="info" icon="time-outline" text={label} />;
  if (!issue.issuedAt) return <MapNotice icon="time-outline" text={t('noForecast')} />;

  const issuedAtMs = Date.parse(issue.issuedAt);
  if (issue.stale || isForecastStale(issuedAtMs, now)) {
    return (
      <MapNotice
        icon="alert-circle-outline"
        text={`${label} · ${t('staleSince', { time: format.time(issuedAtMs) })}`}
      />
    );
  }
  return (
    <MapNotice tone="info" icon="time-outline" text={`${label} · ${format.time(issuedAtMs + horizonMin * 60_000)}`} />
  );
}
