import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Pill } from "@/components/ui";
import { useIsOnline, usePendingCount } from "@/hooks/sync";

export function ConnectionBadge(): ReactNode {
  const { t } = useTranslation();
  const online = useIsOnline();
  const count = usePendingCount();
  const state = t(online ? "sync.online" : "sync.offline");
  const settled = online && count === 0;
  return (
    <View role="status" testID="connection-badge">
      <Pill
        dot
        tone={settled ? "success" : "warning"}
        label={settled ? state : t("sync.withPending", { state, count })}
      />
    </View>
  );
}
