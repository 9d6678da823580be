import { failedOps, visitsOpenElsewhere } from "@fieldvisit/device";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm, Notice } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { formatDateTime } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

/** What needs the rep's attention before the route does. */
export function TodayNotices(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { queue } = useDevice();
  const count = useDeviceQuery(failedOps).data?.length ?? 0;
  const elsewhere = useDeviceQuery(visitsOpenElsewhere).data ?? [];
  const discard = useCommand(async (visitId: string) => {
    const question = { title: t("visit.discard.question"), message: t("today.elsewhereWarning"), destructive: true };
    if (await confirm({ ...question, confirmLabel: t("sync.discard") })) await queue.remove("visit", visitId);
  });
  return (
    <>
      {count > 0 && (
        <Notice
          tone="danger"
          title={t("today.failed", { count })}
          message={t("today.failedDetail")}
          action={{ label: t("today.openSettings"), onPress: () => navigation.navigate("Settings") }}
        />
      )}
      {elsewhere.map(({ id, physicianName, startedAt }) => (
        <Notice
          key={id}
          tone="warning"
          icon={MonitorSmartphone}
          title={t("today.elsewhere")}
          message={t("today.elsewhereDetail", {
            name: physicianName ?? t("today.unknownPhysician"),
            time: formatDateTime(startedAt),
          })}
          action={{ label: t("visit.discard.action"), onPress: () => discard.run(id) }}
        />
      ))}
    </>
  );
}
