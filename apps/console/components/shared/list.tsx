import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Read } from '@/hooks/use-read';
import { Column } from './layout';
import { Empty, Loaded, type EmptyProps } from './states';
import { usePageStyles } from './styles/page.styles';

interface ListProps<Item> {
  read: Read<unknown>;
  /** What to show of the read, after any filter. */
  items: readonly Item[] | undefined;
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  empty: EmptyProps;
  /** These scroll with the list. */
  header?: ReactNode;
  footer?: ReactNode;
}

/** Fills a `<Page fill>`. It draws only the rows in view, and loads the next page of a paged read at its end. */
export function List<Item>({ read, items, keyOf, renderItem, empty, header, footer }: ListProps<Item>) {
  const styles = usePageStyles();
  return (
    <FlashList
      data={items ?? []}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={[styles.reading, styles.listItem]}>{renderItem(item)}</View>}
      ListHeaderComponent={header ? <Column style={[styles.reading, styles.listItem]}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.reading}>{footer}</Column> : null}
      ListEmptyComponent={
        <View style={styles.readingWidth}>
          <Loaded read={read}>{() => <Empty {...empty} />}</Loaded>
        </View>
      }
      onEndReached={read.loadMore}
      // New records arrive at the top, where they must be seen rather than scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      // A list of plain text has nothing else to take the keyboard's focus and scroll it.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.listContent}
    />
  );
}
