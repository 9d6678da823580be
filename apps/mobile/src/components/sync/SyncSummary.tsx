import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Inline, KeyValue, Notice, Section } from "@/components/ui";
import { usePendingCount, useSyncStatus } from "@/hooks/sync";
import { formatDateTime, formatNumber, translateSentence } from "@/i18n";
import { ConnectionBadge } from "./ConnectionBadge";
import { SyncButton } from "./SyncButton";

export function SyncSummary(): ReactNode {
  const { t } = useTranslation();
  const { error, online, checkpoint } = useSyncStatus((status) => status);
  const pending = usePendingCount();
  return (
    <Section title={t("sync.sync")}>
      <Card divided>
        <Inline spread>
          <ConnectionBadge />
          <SyncButton />
        </Inline>
        {!!checkpoint.lastSyncAt && (
          <KeyValue label={t("sync.lastSync")} value={formatDateTime(checkpoint.lastSyncAt)} />
        )}
        <KeyValue label={t("sync.waitingToSend")} value={formatNumber(pending)} />
      </Card>
      {!!error && (
        <Notice tone="warning" title={online ? translateSentence(error) : undefined} message={t("sync.keptOnDevice")} />
      )}
    </Section>
  );
}
