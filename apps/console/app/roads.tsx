import { useTranslation } from 'react-i18next';
import { MapWithPanel } from '@/components/network/map-with-panel';
import { RoadDrawing } from '@/components/network/road-drawing';
import { RoadFinder } from '@/components/network/road-finder';
import { SegmentEditor } from '@/components/network/segment-editor';
import { Button, Loaded, Page } from '@/components/shared';
import { useRoadsScreen } from '@/hooks/use-roads-screen';

export function RoadsScreen({ segmentId }: { segmentId?: string }) {
  const { t } = useTranslation(['network', 'common']);
  const { overlay, sketch, drawing, chosen, scope, setScope, startDrawing, addTypedPoint, chooseRoad, finish } =
    useRoadsScreen(segmentId);
  return (
    <Page fill title={t('common:screens.Roads')}>
      <MapWithPanel map={{ ...overlay, label: t('roads.map') }}>
        {drawing ? (
          <RoadDrawing sketch={sketch} onTypedPoint={addTypedPoint} onFinished={finish} />
        ) : chosen ? (
          <Loaded read={chosen}>
            {({ segment, road }) => (
              <SegmentEditor
                key={segment.id}
                segment={segment}
                road={road}
                scope={scope}
                onScope={setScope}
                onClose={finish}
              />
            )}
          </Loaded>
        ) : (
          <>
            <Button icon="pencil-outline" label={t('roads.draw')} needsServer onPress={startDrawing} />
            <RoadFinder hint={t('roads.pick')} onChoose={chooseRoad} />
          </>
        )}
      </MapWithPanel>
    </Page>
  );
}
