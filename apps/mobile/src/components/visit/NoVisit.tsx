import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui";
import { useAppNavigation } from "@/navigation/routes";

/** For a screen whose visit or physician is gone, as after a browser's Back or Reload. */
export function NoVisit({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Stethoscope}
      title={title ?? t("visit.noneOpen")}
      action={{ label: t("visit.toToday"), onPress: () => navigation.popTo("Home", { screen: "Today" }) }}
    />
  );
}
