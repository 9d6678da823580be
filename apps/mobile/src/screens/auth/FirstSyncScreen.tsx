import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Hero, Notice, ProgressRing, Screen, Text } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useSignOut } from "@/hooks/signOut";
import { useSyncStatus } from "@/hooks/sync";
import { formatNumber, translateSentence } from "@/i18n";

export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const signOut = useSignOut();
  const { syncing, error, checkpoint } = useSyncStatus((status) => status);
  const { received, remaining } = checkpoint;
  return (
    <Screen
      title={t("common.appName")}
      footer={
        <>
          {!!error && (
            <Button large icon={RefreshCw} label={t("common.retry")} busy={syncing} onPress={() => void sync.now()} />
          )}
          <Button variant="plain" label={t("account.signOut")} onPress={signOut.run} />
        </>
      }
    >
      <Hero
        overline={t("sync.firstOverline")}
        title={t("sync.firstTitle")}
        aside={<ProgressRing label={t("sync.firstOverline")} ratio={received / (received + remaining)} />}
      >
        <Card>
          <Text variant="label">{t("sync.received", { records: formatNumber(received) })}</Text>
          <Text muted>{t("sync.firstExplanation")}</Text>
        </Card>
      </Hero>
      {!!error && <Notice tone="warning" title={translateSentence(error)} message={t("sync.willResume")} />}
    </Screen>
  );
}
