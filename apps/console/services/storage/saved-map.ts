// The live map's last view, kept on the device so that a console started offline still has its roads.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { decodeColourTile, decodeRoadTile } from '@traffic/core/map';
import { useSession } from '@/stores/session';
import type { LoadedTile, MapLayer } from '../api/map-tiles';
import { storageKeys } from './keys';

const MOST_BYTES = 600_000;

type SavedTile = { layer: MapLayer; roads: string; colours: string };

const toBase64 = (bytes: Uint8Array) => btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
const fromBase64 = (text: string) => Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));

export async function saveMap(tiles: readonly LoadedTile[]): Promise<void> {
  const total = tiles.reduce((sum, { bytes }) => sum + bytes.roads.length + bytes.colours.length, 0);
  if (total > MOST_BYTES || !useSession.getState().token) return;
  const saved = tiles.map(({ layer, bytes }): SavedTile => ({
    layer,
    roads: toBase64(bytes.roads),
    colours: toBase64(bytes.colours),
  }));
  await AsyncStorage.setItem(storageKeys.map, JSON.stringify(saved));
}

export async function loadSavedMap(): Promise<LoadedTile[]> {
  const saved = JSON.parse((await AsyncStorage.getItem(storageKeys.map)) ?? '[]') as SavedTile[];
  return saved.map(({ layer, roads, colours }) => {
    const bytes = { roads: fromBase64(roads), colours: fromBase64(colours) };
    return { layer, bytes, roads: decodeRoadTile(bytes.roads), colours: decodeColourTile(bytes.colours) };
  });
}
