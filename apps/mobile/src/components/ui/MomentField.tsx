import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState, type ReactNode } from "react";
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
  const close = (): void => setDraft(null);

  const choose = (moment: Date): void => {
    close();
    onChange(format(moment, PATTERNS[mode]));
  };
  const range = { minimumDate: min ? parseISO(min) : undefined, maximumDate: max ? parseISO(max) : undefined };
  const open = (): void => {
    Keyboard.dismiss();
    const today = format(Date.now(), PATTERNS.date);
    const nearestDay = min && today < min ? min : max && today > max ? max : today;
    const start = parseISO(
      mode === "date" ? value || nearestDay : `${today}T${value || format(Date.now(), PATTERNS.time)}`,
    );
    if (Platform.OS === "ios") return setDraft(start);
    // As a component, the dialog would jump back to its first value whenever the screen rendered.
    DateTimePickerAndroid.open({
      ...range,
      mode,
      is24Hour: true,
      value: start,
      onValueChange: (_, moment) => choose(moment),
    });
  };

  return (
    <>
      <PickerField
        {...field}
        icon={mode === "date" ? Calendar : Clock}
        shown={value && mode === "date" ? formatDay(value) : value}
        onPress={open}
      />
      {draft && (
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
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
