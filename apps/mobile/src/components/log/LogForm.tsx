import { dayOf, field, later, type LogEntry, logEntryPayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  confirm,
  FormChips,
  FormDate,
  FormText,
  IconButton,
  Notice,
  Screen,
  toast,
  useLeaveGuard,
} from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { useAppNavigation } from "@/navigation/routes";
import { LOG_LOOKS } from "./logTypes";

const typed = logEntryPayload.omit({ updatedAt: true });

/** The screen that writes a new entry, or changes or deletes the one given. */
export function LogForm({ entry }: { entry?: LogEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { queue, clock, newId } = useDevice();
  const [id] = useState(() => entry?.id ?? newId());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typed),
    defaultValues: entry ?? { date: dayOf(clock.now()), type: "note" as const, text: "" },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const leave = (message: string): void => {
    toast(message);
    allowLeaving();
    navigation.goBack();
  };

  const submit = handleSubmit(async (values) => {
    // Never before the version that it replaces, or a clock set back would make the edit lose.
    const updatedAt = later(clock.now().toISOString(), entry?.updatedAt ?? "");
    await queue.save("logEntry", id, { ...values, updatedAt });
    leave(t("common.saved"));
  });
  const save = useCommand(() => submit(), { toastErrors: false });
  const remove = useCommand(async () => {
    const question = { title: t("log.deleteQuestion"), message: t("log.deleteWarning") };
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true }))) return;
    await queue.remove("logEntry", id);
    leave(t("log.deleted"));
  });

  const types = field.logType.options.map((value) => ({ value, label: t(`log.types.${value}`), ...LOG_LOOKS[value] }));
  return (
    <Screen
      title={t(entry ? "log.editEntry" : "log.newEntry")}
      actions={entry && <IconButton icon={Trash} tone="danger" label={t("log.deleteEntry")} onPress={remove.run} />}
      footer={
        <>
          {!!save.error && <Notice tone="danger" message={save.error} />}
          <Button large label={t("common.save")} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      <Card>
        <FormChips control={control} name="type" label={t("log.type")} options={types} />
        <FormDate control={control} name="date" label={t("log.date")} />
        <FormText control={control} name="text" label={t("log.text")} multiline />
      </Card>
    </Screen>
  );
}
