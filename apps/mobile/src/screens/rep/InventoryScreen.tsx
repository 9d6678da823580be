import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StockHistory } from "@/components/stock/StockHistory";
import { StockList } from "@/components/stock/StockList";
import { Screen, Segmented } from "@/components/ui";
import { useMe } from "@/hooks/device";

const TABS = ["stock", "history"] as const;

export function InventoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useMe();
  const [tab, setTab] = useState<(typeof TABS)[number]>("stock");
  const title = t("sections.Inventory");
  const options = TABS.map((value) => ({ value, label: t(`inventory.tabs.${value}`) }));
  return (
    <Screen
      title={title}
      scroll={false}
      toolbar={<Segmented label={title} options={options} value={tab} onChange={setTab} />}
    >
      {tab === "stock" ? <StockList repId={id} /> : <StockHistory repId={id} />}
    </Screen>
  );
}
