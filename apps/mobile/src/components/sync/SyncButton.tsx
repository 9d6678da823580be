import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, toast } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { translateSentence } from "@/i18n";

export function SyncButton(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const { run, busy } = useCommand(async () => {
    await sync.now();
    const { error } = sync.status.getState();
    if (error) toast(translateSentence(error), "warning");
  });
  return <IconButton icon={RefreshCw} label={t("sync.sync")} busy={busy} onPress={run} />;
}
