import { adjustmentPayload, type StockLot } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AdjustmentFields } from "@/components/admin/AdjustmentFields";
import { FormScreen } from "@/components/forms/FormScreen";
import { WithRecord } from "@/components/forms/WithRecord";
import { LotRow } from "@/components/stock/LotRow";
import { Card } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useProductOptions } from "@/hooks/options";
import { useToday } from "@/hooks/time";
import type { ScreenProps } from "@/navigation/routes";

function AdjustmentForm({ lot }: { lot: StockLot }): ReactNode {
  const { t } = useTranslation();
  const { queue, newId } = useDevice();
  const [id] = useState(newId);
  const product = useProductOptions([lot.productId]).find(({ value }) => value === lot.productId);
  const form = useForm({
    resolver: zodResolver(adjustmentPayload),
    defaultValues: { type: "adjustment" as const, stockLotId: lot.id, reason: "" },
  });
  return (
    <FormScreen
      title={t("admin.stock.adjust")}
      subtitle={product?.label}
      form={form}
      onSave={(values) => queue.save("stockMovement", id, values)}
    >
      <Card>
        <LotRow lot={lot} day={useToday()} />
      </Card>
      <AdjustmentFields control={form.control} />
    </FormScreen>
  );
}

export function AdjustmentScreen({ route }: ScreenProps<"Adjustment">): ReactNode {
  return (
    <WithRecord collection="lots" id={route.params.lotId}>
      {(lot) => lot && <AdjustmentForm lot={lot} />}
    </WithRecord>
  );
}
