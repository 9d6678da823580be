import type { ReactNode } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { SaveFrame, type SaveFrameProps } from "./SaveFrame";

type FormScreenProps<Values extends FieldValues, Output> = Omit<SaveFrameProps, "dirty" | "onSave"> & {
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => Promise<unknown>;
};

/** A `SaveFrame` around a react-hook-form form: `onSave` gets its checked values. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  onSave,
  ...frame
}: FormScreenProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const save = (done: () => void): Promise<void> => form.handleSubmit((values) => onSave(values).then(done))();
  return <SaveFrame {...frame} dirty={isDirty} onSave={save} />;
}
