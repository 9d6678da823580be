import type { adjustmentPayload } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { Card, FormNumber, FormText } from "@/components/ui";

type AdjustmentControl = Control<z.input<typeof adjustmentPayload>, unknown, z.output<typeof adjustmentPayload>>;

export function AdjustmentFields({ control }: { control: AdjustmentControl }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <FormNumber
        signed
        control={control}
        name="qty"
        label={t("admin.stock.change")}
        hint={t("admin.stock.changeHint")}
      />
      <FormText control={control} name="reason" label={t("admin.stock.reason")} />
    </Card>
  );
}
