import type { Physician } from "@fieldvisit/shared";
import type { ComponentProps, ReactNode } from "react";
import { type PillProps, Row } from "@/components/ui";
import { i18n } from "@/i18n";
import { initialsOf } from "@/lib/initials";

const TONES = { pending: "warning", approved: "success", rejected: "danger", merged: "neutral" } as const;

export function physicianStatusPill({ status, mergedInto }: Physician): PillProps {
  const shown = mergedInto ? "merged" : status;
  return { label: i18n.t(`physicians.status.${shown}`), tone: TONES[shown] };
}

export const physicianDetail = ({ specialty, institution, city }: Physician): string =>
  [specialty, institution, city].filter(Boolean).join(" · ");

type PhysicianRowProps = Partial<ComponentProps<typeof Row>> & { physician: Physician };

/** A physician in a list, with a pill unless approved. Any of `Row`'s props replaces what it would show. */
export function PhysicianRow({ physician, pill, ...row }: PhysicianRowProps): ReactNode {
  return (
    <Row
      icon={initialsOf(physician.name)}
      title={physician.name}
      detail={physicianDetail(physician)}
      detailLines={2}
      pill={pill ?? (physician.status === "approved" ? undefined : physicianStatusPill(physician))}
      {...row}
    />
  );
}
