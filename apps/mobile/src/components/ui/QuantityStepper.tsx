import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { haptics } from "@/lib/haptics";
import { layout, makeStyles, radius, space, typeScale, useTextLength } from "@/theme";
import { IconButton } from "./IconButton";

interface QuantityStepperProps {
  /** Names the input; the buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
  /** Called when a press or a typed number would pass a limit, so that the owner can say why it stopped. */
  onLimit?: (limit: "min" | "max") => void;
}

/** Minus, a number that can be typed, and plus. It reports only whole numbers from `min` (1) to `max`. */
export function QuantityStepper({ label, value, min = 1, max, onChange, onLimit }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useTextLength(Math.max(48, String(max).length * 14));
  // What is being typed, which may for now be empty or below the minimum.
  const [typed, setTyped] = useState<string | null>(null);
  const [focused, setFocused] = useState(false);

  const request = (wanted: number): void => {
    const allowed = Math.min(max, Math.max(min, wanted));
    setTyped(null);
    if (allowed !== value) onChange(allowed);
    if (allowed === wanted) return;
    haptics.warning();
    onLimit?.(wanted > max ? "max" : "min");
  };
  const type = (text: string): void => {
    if (!/^\d*$/.test(text)) return;
    const wanted = Number(text);
    if (text !== "" && wanted >= min) request(wanted);
    if (wanted <= max) setTyped(text);
  };
  const finishTyping = (): void => {
    setFocused(false);
    if (typed && Number(typed) < min) request(Number(typed));
    setTyped(null);
  };

  // At a limit a button looks spent but still answers, so that the owner can explain.
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="soft"
        tone={value > min ? "primary" : "neutral"}
        label={t("kit.decrease", { label })}
        onPress={() => request(value - 1)}
      />
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={2}
        value={typed ?? String(value)}
        onChangeText={type}
        onFocus={() => setFocused(true)}
        onBlur={finishTyping}
        style={[styles.number, focused && styles.focused, { width }]}
      />
      <IconButton
        icon={Plus}
        variant={value < max ? "solid" : "soft"}
        tone={value < max ? "primary" : "neutral"}
        label={t("kit.increase", { label })}
        onPress={() => request(value + 1)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  stepper: { flexDirection: "row", alignItems: "center", gap: space.xs },
  number: {
    fontFamily: typeScale.title.fontFamily,
    fontSize: typeScale.title.fontSize,
    minHeight: layout.target,
    padding: 0,
    textAlign: "center",
    color: colors.text,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  focused: { borderWidth: 2, borderColor: tones.primary.ink },
}));
