import DateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useCallback, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { formatDay } from "@/i18n";
import { useTheme } from "@/theme";
import { Button } from "./Button";
import type { MomentFieldProps } from "./DateField";
import { PickerField } from "./Field";
import { Sheet } from "./Sheet";

const PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** The phones' date and time field: Android's own dialog, or iOS's picker in a sheet. */
export function MomentField({ mode, value, onChange, min, max, ...field }: MomentFieldProps): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const close = useCallback(() => setDraft(null), []);

  const open = (): void => {
    Keyboard.dismiss();
    const today = format(Date.now(), PATTERNS.date);
    const nearestDay = min && today < min ? min : max && today > max ? max : today;
    if (mode === "date") setDraft(parseISO(value || nearestDay));
    else setDraft(value ? parseISO(`${today}T${value}`) : new Date());
  };
  const choose = (moment: Date): void => {
    close();
    onChange(format(moment, PATTERNS[mode]));
  };
  const range = { minimumDate: min ? parseISO(min) : undefined, maximumDate: max ? parseISO(max) : undefined };

  return (
    <>
      <PickerField
        {...field}
        icon={mode === "date" ? Calendar : Clock}
        shown={value && mode === "date" ? formatDay(value) : value}
        onPress={open}
      />
      {draft &&
        (Platform.OS === "android" ? (
          <DateTimePicker
            {...range}
            mode={mode}
            is24Hour
            value={draft}
            onValueChange={(_, moment) => choose(moment)}
            onDismiss={close}
          />
        ) : (
          <Sheet
            open
            title={field.label}
            onClose={close}
            footer={<Button large label={t("common.done")} onPress={() => choose(draft)} />}
          >
            <DateTimePicker
              {...range}
              mode={mode}
              display={mode === "date" ? "inline" : "spinner"}
              accentColor={tones.primary.ink}
              value={draft}
              onValueChange={(_, moment) => setDraft(moment)}
              style={styles.picker}
            />
          </Sheet>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
