import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RefusalNotice } from "@/components/sync/RefusalNotice";
import { toast } from "@/components/ui";
import { SaveFrame, type SaveFrameProps } from "./SaveFrame";

type FormScreenProps<Values extends FieldValues, Output> = Omit<SaveFrameProps, "dirty" | "onSave"> & {
  form: UseFormReturn<Values, unknown, Output>;
  /** The queued record that it edits, to say why the server refused it. */
  recordId?: string;
  onSave: (values: Output) => Promise<unknown>;
};

/** A `SaveFrame` around a react-hook-form form: `onSave` gets its checked values. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  recordId,
  onSave,
  children,
  ...frame
}: FormScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  // The field at fault may be a picker, which takes no focus, and may have scrolled out of view.
  const sayWhy = (): void => toast(t("kit.checkFields"), "warning");
  const save = (done: () => void): Promise<void> => form.handleSubmit((values) => onSave(values).then(done), sayWhy)();
  return (
    <SaveFrame {...frame} dirty={isDirty} onSave={save}>
      {!!recordId && <RefusalNotice recordId={recordId} />}
      {children}
    </SaveFrame>
  );
}
