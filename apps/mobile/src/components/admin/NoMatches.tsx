import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";

export function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return <EmptyState icon={Search} title={t("kit.noMatches")} />;
}
