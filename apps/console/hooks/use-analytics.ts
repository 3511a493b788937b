// What the Analytics screen is asking about, and the answer.
import {
  analyticsEndpoints,
  directions,
  exportFileName,
  rangeFaultOf,
  type DayRange,
  type ReportQuery,
  type ReportSubject,
} from '@traffic/contract/analytics';
import { corridorEndpoints, type CorridorDetail } from '@traffic/contract/corridors';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFile } from '@/services/export/save-file';
import { feedback } from '@/services/feedback';
import { useAction } from './use-action';
import { useFormat, useLanguage } from './use-format';
import { useNow } from './use-now';
import { useRead } from './use-read';

const FIRST_RANGE_DAYS = 7;
const REFRESH_MS = 5 * 60_000;

export const daysUpTo = (today: string, days: number): DayRange => ({
  from: dayjs(today)
    .subtract(days - 1, 'day')
    .format('YYYY-MM-DD'),
  to: today,
});

export interface RoadChoice {
  kind: ReportSubject['kind'];
  corridorId?: string;
  segmentId?: string;
  direction: ReportQuery['direction'];
}

/** A one-way corridor has a road to report on in one direction only. */
const directionsOf = ({ segmentIds, stops }: CorridorDetail) =>
  directions.filter((direction) => (direction === 'outbound' ? segmentIds.length > 0 : stops[0]!.inboundSec !== null));

export function useAnalytics(opened: Pick<RoadChoice, 'corridorId' | 'segmentId'>) {
  const { t } = useTranslation('analytics');
  const language = useLanguage();
  const today = useFormat().toWallTime(useNow(REFRESH_MS)).slice(0, 10);
  const [range, setRange] = useState(() => daysUpTo(today, FIRST_RANGE_DAYS));
  const [changes, setChanges] = useState<Partial<RoadChoice>>({});

  const corridors = useRead(corridorEndpoints.list);
  const asked: RoadChoice = {
    kind: opened.segmentId ? 'segment' : 'corridor',
    corridorId: opened.corridorId ?? corridors.data?.[0]?.id,
    segmentId: opened.segmentId,
    direction: 'outbound',
    ...changes,
  };
  const id = asked.kind === 'corridor' ? asked.corridorId : asked.segmentId;
  const onCorridor = asked.kind === 'corridor' && id !== undefined;
  const corridor = useRead(corridorEndpoints.get, { params: { id: id ?? '' } }, { enabled: onCorridor });
  const drivable = onCorridor && corridor.data ? directionsOf(corridor.data) : [];
  const choice = { ...asked, direction: drivable.length === 1 ? drivable[0]! : asked.direction };
  const rangeFault = rangeFaultOf(range.from, range.to);
  const params = { kind: choice.kind, id: id ?? '' };
  const query = { ...range, direction: choice.direction };
  const report = useRead(
    analyticsEndpoints.report,
    { params, query },
    { enabled: id !== undefined && !rangeFault && !corridor.isLoading, everyMs: REFRESH_MS },
  );

  const exporting = useAction(analyticsEndpoints.exportCsv, {
    onDone: (csv) =>
      void saveFile(exportFileName(report.data!, language), 'text/csv', csv).catch(() =>
        feedback.error(t('exportFailed')),
      ),
  });

  return {
    corridors,
    stops: corridor.data?.stops,
    isOneWay: drivable.length === 1,
    choice,
    choose: (change: Partial<RoadChoice>) => setChanges({ ...changes, ...change }),
    hasRoad: id !== undefined,
    today,
    range,
    setRange,
    rangeFault,
    report,
    exporting,
    exportCsv: () => exporting.run({ params, query: { ...query, language } }),
  };
}
