import type { ReactNode } from "react";
import { View } from "react-native";
import { makeStyles, radius, space } from "@/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A labelled switch; the whole line is its target. */
export function SwitchField({ label, hint, value, onChange, disabled }: SwitchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.line}
    >
      <View style={styles.texts}>
        <Text variant="label" muted={disabled}>
          {label}
        </Text>
        {!!hint && (
          <Text variant="detail" muted>
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
  texts: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: "flex-end", backgroundColor: tones.primary.ink },
  disabled: { opacity: 0.4 },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: tones.primary.onInk },
}));
