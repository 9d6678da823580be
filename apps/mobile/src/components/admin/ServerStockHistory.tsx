import { namedLots } from "@fieldvisit/device";
import { movementListReply } from "@fieldvisit/shared";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MovementRow } from "@/components/stock/MovementRow";
import { EmptyState, List, QueryView } from "@/components/ui";
import { useDeviceSearch } from "@/hooks/device";
import { useServerPages } from "@/hooks/serverPages";

/** An administrator's device holds no movements, so this asks the server. */
export function ServerStockHistory({ repId }: { repId: string }): ReactNode {
  const { t } = useTranslation();
  const { query, more } = useServerPages("/movements", movementListReply, { repId }, (page) => page.movements);
  const lots = useDeviceSearch(namedLots, [...new Set(query.data?.map((movement) => movement.stockLotId))]).data;
  return (
    <QueryView inset query={query} empty={<EmptyState icon={ArrowLeftRight} title={t("inventory.noHistory")} />}>
      {(movements) => (
        <List
          tabIndex={0}
          data={movements}
          keyExtractor={({ id }) => id}
          onEndReached={more}
          renderItem={({ item }) => <MovementRow movement={item} lot={lots?.[item.stockLotId]} />}
        />
      )}
    </QueryView>
  );
}
