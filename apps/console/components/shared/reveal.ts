import type { Text } from 'react-native';

/** A ref for a field's error. Only the web has a way to scroll any element into view. */
export const revealBesideFocus: ((error: Text | null) => void) | undefined = undefined;
