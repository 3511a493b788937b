import type { Segment } from '@traffic/contract/network';
import { approachLabel } from '@traffic/core/graph';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoadFinder } from '@/components/network/road-finder';
import { Button, FieldFrame, Sheet, Text } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';

interface SignPlaceProps {
  segment: Segment | undefined;
  error?: string;
  onChoose(segmentId: string): void;
}

/** A sign faces one direction of a road, so the direction is spelled out. */
export function SignPlace({ segment, error, onChoose }: SignPlaceProps) {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const [finding, setFinding] = useState(false);
  return (
    <>
      <FieldFrame label={t('road')} hint={t('roadHint')} error={error}>
        {segment && (
          <Text variant="title">
            {format.phrase(approachLabel({ name: segment.roadName, bearingDeg: segment.bearingDeg }))}
          </Text>
        )}
      </FieldFrame>
      <Button variant="outline" icon="search-outline" label={t('findRoad')} onPress={() => setFinding(true)} />
      <Sheet title={t('findRoad')} open={finding} onClose={() => setFinding(false)}>
        <RoadFinder
          hint={t('findRoadHint')}
          onChoose={({ segmentId }) => {
            setFinding(false);
            onChoose(segmentId);
          }}
        />
      </Sheet>
    </>
  );
}
