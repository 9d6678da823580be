import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, confirm, IconButton, Notice, Screen, toast, useLeaveGuard } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useAppNavigation } from "@/navigation/routes";

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
  /** Adds a delete button, which asks first. */
  deletion?: { question: string; warning?: string; run: () => Promise<unknown> } | false;
  children: ReactNode;
}

/** A pushed form. It goes back once saved, shows a failure above Save, and asks before typed input is lost. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSave,
  deletion,
  children,
  ...header
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowLeaving = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const leave = (message: string): void => {
    toast(message);
    allowLeaving();
    navigation.goBack();
  };
  const submit = form.handleSubmit(async (values) => {
    await onSave(values);
    leave(t("common.saved"));
  });
  const save = useCommand(() => submit(), { toastErrors: false });
  const remove = useCommand(async () => {
    if (!deletion) return;
    const question = { title: deletion.question, message: deletion.warning };
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true }))) return;
    await deletion.run();
    leave(t("common.deleted"));
  });
  return (
    <Screen
      {...header}
      actions={deletion && <IconButton icon={Trash} tone="danger" label={t("common.delete")} onPress={remove.run} />}
      footer={
        <>
          {!!save.error && <Notice tone="danger" message={save.error} />}
          <Button large label={t("common.save")} busy={save.busy} onPress={save.run} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
