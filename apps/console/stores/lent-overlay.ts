// On the desk, a record draws on the live map beside it in place of a map of its own.
import { createContext } from 'react';
import { create } from 'zustand';
import type { MapOverlay } from '@/components/map/map-props';

/** True for screens that have the live map beside them. */
export const BesideMapContext = createContext(false);

export const useLentOverlay = create<{ overlay?: MapOverlay }>(() => ({}));
