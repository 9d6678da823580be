import type { ImportReply } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, KeyValue, Text } from "@/components/ui";
import { formatNumber } from "@/i18n";

const IGNORED_ROWS_NAMED = 10;

export function ImportCounts({ reply }: { reply: ImportReply }): ReactNode {
  const { t } = useTranslation();
  const { invalidRows, ignoredRows } = reply;
  const named = ignoredRows.slice(0, IGNORED_ROWS_NAMED).join(", ");
  return (
    <>
      <Card divided testID="import-counts">
        <KeyValue label={t("erp.counts.created")} value={formatNumber(reply.created)} />
        <KeyValue label={t("erp.counts.updated")} value={formatNumber(reply.updated)} />
        <KeyValue label={t("erp.counts.unchanged")} value={formatNumber(reply.unchanged)} />
        {invalidRows > 0 && (
          <KeyValue
            tone="danger"
            label={t(reply.saved ? "erp.skipped" : "erp.counts.invalidRows")}
            value={formatNumber(invalidRows)}
          />
        )}
      </Card>
      {ignoredRows.length > 0 && (
        <Text variant="detail" muted>
          {t("erp.ignoredRows", {
            count: ignoredRows.length,
            rows: ignoredRows.length > IGNORED_ROWS_NAMED ? `${named}…` : named,
          })}
        </Text>
      )}
    </>
  );
}
