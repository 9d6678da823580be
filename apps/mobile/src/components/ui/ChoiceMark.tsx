import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, radius, useTheme } from "@/theme";

/** The circle of a radio or the square of a checkbox. The row around it carries the role and the state. */
export function ChoiceMark({ choice, checked }: { choice: "radio" | "checkbox"; checked: boolean }): ReactNode {
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.mark, choice === "radio" && styles.radio, checked && styles.marked]}>
      {checked && <Check size={15} strokeWidth={3} color={tones.primary.onInk} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  mark: {
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.outline,
    alignItems: "center",
    justifyContent: "center",
  },
  radio: { borderRadius: radius.pill },
  marked: { backgroundColor: tones.primary.ink, borderColor: tones.primary.ink },
}));
