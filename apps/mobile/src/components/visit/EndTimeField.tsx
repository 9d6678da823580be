import { endAtTime } from "@fieldvisit/device";
import { millisecondsInMinute } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Chips, Section, TimeField } from "@/components/ui";
import { useDraft } from "@/hooks/openVisit";
import { formatDateTime, formatDuration } from "@/i18n";

const USUAL_MINUTES = [5, 15, 30];

/** When a visit that was left open really ended: a usual length, now, or a time. Gives null for a time that cannot be. */
export function EndTimeField({ onChange }: { onChange: (endedAt: Date | null) => void }): ReactNode {
  const { t } = useTranslation();
  const startedAt = useDraft((draft) => draft.startedAt);
  const [entry, setEntry] = useState<{ time: string; chip?: string; invalid?: boolean }>({ time: "" });
  const options = [
    ...USUAL_MINUTES.map((minutes) => minutes * millisecondsInMinute).map((length) => ({
      value: String(length),
      label: t("visit.leftOpen.after", { duration: formatDuration(length) }),
    })),
    { value: "now", label: t("visit.leftOpen.now") },
  ];
  const choose = (chip: string): void => {
    const endedAt = chip === "now" ? new Date() : new Date(Date.parse(startedAt) + Number(chip));
    setEntry({ chip, time: lightFormat(endedAt, "HH:mm") });
    onChange(endedAt);
  };
  const type = (time: string): void => {
    const endedAt = endAtTime(startedAt, time, new Date());
    setEntry({ time, invalid: time !== "" && !endedAt });
    onChange(endedAt);
  };
  return (
    <Section title={t("visit.leftOpen.when")}>
      <Chips label={t("visit.leftOpen.when")} options={options} value={entry.chip} onChange={choose} />
      <TimeField
        label={t("visit.leftOpen.time")}
        hint={t("visit.leftOpen.started", { time: formatDateTime(startedAt) })}
        error={entry.invalid ? t("visit.leftOpen.invalid") : undefined}
        value={entry.time}
        onChange={type}
      />
    </Section>
  );
}
