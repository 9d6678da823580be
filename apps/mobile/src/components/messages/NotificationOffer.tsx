import { useQuery } from "@tanstack/react-query";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { notifications } from "@/lib/notifications";

/** Asks from a tap and with a reason, since a browser ignores any other request and iOS allows only one. */
export function NotificationOffer(): ReactNode {
  const { t } = useTranslation();
  const canAsk = useQuery({ queryKey: ["canAskToNotify"], queryFn: notifications.canAsk });
  const ask = useCommand(() => notifications.ask().then(() => canAsk.refetch()));
  if (!canAsk.data) return null;
  return (
    <Notice
      icon={Bell}
      message={t("messages.notifyQuestion")}
      action={{ label: t("messages.notifyAction"), onPress: ask.run }}
    />
  );
}
