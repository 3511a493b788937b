import { drawnRoadSchema, networkEndpoints, type Segment } from '@traffic/contract/network';
import { lineLengthM, type LonLat } from '@traffic/core/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, LeaveGuard, Notice, Row, SwitchField, Text } from '@/components/shared';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import type { RoadSketch } from '@/hooks/use-road-sketch';
import { useZodForm } from '@/hooks/use-zod-form';
import { feedback } from '@/services/feedback';
import { PlaceInput } from './place-input';
import { RoadFields } from './road-fields';

const schema = drawnRoadSchema.omit({ points: true });
const MOST_LENGTHS_LISTED = 6;

interface RoadDrawingProps {
  sketch: RoadSketch;
  onTypedPoint(point: LonLat): void;
  onFinished(): void;
}

export function RoadDrawing({ sketch: { points, undo }, onTypedPoint, onFinished }: RoadDrawingProps) {
  const { t } = useTranslation('network');
  const format = useFormat();
  const [triedToSave, setTriedToSave] = useState(false);
  const form = useZodForm(schema, { roadName: '', roadClass: 'secondary', twoWay: false, joinsCrossings: true });

  function announce(segments: Segment[]) {
    const listed = segments.slice(0, MOST_LENGTHS_LISTED).map(({ lengthM }) => format.distance(lengthM));
    const lengths = [...listed, ...(segments.length > listed.length ? ['…'] : [])].join(', ');
    feedback.success(t('draw.created', { count: segments.length, lengths }));
    onFinished();
  }
  const draw = useAction(networkEndpoints.drawRoad, { form, onDone: announce });

  function save() {
    setTriedToSave(true);
    return form.handleSubmit((facts) => points.length >= 2 && draw.run({ body: { ...facts, points } }))();
  }

  return (
    <>
      <Row spread>
        <Column grow gap={0}>
          <Text variant="heading" role="heading">
            {t('draw.title')}
          </Text>
          <Text variant="secondary" role="status">
            {points.length > 0
              ? t('draw.progress', { count: points.length, length: format.distance(lineLengthM(points)) })
              : t('draw.hint')}
          </Text>
        </Column>
        <Button
          variant="outline"
          icon="arrow-undo-outline"
          label={t('draw.undo')}
          disabled={points.length === 0}
          onPress={undo}
        />
      </Row>
      <PlaceInput button={{ icon: 'add', label: t('draw.addPoint') }} onEnter={onTypedPoint} />
      <RoadFields control={form.control} showDefaults />
      <SwitchField control={form.control} name="twoWay" label={t('draw.twoWay')} />
      <SwitchField
        control={form.control}
        name="joinsCrossings"
        label={t('draw.joinsCrossings')}
        hint={t('draw.joinsCrossingsHint')}
      />
      {triedToSave && points.length < 2 && <Notice tone="danger" text={t('draw.tooFewPoints')} />}
      <Row>
        <Button grow label={t('draw.save')} action={draw} onPress={save} />
        <Button grow variant="outline" label={t('draw.discard')} onPress={onFinished} />
      </Row>
      <LeaveGuard control={form.control} alsoUnsaved={points.length > 0} />
    </>
  );
}
