import { type ProductStock, type RepLot, stockByProduct } from "@fieldvisit/device";
import Package from "lucide-react-native/icons/package";
import PillIcon from "lucide-react-native/icons/pill";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, EmptyState, List, QueryView, Row } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useStockDay } from "@/hooks/sync";
import { useToday } from "@/hooks/time";
import { formatNumber } from "@/i18n";
import { LotRow } from "./LotRow";

interface StockListProps {
  repId: string;
  /** Makes each lot a button. */
  onPickLot?: (lot: RepLot) => void;
}

/** A representative's stock by product and lot. It fills a `<Screen scroll={false}>`. */
export function StockList({ repId, onPickLot }: StockListProps): ReactNode {
  const { t } = useTranslation();
  const day = useStockDay(useToday());
  const query = useDeviceQuery(stockByProduct, repId, day);
  const card = ({ product, units, lots }: ProductStock): ReactNode => (
    <Card divided>
      <Row
        bare
        icon={PillIcon}
        title={product?.name ?? t("lots.unknownProduct")}
        detail={product?.presentation}
        pill={{ label: t("inventory.units", { count: units, units: formatNumber(units) }) }}
      />
      {lots.map((lot) => (
        <LotRow compact key={lot.id} lot={lot} day={day} onPress={onPickLot && (() => onPickLot(lot))} />
      ))}
    </Card>
  );
  return (
    <QueryView
      inset
      query={query}
      empty={<EmptyState icon={Package} title={t("inventory.noStock")} message={t("inventory.noStockHint")} />}
    >
      {(stock) => (
        <List
          tabIndex={0}
          data={stock}
          keyExtractor={({ productId }) => productId}
          renderItem={({ item }) => <>{card(item)}</>}
        />
      )}
    </QueryView>
  );
}
