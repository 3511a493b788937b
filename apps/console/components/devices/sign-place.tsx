import type { Segment } from '@traffic/contract/network';
import { approachLabel } from '@traffic/core/graph';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RoadFinder } from '@/components/network/road-finder';
import { Button, FieldFrame, Sheet, Text } from '@/components/shared';
import type { useDeviceForm } from '@/hooks/use-device-form';
import { useFormat } from '@/hooks/use-format';

interface SignPlaceProps {
  segment: Segment | undefined;
  control: ReturnType<typeof useDeviceForm>['form']['control'];
  onChoose(segmentId: string): void;
}

/** A sign faces one direction of a road, so the direction is spelled out. */
export function SignPlace({ segment, control, onChoose }: SignPlaceProps) {
  const { t } = useTranslation('devices');
  const format = useFormat();
  const { field, fieldState } = useController({ control, name: 'segmentId' });
  const [finding, setFinding] = useState(false);
  return (
    <>
      <FieldFrame label={t('road')} hint={t('roadHint')} fieldRef={field.ref} error={fieldState.error?.message}>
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
