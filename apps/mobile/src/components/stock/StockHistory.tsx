import { stockHistory } from "@fieldvisit/device";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnsentPill } from "@/components/sync/recordState";
import { EmptyState, List, QueryView } from "@/components/ui";
import { useDevicePages } from "@/hooks/pages";
import { MovementRow } from "./MovementRow";

/** A representative's movements that the device holds, newest first. It fills a `<Screen scroll={false}>`. */
export function StockHistory({ repId }: { repId: string }): ReactNode {
  const { t } = useTranslation();
  const { query, more } = useDevicePages(stockHistory, { repId });
  const unsentPill = useUnsentPill();
  return (
    <QueryView
      inset
      query={query}
      empty={
        <EmptyState icon={ArrowLeftRight} title={t("inventory.noHistory")} message={t("inventory.noHistoryHint")} />
      }
    >
      {(events) => (
        <List
          tabIndex={0}
          data={events}
          keyExtractor={({ movement }) => movement.id}
          onEndReached={more}
          renderItem={({ item }) => (
            <MovementRow {...item} unsent={unsentPill(item.movement.visitId ?? item.movement.id)} />
          )}
        />
      )}
    </QueryView>
  );
}
