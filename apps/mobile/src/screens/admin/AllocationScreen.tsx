import { allocationPayload, isExpired } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/forms/FormScreen";
import { Card, FormDate, FormNumber, FormSelect, FormText, Notice } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useProductOptions, useRepOptions } from "@/hooks/options";
import { useToday } from "@/hooks/time";
import type { ScreenProps } from "@/navigation/routes";

export function AllocationScreen({ route }: ScreenProps<"Allocation">): ReactNode {
  const { t } = useTranslation();
  const { queue, newId } = useDevice();
  const today = useToday();
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(allocationPayload),
    defaultValues: {
      type: "allocation" as const,
      repId: route.params?.repId ?? "",
      productId: "",
      lot: "",
      expiry: "",
    },
  });
  const { control } = form;
  const expiry = useWatch({ control, name: "expiry" });
  return (
    <FormScreen
      title={t("admin.stock.allocate")}
      form={form}
      onSave={(values) => queue.save("stockMovement", id, values)}
    >
      <Card>
        <FormSelect control={control} name="repId" label={t("account.roles.rep")} options={useRepOptions()} />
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
    </FormScreen>
  );
}
