import type { ReactNode } from "react";
import type { FieldProps } from "./Field";
import { MomentField } from "./MomentField";

export interface DateFieldProps extends FieldProps {
  /** YYYY-MM-DD for a date, HH:mm for a time, or "" for none. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last day that the calendar offers. */
  min?: string;
  max?: string;
}

export type MomentFieldProps = DateFieldProps & { mode: "date" | "time" };

/** A calendar day, as YYYY-MM-DD, from the platform's own picker. */
export function DateField(props: DateFieldProps): ReactNode {
  return <MomentField {...props} mode="date" />;
}

/** A time of day, as HH:mm, from the platform's own picker. */
export function TimeField(props: Omit<DateFieldProps, "min" | "max">): ReactNode {
  return <MomentField {...props} mode="time" />;
}
