import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, radius, space } from "@/theme";
import type { Option } from "./option";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedProps<Value extends string> {
  label: string;
  options: readonly Pick<Option<Value>, "value" | "label">[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs inside a screen, for two to four views of one thing. */
export function Segmented<Value extends string>({ label, options, value, onChange }: SegmentedProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" centered muted tone={selected ? "primary" : undefined}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  segment: {
    flexGrow: 1,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: space.md,
    borderRadius: radius.field - 3,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.card },
}));
