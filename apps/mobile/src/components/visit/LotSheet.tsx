import type { ShelfProduct } from "@fieldvisit/device";
import { lotBlock } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LotRow } from "@/components/stock/LotRow";
import { Card, OptionSheet } from "@/components/ui";

interface LotSheetProps {
  product: ShelfProduct;
  /** The day on which expiry is judged. */
  day: string;
  chosen: string[];
  onPick: (lotId: string) => void;
  onClose: () => void;
}

export function LotSheet({ product, day, ...sheet }: LotSheetProps): ReactNode {
  const { t } = useTranslation();
  // Spent lots gather over the months, and would otherwise bury the usable ones.
  const lots = [...product.lots].sort((a, b) => Number(!!lotBlock(a, day)) - Number(!!lotBlock(b, day)));
  return (
    <OptionSheet
      {...sheet}
      title={t("visit.samples.pickLot", { product: product.name })}
      options={lots.map((lot) => ({ value: lot.id, label: lot.lot, lot }))}
      renderOption={({ lot }, state) => (
        <Card>
          <LotRow {...{ lot, day }} {...state} />
        </Card>
      )}
    />
  );
}
