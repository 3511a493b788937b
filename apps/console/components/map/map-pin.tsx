import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/shared';
import { withOpacity } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import type { MapMarker } from './map-props';
import { usePinStyles } from './styles/pin.styles';

function Face({ marker: { tone, icon, text, prominent, distant } }: { marker: MapMarker }) {
  const styles = usePinStyles();
  const color = usePalette()[tone];
  if (!icon && !text) return <View style={[styles.ring, distant && styles.dot, { borderColor: color }]} />;
  return (
    <View style={prominent && [styles.halo, { backgroundColor: withOpacity(color, 0.2) }]}>
      <View style={[styles.disc, prominent && styles.largeDisc, { backgroundColor: color }]}>
        {icon ? (
          <Icon name={icon} size={prominent ? 17 : 13} tone="onTone" />
        ) : (
          <Text variant="badge" tone="onTone" maxFontSizeMultiplier={1}>
            {text}
          </Text>
        )}
      </View>
    </View>
  );
}

/** A marker, centred on its position on every surface. */
export function MapPin({ marker }: { marker: MapMarker }) {
  const styles = usePinStyles();
  const { label, caption, content, onPress } = marker;
  const face = content ?? <Face marker={marker} />;
  const isRing = !marker.icon && !marker.text && !content;
  return (
    <View style={[styles.pin, Boolean(caption) && styles.captioned]}>
      {onPress ? (
        // Hundreds of plain junctions would trap the Tab key. Their list is the way in by keyboard.
        <Pressable
          role="button"
          aria-label={label}
          tabIndex={isRing ? -1 : 0}
          hitSlop={10}
          onPress={() => onPress()}
          style={styles.target}
        >
          {face}
        </Pressable>
      ) : (
        <View role="img" accessible aria-label={label} style={styles.untouchable}>
          {face}
        </View>
      )}
      {caption ? (
        <View aria-hidden style={styles.caption}>
          <Text
            variant="label"
            tone={marker.tone === 'accent' ? 'text' : marker.tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {caption}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
