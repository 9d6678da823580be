import { dayOf, field, later, type LogEntry, logEntryPayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/forms/FormScreen";
import { WithRecord } from "@/components/forms/WithRecord";
import { LOG_LOOKS } from "@/components/log/logTypes";
import { Card, FormChips, FormDate, FormText } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

const typed = logEntryPayload.omit({ updatedAt: true });

function LogForm({ entry }: { entry?: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const { queue, clock, newId } = useDevice();
  const [id] = useState(entry?.id ?? newId);
  const form = useForm({
    resolver: zodResolver(typed),
    defaultValues: entry ?? { date: dayOf(clock.now()), type: "note" as const, text: "" },
  });
  const { control } = form;
  // Never before the version that it replaces, or a clock set back would make the edit lose.
  const updatedAt = (): string => later(clock.now().toISOString(), entry?.updatedAt ?? "");
  const types = field.logType.options.map((value) => ({ value, label: t(`log.types.${value}`), ...LOG_LOOKS[value] }));
  return (
    <FormScreen
      title={t(entry ? "log.editEntry" : "log.newEntry")}
      form={form}
      recordId={id}
      onSave={(values) => queue.save("logEntry", id, { ...values, updatedAt: updatedAt() })}
      deletion={
        entry && {
          question: t("log.deleteQuestion"),
          warning: t("log.deleteWarning"),
          run: () => queue.remove("logEntry", id),
        }
      }
    >
      <Card>
        <FormChips control={control} name="type" label={t("log.type")} options={types} />
        <FormDate control={control} name="date" label={t("log.date")} />
        <FormText control={control} name="text" label={t("log.text")} multiline />
      </Card>
    </FormScreen>
  );
}

export function LogEntryScreen({ route }: ScreenProps<"LogEntry">): ReactNode {
  return (
    <WithRecord collection="logEntries" id={route.params?.entryId}>
      {(entry) => <LogForm entry={entry} />}
    </WithRecord>
  );
}
