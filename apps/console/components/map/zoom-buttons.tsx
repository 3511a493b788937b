import { useTranslation } from 'react-i18next';
import { Column, IconButton } from '@/components/shared';
import type { MapCamera } from '@/hooks/use-map-camera';

export function ZoomButtons({ camera }: { camera: MapCamera }) {
  const { t } = useTranslation('map');
  return (
    <Column gap={6}>
      <IconButton icon="add" label={t('zoomIn')} onPress={() => camera.zoomBy(1)} />
      <IconButton icon="remove" label={t('zoomOut')} onPress={() => camera.zoomBy(-1)} />
    </Column>
  );
}
