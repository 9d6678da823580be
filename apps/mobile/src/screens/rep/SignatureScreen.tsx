import { visitBrief } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui";
import { DraftScope } from "@/components/visit/DraftScope";
import { NoVisit } from "@/components/visit/NoVisit";
import { SignatureForm } from "@/components/visit/SignatureForm";
import { useDeviceQuery } from "@/hooks/device";
import { useOpenVisit } from "@/hooks/openVisit";

export function SignatureScreen(): ReactNode {
  const { t } = useTranslation();
  const physicianId = useOpenVisit(({ draft }) => (draft?.deliveries.length ? draft.physicianId : ""));
  const day = useOpenVisit(({ draft }) => draft?.localDate ?? "");
  // The visit has read this already.
  const brief = useDeviceQuery(visitBrief, physicianId, day).data;
  const nothing = (
    <Screen title={t("visit.signature.title")}>
      {!physicianId && <NoVisit title={t("visit.signature.nothing")} />}
    </Screen>
  );
  if (!physicianId || brief === undefined) return nothing;
  return (
    <DraftScope fallback={nothing}>
      <SignatureForm physicianName={brief?.physician.name ?? ""} />
    </DraftScope>
  );
}
