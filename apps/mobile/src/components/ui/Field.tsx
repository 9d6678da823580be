import type { LucideIcon } from "lucide-react-native";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { translateSentence } from "@/i18n";
import { inputText, makeStyles, radius, space, useTheme } from "@/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export interface FieldProps {
  label: string;
  hint?: string;
  /** An English sentence from a schema or the server; it is translated here. */
  error?: string;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" style={styles.words}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="detail" tone="danger" role="alert" aria-live="polite" style={styles.words}>
          {translateSentence(error)}
        </Text>
      ) : (
        !!hint && (
          <Text variant="detail" muted style={styles.words}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

interface PickerFieldProps extends FieldProps {
  /** What is chosen, or "" for nothing. */
  shown: string;
  placeholder?: string;
  icon: LucideIcon;
  disabled?: boolean;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that opens a picker when pressed. */
export function PickerField({
  shown,
  placeholder,
  icon: Icon,
  disabled,
  onPress,
  onClear,
  ...field
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useFieldStyles();
  const value = shown || (placeholder ?? t("kit.choose"));
  return (
    <Field {...field}>
      <View style={[styles.box, !!field.error && styles.invalid, disabled && styles.locked]}>
        <Touchable
          label={t("kit.chosen", { label: field.label, value })}
          disabled={disabled}
          onPress={onPress}
          style={styles.picker}
        >
          <Text numberOfLines={3} style={[styles.pickerText, !shown && styles.placeholder]}>
            {value}
          </Text>
          <Icon size={20} color={colors.muted} />
        </Touchable>
        {onClear && !!shown && !disabled && (
          <IconButton icon={X} variant="plain" label={t("kit.clearField", { label: field.label })} onPress={onClear} />
        )}
      </View>
    </Field>
  );
}

export const useFieldStyles = makeStyles(({ colors, tones }) => ({
  field: { gap: 6 },
  words: { paddingHorizontal: space.xs },
  box: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: tones.primary.ink,
    boxShadow: `0 0 0 1px ${tones.primary.ink}, 0 0 0 4px ${tones.primary.tint}`,
  },
  invalid: { borderColor: tones.danger.ink },
  locked: { backgroundColor: colors.well, borderColor: colors.hairline },
  input: {
    ...inputText,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.md,
    color: colors.text,
  },
  multiline: { minHeight: 104, textAlignVertical: "top" },
  picker: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
  pickerText: { ...inputText, flex: 1 },
  placeholder: { color: colors.muted },
  search: { minHeight: 48, paddingLeft: space.lg, borderColor: colors.hairline },
  searchInput: { paddingLeft: space.sm },
}));
