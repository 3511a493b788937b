import { themedStyles } from '@/hooks/use-theme';

export const usePublicationStyles = themedStyles(() => ({
  /** Side by side where there is room, and stacked on a phone. */
  estimate: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  roadFigures: { flexShrink: 0 },
}));
