import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CityMap } from '@/components/map/city-map';
import type { CityMapProps } from '@/components/map/map-props';
import { PageBody } from '@/components/shared/page-body';
import { useIsDesk } from '@/hooks/use-theme';
import { useNetworkStyles } from './styles/network.styles';

/** Fills a `<Page fill>` with a map and a panel that scrolls: beside the map on the desk, and below it on the phone. */
export function MapWithPanel({ map, children }: { map: CityMapProps; children: ReactNode }) {
  const styles = useNetworkStyles();
  const isDesk = useIsDesk();
  const mapPart = (
    <View key="map" style={isDesk ? styles.mapBeside : styles.mapAbove}>
      <CityMap {...map} />
    </View>
  );
  const panel = (
    <View key="panel" style={isDesk ? styles.panelBeside : styles.panelBelow}>
      <PageBody>{children}</PageBody>
    </View>
  );
  return (
    <View style={isDesk ? styles.sideBySide : styles.stacked}>{isDesk ? [panel, mapPart] : [mapPart, panel]}</View>
  );
}
