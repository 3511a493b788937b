// How the operator left the live map, so that it comes back the same after a visit to another page.
import type { MapLevel } from '@traffic/contract/map';
import type { MapView } from '@traffic/core/map';
import { create } from 'zustand';
import { useSession } from './session';

export const useLiveMapMemory = create<{ level: MapLevel; view?: MapView }>(() => ({ level: 'meso' }));

useSession.subscribe(({ token }) => token || useLiveMapMemory.setState(useLiveMapMemory.getInitialState(), true));
