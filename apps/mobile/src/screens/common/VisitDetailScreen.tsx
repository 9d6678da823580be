import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/ui";

export function VisitDetailScreen(): ReactNode {
  const { t } = useTranslation();
  return <Screen title={t("sections.Visits")} />;
}
