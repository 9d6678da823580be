import { firstRefusedChangeOf } from "@fieldvisit/device";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { translateSentence } from "@/i18n";

/** The server's reason, if it has refused a change to this record. */
export function RefusalNotice({ recordId }: { recordId: string }): ReactNode {
  const { t } = useTranslation();
  const error = useDeviceQuery(firstRefusedChangeOf, recordId).data?.error;
  return !!error && <Notice tone="danger" title={t("sync.failedTitle")} message={translateSentence(error)} />;
}
