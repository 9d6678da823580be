import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "@/theme";
import { Field, useFieldStyles, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, "style" | "onChange" | "onChangeText" | "secureTextEntry"> {
  value: string;
  onChange: (text: string) => void;
  /** Hides the text, with a button that reveals it. */
  password?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled text input. It takes TextInput's props too: `multiline`, `inputMode`, `autoComplete`. */
export function TextField({
  label,
  hint,
  error,
  password,
  onChange,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={[styles.box, !!error && styles.invalid, focused && styles.focused, input.readOnly && styles.locked]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          {...(password && { secureTextEntry: !revealed, autoCapitalize: "none", autoCorrect: false })}
          {...input}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {password && (
          <IconButton
            variant="plain"
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? "kit.hidePassword" : "kit.showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

/** A search box with a clear button; its `label` is its placeholder. */
export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: Pick<TextFieldProps, "label" | "value" | "onChange" | "autoFocus">): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, styles.search, focused && styles.focused]}>
      <Search size={18} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, styles.searchInput]}
      />
      {value !== "" && (
        <IconButton variant="plain" icon={X} label={t("kit.clearSearch")} onPress={() => onChange("")} />
      )}
    </View>
  );
}
