import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type ViewStyle,
} from "react-native";
import { GUTTER, ROW_HEIGHT } from "../../constants/spacing";
import { useBottomInset } from "../../contexts/BottomInsetContext";

/** A drag hides the keyboard, and the first tap on a row opens that row. */
function renderScrollView({
  onScrollBeginDrag,
  ...props
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={(event) => {
        Keyboard.dismiss();
        onScrollBeginDrag?.(event);
      }}
    />
  );
}

function useContentPadding(): ViewStyle {
  return { paddingLeft: GUTTER, paddingRight: GUTTER, paddingBottom: useBottomInset() + GUTTER };
}

export function ScreenScroll({ children }: { children: ReactNode }): ReactNode {
  return renderScrollView({
    style: styles.scroll,
    contentContainerStyle: useContentPadding(),
    children,
  });
}

type ListProps<Item> = {
  items: Item[];
  getKey: (item: NoInfer<Item>, index: number) => string;
  renderItem(item: Item, index: number): ReactElement;
  /** The list returns to its top when this changes. */
  query?: string;
  /** Follows the items, or takes their place when there are none. */
  footer?: ReactElement;
};

export function ScreenList<Item>({
  items,
  getKey,
  renderItem,
  query,
  footer,
}: ListProps<Item>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const [isScrolled, setIsScrolled] = useState(false);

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
      // LegendList leaves a gap above the footer of a list that has been emptied.
      ListEmptyComponent={footer}
      ListFooterComponent={items.length > 0 ? footer : undefined}
      renderScrollComponent={renderScrollView}
      estimatedItemSize={ROW_HEIGHT}
      // Each keystroke redraws every mounted row, so rows off the screen wait for a scroll.
      drawDistance={isScrolled ? 4 * ROW_HEIGHT : 0}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      showImmediately
      recycleItems
      style={styles.scroll}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 } });
