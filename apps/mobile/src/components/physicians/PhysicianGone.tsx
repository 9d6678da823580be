import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";

export function PhysicianGone(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={UserX} title={t("physicians.gone")} message={t("physicians.goneHint")} />;
}
