import { useState, type ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Chips } from "./Chips";
import { DateField, type DateFieldProps } from "./DateField";
import { Field, type FieldProps } from "./Field";
import type { Option } from "./option";
import { MultiSelectField, SelectField, type MultiSelectFieldProps, type SelectFieldProps } from "./SelectField";
import { SwitchField, type SwitchFieldProps } from "./SwitchField";
import { TextField, type TextFieldProps } from "./TextField";

/** A field's props, with react-hook-form's `control` and `name` in place of its value, handler and error. */
type Bound<Props, Values extends FieldValues, Output> = Omit<
  Props,
  "value" | "onChange" | "error" | "ref" | "onBlur"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

/** `TextField` in a form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<TextFieldProps, Values, Output>): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={field.value ?? ""}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

// A whole number takes no separator, since "1,000" could be one or a thousand.
function readNumber(text: string, decimal: boolean): number | null {
  const typed = text.trim();
  if (typed === "") return null;
  const form = decimal ? /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/ : /^[-+]?\d+$/;
  return form.test(typed) ? Number(typed.replace(",", ".")) : NaN;
}

/** A number in a form: `null` when empty. `decimal` takes a point or a comma, and `signed` gives a keypad with a minus. */
export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  decimal = false,
  signed,
  ...props
}: Bound<TextFieldProps & { decimal?: boolean; signed?: boolean }, Values, Output>): ReactNode {
  const { t } = useTranslation();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState("");
  const value: number | null = field.value ?? null;
  const unreadable =
    fieldState.error && (Number.isNaN(value) || (value === null && fieldState.error.type === "invalid_type"));
  return (
    <TextField
      keyboardType={signed ? "numbers-and-punctuation" : decimal ? "decimal-pad" : "number-pad"}
      {...props}
      ref={ref}
      // The text stays as typed unless the form has set another number.
      value={Object.is(readNumber(typed, decimal), value) ? typed : String(value ?? "")}
      onChange={(text) => {
        setTyped(text);
        field.onChange(readNumber(text, decimal));
      }}
      onBlur={field.onBlur}
      error={
        unreadable
          ? t(decimal || value === null ? "kit.enterNumber" : "kit.enterWholeNumber")
          : fieldState.error?.message
      }
    />
  );
}

/** `SwitchField` in a form. */
export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<SwitchFieldProps, Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchField {...props} value={field.value ?? false} onChange={field.onChange} />;
}

/** `DateField` in a form. */
export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<DateFieldProps, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return <DateField {...props} value={field.value ?? ""} onChange={field.onChange} error={fieldState.error?.message} />;
}

/** `SelectField` in a form; `clearable` lets it go back to `null`. */
export function FormSelect<Values extends FieldValues, Output>({
  control,
  name,
  clearable,
  ...props
}: Bound<SelectFieldProps<string> & { clearable?: boolean }, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...props}
      value={field.value}
      onChange={field.onChange}
      onClear={clearable ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}

/** `MultiSelectField` in a form. */
export function FormMultiSelect<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<MultiSelectFieldProps<string>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiSelectField
      {...props}
      value={field.value ?? []}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** Labelled `Chips` in a form, for a choice among a few. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...props
}: Bound<FieldProps & { options: readonly Option[] }, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...props} error={fieldState.error?.message}>
      <Chips<string> label={props.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
