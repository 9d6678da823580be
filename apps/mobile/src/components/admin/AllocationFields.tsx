import { type allocationPayload, isExpired } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { type Control, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { Card, FormDate, FormNumber, FormSelect, FormText, Notice } from "@/components/ui";
import { useProductOptions, useRepOptions } from "@/hooks/options";
import { useToday } from "@/hooks/time";

type AllocationControl = Control<z.input<typeof allocationPayload>, unknown, z.output<typeof allocationPayload>>;

export function AllocationFields({ control }: { control: AllocationControl }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const expiry = useWatch({ control, name: "expiry" });
  const { defaultValues } = useFormState({ control });
  return (
    <>
      <Card>
        <FormSelect
          control={control}
          name="repId"
          label={t("account.roles.rep")}
          options={useRepOptions(defaultValues?.repId)}
        />
        <FormSelect control={control} name="productId" label={t("admin.stock.product")} options={useProductOptions()} />
        <FormText
          control={control}
          name="lot"
          label={t("admin.stock.lot")}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormDate control={control} name="expiry" label={t("admin.stock.expiry")} />
        <FormNumber control={control} name="qty" label={t("admin.stock.quantity")} />
      </Card>
      {!!expiry && isExpired({ expiry }, today) && <Notice tone="warning" message={t("admin.stock.alreadyExpired")} />}
    </>
  );
}
