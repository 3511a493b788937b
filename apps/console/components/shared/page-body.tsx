import { useDeferredValue, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { usePageStyles } from './styles/page.styles';

export interface PageBodyProps {
  /** The children fill the page and scroll by themselves, as a List or a map does. */
  fill?: boolean;
  children?: ReactNode;
}

export function PageBody({ fill, children }: PageBodyProps) {
  const styles = usePageStyles();
  // The header answers the click at once. The body follows in slices, which leave the console responsive.
  const ready = useDeferredValue(true, false);
  if (!ready) return null;
  if (fill) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent} tabIndex={0}>
      <View style={[styles.reading, styles.stack]}>{children}</View>
    </ScrollView>
  );
}
