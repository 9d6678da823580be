import PackagePlus from "lucide-react-native/icons/package-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefusedBanner } from "@/components/sync/RefusedBanner";
import { ServerStockHistory } from "@/components/admin/ServerStockHistory";
import { StockList } from "@/components/stock/StockList";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { Button, Screen, Segmented } from "@/components/ui";
import { useUsers } from "@/hooks/users";
import type { ScreenProps } from "@/navigation/routes";

const TABS = ["stock", "history"] as const;

export function RepStockScreen({ route, navigation }: ScreenProps<"RepStock">): ReactNode {
  const { t } = useTranslation();
  const { repId } = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>("stock");
  const options = TABS.map((value) => ({ value, label: t(`inventory.tabs.${value}`) }));
  return (
    <Screen
      title={useUsers().get(repId)?.name ?? t("sections.Stock")}
      subtitle={tab === "stock" ? t("admin.stock.pickLot") : undefined}
      actions={<ConnectionBadge />}
      scroll={false}
      toolbar={<Segmented label={t("sections.Stock")} options={options} value={tab} onChange={setTab} />}
      footer={
        <Button
          large
          icon={PackagePlus}
          label={t("admin.stock.allocate")}
          onPress={() => navigation.navigate("Allocation", { repId })}
        />
      }
    >
      <RefusedBanner entity="stockMovement" />
      {tab === "stock" ? (
        <StockList repId={repId} onPickLot={({ id }) => navigation.navigate("Adjustment", { lotId: id })} />
      ) : (
        <ServerStockHistory repId={repId} />
      )}
    </Screen>
  );
}
