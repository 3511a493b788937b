// What the navigator is showing, for the parts that sit outside it: the rail, the desk's map and the dock.
import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';
import { create } from 'zustand';
import type { Section } from '@/app/navigation/routes';

export const navigator = createNavigationContainerRef<ParamListBase>();

interface OpenScreens {
  section: Section;
  /** The id of the record whose detail is on top. */
  recordId?: string;
}

export const useOpenScreens = create<OpenScreens>(() => ({ section: 'Map' }));
