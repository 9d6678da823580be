import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { inputText, space, useTheme } from "@/theme";
import type { MomentFieldProps } from "./DateField";
import { Field, useFieldStyles } from "./Field";

/** The browser's own date or time input, which can be typed into and has a picker. */
export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps): ReactNode {
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...field}>
      <View style={[styles.box, !!field.error && styles.invalid, focused && styles.focused]}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={!!field.error}
          value={value}
          min={min}
          // With no maximum, the year takes six digits.
          max={mode === "date" ? (max ?? "9999-12-31") : undefined}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            fontFamily: inputText.fontFamily,
            fontSize: inputText.fontSize,
            flex: 1,
            minWidth: 0,
            padding: space.md,
            paddingLeft: space.lg,
            border: 0,
            background: "none",
            color: colors.text,
          }}
        />
      </View>
    </Field>
  );
}
