import { earlier, field, later } from "@fieldvisit/shared";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DateField, Inline, SelectField } from "@/components/ui";
import { useToday } from "@/hooks/time";
import { useTextLength } from "@/theme";
import { type Period, PERIOD_NAMES, periodAround, type PeriodName } from "./periods";
import { RepFilter } from "./RepFilter";

const isDay = (typed: string): boolean => field.day.safeParse(typed).success;

/** The period and representative that a team's screen is about, and the fields that choose them. */
export function useTeamFilters(): { filter: Period & { repId?: string }; fields: ReactNode } {
  const { t } = useTranslation();
  const today = useToday();
  const half = [styles.half, { flexBasis: useTextLength(136) }];
  const date = [styles.half, { flexBasis: useTextLength(150) }];
  const [name, setName] = useState<PeriodName | "custom">("month");
  const [typed, setTyped] = useState(() => periodAround("month", today));
  const [repId, setRepId] = useState<string>();
  // A date that is half typed counts as today until it is whole.
  const [first, second] = [isDay(typed.from) ? typed.from : today, isDay(typed.to) ? typed.to : today];
  const period =
    name === "custom" ? { from: earlier(first, second), to: later(first, second) } : periodAround(name, today);
  const options = [...PERIOD_NAMES, "custom" as const].map((value) => ({
    value,
    label: t(`reports.periods.${value}`),
  }));

  const fields = (
    <Inline>
      <View style={half}>
        <SelectField label={t("reports.period")} options={options} value={name} onChange={setName} />
      </View>
      <View style={half}>
        <RepFilter repId={repId} onChange={setRepId} />
      </View>
      {name === "custom" && (
        <Inline style={styles.whole}>
          <View style={date}>
            <DateField label={t("reports.from")} value={typed.from} onChange={(from) => setTyped({ ...typed, from })} />
          </View>
          <View style={date}>
            <DateField label={t("reports.to")} value={typed.to} onChange={(to) => setTyped({ ...typed, to })} />
          </View>
        </Inline>
      )}
    </Inline>
  );
  return { filter: { ...period, repId }, fields };
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1 }, whole: { width: "100%" } });
