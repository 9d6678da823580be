import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, confirm, IconButton, Notice, Screen, toast, useLeaveGuard } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useAppNavigation } from "@/navigation/routes";

export interface SaveFrameProps {
  title: string;
  subtitle?: string;
  saveLabel?: string;
  savedMessage?: string;
  dirty: boolean;
  /** Calls `done` once it has saved. What it throws is shown above the button. */
  onSave: (done: () => void) => Promise<void>;
  /** Where a save leads, if not back. */
  onSaved?: () => void;
  /** Adds a delete button, which asks first. */
  deletion?: { question: string; warning?: string; run: () => Promise<unknown> } | false;
  children: ReactNode;
}

/** A pushed screen that edits something. It goes back once saved, and asks before typed input is lost. */
export function SaveFrame({
  saveLabel,
  savedMessage,
  dirty,
  onSave,
  onSaved,
  deletion,
  ...screen
}: SaveFrameProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowLeaving = useLeaveGuard(dirty);
  const leave = (message: string, next?: () => void): void => {
    toast(message);
    allowLeaving();
    if (next) next();
    else navigation.goBack();
  };
  const save = useCommand(() => onSave(() => leave(savedMessage ?? t("common.saved"), onSaved)), {
    toastErrors: false,
  });
  const remove = useCommand(async () => {
    if (!deletion) return;
    const question = { title: deletion.question, message: deletion.warning };
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true }))) return;
    await deletion.run();
    leave(t("common.deleted"));
  });
  return (
    <Screen
      {...screen}
      actions={deletion && <IconButton icon={Trash} tone="danger" label={t("common.delete")} onPress={remove.run} />}
      footer={
        <>
          {!!save.error && <Notice tone="danger" message={save.error} />}
          <Button large label={saveLabel ?? t("common.save")} busy={save.busy} onPress={save.run} />
        </>
      }
    />
  );
}
