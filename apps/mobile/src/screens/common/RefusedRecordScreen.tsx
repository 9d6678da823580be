import { type PendingOp, refusedChange } from "@fieldvisit/device";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefusedCorrectionForm } from "@/components/record/RefusedCorrectionForm";
import { RefusedMessageForm, RefusedMovementForm } from "@/components/record/RefusedFieldForms";
import { RefusedVisitForm } from "@/components/record/RefusedVisitForm";
import { RecordLoader } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

function formFor(op: PendingOp): ReactNode {
  if (op.op === "delete") return null;
  if (op.entity === "visit") return <RefusedVisitForm op={op} />;
  if (op.entity === "visitCorrection") return <RefusedCorrectionForm op={op} />;
  if (op.entity === "message") return <RefusedMessageForm op={op} />;
  return op.entity === "stockMovement" && <RefusedMovementForm op={op} />;
}

export function RefusedRecordScreen({ route }: ScreenProps<"RefusedRecord">): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordLoader
      query={useDeviceQuery(refusedChange, route.params.opId)}
      title={t("correction.refused.title")}
      missing={{ icon: CloudCheck, title: t("correction.refused.gone") }}
    >
      {formFor}
    </RecordLoader>
  );
}
