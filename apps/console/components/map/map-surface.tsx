// The phone's map: Google's, or the plain view when there is no key or its tiles do not come.
import Constants from 'expo-constants';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { GoogleSurface } from './google-surface';
import { PlainSurface } from './plain-surface';
import type { SurfaceProps } from './surface-props';

const TILE_PATIENCE_MS = 15_000;

// Android crashes if Google's map is mounted without a key.
const hasGoogleKey = (): boolean => Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;

export function MapSurface(props: SurfaceProps) {
  const [tiles, setTiles] = useState<'awaited' | 'loaded' | 'missing'>(() => (hasGoogleKey() ? 'awaited' : 'missing'));

  useEffect(() => {
    if (tiles !== 'awaited') return;
    const patience = setTimeout(() => setTiles('missing'), TILE_PATIENCE_MS);
    return () => clearTimeout(patience);
  }, [tiles]);

  return tiles === 'missing' ? (
    <PlainSurface {...props} />
  ) : (
    <GoogleSurface {...props} onLoaded={() => setTiles('loaded')} />
  );
}
