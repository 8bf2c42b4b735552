import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { GUTTER, ROW_HEIGHT } from "../../constants/spacing";
import { useBottomInset } from "../../contexts/BottomInsetContext";

function useScrollProps(): Pick<
  ScrollViewProps,
  "style" | "contentContainerStyle" | "keyboardDismissMode" | "keyboardShouldPersistTaps"
> {
  return {
    style: styles.scroll,
    contentContainerStyle: { paddingHorizontal: GUTTER, paddingBottom: useBottomInset() + GUTTER },
    keyboardDismissMode: "on-drag",
    // The first tap on a row opens it, and does not only hide the keyboard.
    keyboardShouldPersistTaps: "handled",
  };
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  return <ScrollView {...useScrollProps()}>{children}</ScrollView>;
}

type ListProps<Item> = {
  items: Item[];
  getKey: (item: NoInfer<Item>) => string;
  renderItem(item: Item, index: number): ReactElement;
  /** The list returns to its top when this changes. */
  query?: string;
};

export function ScreenList<Item>({ items, getKey, renderItem, query }: ListProps<Item>): ReactNode {
  const listRef = useRef<LegendListRef>(null);

  useEffect(() => {
    if ((listRef.current?.getState().scroll ?? 0) > 0) {
      void listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [query]);

  return (
    <LegendList
      ref={listRef}
      data={items}
      // A row's corners depend on its neighbours, so rows render again when the list changes.
      extraData={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems
      {...useScrollProps()}
    />
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 } });
