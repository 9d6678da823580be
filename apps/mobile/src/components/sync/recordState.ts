import { unsentRecords } from "@fieldvisit/device";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import type { PillProps } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";

/** Gives the pill for a row whose record the server does not have yet, and nothing for one that it has. */
export function useUnsentPill(): (recordId: string) => PillProps | undefined {
  const { t } = useTranslation();
  const unsent = useDeviceQuery(unsentRecords).data;
  return useCallback(
    (recordId) => {
      const record = unsent?.[recordId];
      if (!record) return undefined;
      return record.error
        ? { label: t("sync.refused"), tone: "danger" }
        : { label: t("sync.notSent"), tone: "warning" };
    },
    [unsent, t],
  );
}
