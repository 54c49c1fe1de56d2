import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

interface ListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem(item: Item): ReactElement | null;
  /** Tells unlike rows apart, such as headings and cards. */
  kindOf?(item: Item): string;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  /** No gap between rows. */
  dense?: boolean;
  /** The list goes back to its top when this changes, such as a filter. */
  restartOn?: unknown;
}

/** The room at the end lets the last row scroll clear of a toast. */
const PADDING = { paddingHorizontal: 16, paddingBottom: 88 };
const DRAW_DISTANCE = 150;
/** FlashList keeps a layout for every item that it is given, so it gets more only as the user scrolls. */
const INITIAL_ITEM_LIMIT = 200;
const FROM_THE_TOP = { disabled: true };

/** A layout event can arrive after its row was removed, and FlashList throws on the outdated index. */
function ListCell({ onLayout, index: _index, ...props }: ViewProps & { index: number }) {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}

/** Draws only the rows in view, however many there are. */
export function List<Item>(props: ListProps<Item>) {
  const { items, keyOf, renderItem, kindOf, header, footer, empty, dense, restartOn } = props;
  // The rows beyond the viewport mount in a later render, after the visible ones are shown.
  const drawDistance = useDeferredValue(DRAW_DISTANCE, 0);
  const [itemLimit, setItemLimit] = useState(INITIAL_ITEM_LIMIT);
  const hasMoreItems = items.length > itemLimit;
  const data = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop();
  }, [restartOn]);
  return (
    <FlashList
      ref={list}
      data={data}
      onEndReached={() => hasMoreItems && setItemLimit(itemLimit * 4)}
      onEndReachedThreshold={5}
      drawDistance={drawDistance}
      CellRendererComponent={ListCell}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item }) => <View className={dense ? undefined : 'pb-2'}>{renderItem(item)}</View>}
      ListHeaderComponent={<View className={header ? 'gap-3 py-3' : 'h-2'}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
