import Users from "lucide-react-native/icons/users";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";
import { useMe } from "@/hooks/device";

export function NoReps(): ReactNode {
  const { t } = useTranslation();
  const hint = t(useMe().role === "admin" ? "reports.addReps" : "reports.askForReps");
  return <EmptyState icon={Users} title={t("reports.noReps")} message={hint} />;
}
