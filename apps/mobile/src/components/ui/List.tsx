import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";

const Gap = (): ReactNode => <View style={styles.gap} />;

/** A FlashList with the screen's margins and a gap between rows. Use it in `<Screen scroll={false}>`. */
export function List<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // A browser's default is twice a phone's, and every row drawn ahead delays the screen.
      drawDistance={250}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={props.ListHeaderComponent ? styles.header : undefined}
      // On by default, which would hide rows that a search or a sync puts at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl },
  header: { paddingBottom: space.md, gap: space.md },
  gap: { height: space.sm },
});
