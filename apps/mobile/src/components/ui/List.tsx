import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { ScreenPaused } from "./Screen";

const Gap = (): ReactNode => <View style={styles.gap} />;

/** On a paused screen, the value stays as it was last seen. */
function useLastSeen<Value>(value: Value): Value {
  const [seen, setSeen] = useState(value);
  if (!use(ScreenPaused) && seen !== value) setSeen(value);
  return seen;
}

/** A FlashList with the screen's margins and a gap between rows. Use it in `<Screen scroll={false}>`. */
export function List<Item>(latest: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  // Each render measures every row, which would hold up the visit's taps.
  const props = useLastSeen(latest);
  const [scrolled, setScrolled] = useState(false);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Every row drawn ahead delays the screen, so few are until it is scrolled.
      drawDistance={scrolled ? 250 : 50}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={props.ListHeaderComponent ? styles.header : undefined}
      // On by default, which would hide rows that a search or a sync puts at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      onScroll={(event) => {
        setScrolled(true);
        props.onScroll?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  header: { paddingBottom: space.md, gap: space.md },
  gap: { height: space.sm },
});
