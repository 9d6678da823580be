import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { makeStyles, radius, space, useTheme } from "@/theme";
import type { Option } from "./option";
import { Inline } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps extends Omit<Option, "value" | "detail"> {
  checked?: boolean;
  role?: "checkbox" | "radio" | "button";
  onPress: () => void;
}

/** One chip: a filter that is on or off, or with `role="button"` a suggestion. */
export function Chip({
  label,
  icon,
  tone = "primary",
  checked = false,
  role = "checkbox",
  disabled,
  onPress,
}: ChipProps): ReactNode {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const { ink, onInk } = tones[tone];
  const color = checked ? onInk : colors.muted;
  // A chip keeps its width when chosen, so that its neighbours stay under the thumb.
  const Icon = icon && (checked ? Check : icon);
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === "button" ? undefined : checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, checked && { backgroundColor: ink, borderColor: ink }, disabled && styles.disabled]}
    >
      {Icon && <Icon size={16} strokeWidth={2.5} color={color} />}
      <Text variant="label" style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipsProps<Value extends string> {
  /** The group's spoken name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Wrapping chips, of which one is chosen. */
export function Chips<Value extends string>({ label, options, value, onChange }: ChipsProps<Value>): ReactNode {
  return (
    <Inline role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          {...option}
          role="radio"
          checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    maxWidth: "100%",
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  disabled: { opacity: 0.5 },
}));
