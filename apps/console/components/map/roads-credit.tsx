import { networkEndpoints } from '@traffic/contract/network';
import { openStreetMap } from '@traffic/core/text';
import { Linking } from 'react-native';
import { Text, Touchable } from '@/components/shared';
import { useFormat } from '@/hooks/use-format';
import { useRead } from '@/hooks/use-read';
import { useMapStyles } from './styles/map.styles';

export function RoadsCredit({ rightPx }: { rightPx: number }) {
  const styles = useMapStyles();
  const credit = useFormat().phrase(openStreetMap.credit);
  if (!useRead(networkEndpoints.summary).data?.fromOpenStreetMap) return null;
  return (
    <Touchable
      role="link"
      label={credit}
      onPress={() => void Linking.openURL(openStreetMap.licenceUrl)}
      style={[styles.credit, { right: rightPx }]}
    >
      <Text variant="secondary" maxFontSizeMultiplier={1} style={styles.creditText}>
        {credit}
      </Text>
    </Touchable>
  );
}
