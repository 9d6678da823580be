import type { LucideIcon } from "lucide-react-native";
import type { Tone } from "@/theme";

/** One choice of chips, a segmented control or a select field. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  /** A second line in a select field, which is searched too. */
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  disabled?: boolean;
}

/** Removes `value`, or adds it last, so that the order of choosing is kept. */
export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
