import { MAX_SCHEDULE_DAYS, type RepFigures } from "@fieldvisit/shared";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, KeyValue, ProgressBar, Row, Sheet, Stack, Text } from "@/components/ui";
import { formatDay, formatPeriod, formatTime } from "@/i18n";
import { initialsOf } from "@/lib/initials";
import { progressInWords } from "./figures";

function Schedule({ rep }: { rep: RepFigures }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const title = t("reports.scheduleOf", { name: rep.name });
  return (
    <>
      <Button
        variant="soft"
        icon={CalendarClock}
        label={t("reports.schedule")}
        spokenLabel={title}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} title={title} onClose={() => setOpen(false)}>
        {rep.schedule.length === 0 && (
          <Text muted>
            {rep.visits > 0 ? t("reports.scheduleTooLong", { days: MAX_SCHEDULE_DAYS }) : t("reports.noVisits")}
          </Text>
        )}
        {rep.schedule.map(({ date, firstStart, lastEnd, visits }) => (
          <KeyValue
            key={date}
            label={formatDay(date, "weekday")}
            value={t("reports.workday", { start: formatTime(firstStart), end: formatTime(lastEnd), count: visits })}
          />
        ))}
      </Sheet>
    </>
  );
}

/** One representative's objectives, each over its own period, and their working days. */
export function RepProgress({ rep }: { rep: RepFigures }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row
        bare
        icon={initialsOf(rep.name)}
        title={rep.name}
        detail={t("reports.covered", { count: rep.physiciansCovered })}
      />
      {rep.objectives.length === 0 && <Text muted>{t("reports.noObjectives")}</Text>}
      {rep.objectives.map(({ id, metric, achieved, target, periodStart, periodEnd }) => (
        <Stack key={id} gap="xs">
          <KeyValue label={t(`reports.metrics.${metric}`)} value={progressInWords(achieved, target)} />
          <ProgressBar
            label={t(`reports.metrics.${metric}`)}
            ratio={achieved / target}
            tone={achieved >= target ? "success" : "primary"}
          />
          <Text variant="caption" muted>
            {formatPeriod(periodStart, periodEnd)}
          </Text>
        </Stack>
      ))}
      <Schedule rep={rep} />
    </Card>
  );
}
