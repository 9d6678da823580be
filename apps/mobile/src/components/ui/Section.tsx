import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "@/theme";
import type { Action } from "./Button";
import { Inline } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SectionProps {
  title: string;
  /** A muted note, such as a count: at the right, unless an action is there. */
  note?: string;
  action?: Omit<Action, "icon">;
  children?: ReactNode;
}

/** A small, spaced uppercase label over its children, which stand 8 apart. With no children it is just the label. */
export function Section({ title, note, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <Inline spread style={styles.label}>
        <Text variant="overline" muted role="heading" aria-level={2}>
          {title}
        </Text>
        {!!note && (
          <Text variant="caption" muted style={action && styles.besideTitle}>
            {note}
          </Text>
        )}
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Inline>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  label: { paddingHorizontal: space.xs, paddingTop: space.sm, paddingBottom: 2 },
  besideTitle: { flexGrow: 1 },
  action: {
    justifyContent: "center",
    alignItems: "flex-end",
    maxWidth: "100%",
    marginVertical: -10,
    borderRadius: radius.tile,
  },
});
