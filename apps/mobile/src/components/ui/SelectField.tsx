import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { PickerField, type FieldProps } from "./Field";
import { toggled, type Option } from "./option";
import { OptionSheet } from "./OptionSheet";

interface SelectBase<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  placeholder?: string;
  disabled?: boolean;
}

export interface SelectFieldProps<Value extends string> extends SelectBase<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

export interface MultiSelectFieldProps<Value extends string> extends SelectBase<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** A field that picks one option in a sheet, with a search when the list is long. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...field} icon={ChevronDown} shown={chosen?.label ?? ""} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          chosen={chosen ? [chosen.value] : []}
          onClose={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onChange(picked);
          }}
        />
      )}
    </>
  );
}

/** A field that picks any number of options in a sheet; the value keeps the order of choosing. */
export function MultiSelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: MultiSelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const shown = value.flatMap((chosen) => options.find((option) => option.value === chosen)?.label ?? []).join(", ");
  return (
    <>
      <PickerField {...field} icon={ChevronDown} shown={shown} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          multiple
          staysOpen
          title={field.label}
          options={options}
          chosen={value}
          onClose={close}
          onPick={(picked) => onChange(toggled(value, picked))}
          footer={<Button large label={t("common.done")} onPress={close} />}
        />
      )}
    </>
  );
}
