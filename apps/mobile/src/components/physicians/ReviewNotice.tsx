import type { PhysicianCard } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useAppNavigation } from "@/navigation/routes";

/** What a physician's status means, unless it is approved. */
export function ReviewNotice({ physician, successor }: PhysicianCard): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, mergedInto, reviewReason: reason } = physician;
  if (status === "approved") return null;
  if (status === "pending") return <Notice tone="warning" message={t("physicians.review.pending")} />;

  const message = [
    reason && t("physicians.review.reason", { reason }),
    t(mergedInto ? "physicians.review.visitsMoved" : "physicians.review.visitsKept"),
  ]
    .filter(Boolean)
    .join("\n");
  if (!mergedInto) return <Notice tone="danger" title={t("physicians.review.rejected")} message={message} />;
  return (
    <Notice
      title={successor ? t("physicians.review.merged", { name: successor.name }) : t("physicians.review.mergedUnknown")}
      message={message}
      action={
        successor && {
          label: t("physicians.review.openSuccessor"),
          onPress: () => navigation.replace("Physician", { physicianId: successor.id }),
        }
      }
    />
  );
}
