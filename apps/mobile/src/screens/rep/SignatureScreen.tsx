import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui";
import { DraftScope } from "@/components/visit/DraftScope";
import { NoVisit } from "@/components/visit/NoVisit";
import { physicianName } from "@/components/visit/OpenVisitBar";
import { SignatureForm } from "@/components/visit/SignatureForm";
import { useDeviceQuery } from "@/hooks/device";
import { useOpenVisit } from "@/hooks/openVisit";

export function SignatureScreen(): ReactNode {
  const { t } = useTranslation();
  const physicianId = useOpenVisit(({ draft }) => (draft?.deliveries.length ? draft.physicianId : ""));
  const name = useDeviceQuery(physicianName, physicianId).data;
  const nothing = (
    <Screen title={t("visit.signature.title")}>
      {!physicianId && <NoVisit title={t("visit.signature.nothing")} />}
    </Screen>
  );
  if (!physicianId || name === undefined) return nothing;
  return (
    <DraftScope fallback={nothing}>
      <SignatureForm physicianName={name ?? ""} />
    </DraftScope>
  );
}
