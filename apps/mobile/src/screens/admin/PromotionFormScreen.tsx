import { type Promotion, promotionPayload, shiftDay } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MaterialField } from "@/components/admin/MaterialField";
import { FormScreen } from "@/components/forms/FormScreen";
import { WithRecord } from "@/components/forms/WithRecord";
import { Card, FormDate, FormMultiSelect, FormText, Section } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useProductOptions } from "@/hooks/options";
import { useToday } from "@/hooks/time";
import type { ScreenProps } from "@/navigation/routes";

const USUAL_DAYS = 30;

function PromotionForm({ promotion }: { promotion?: Promotion }): ReactNode {
  const { t } = useTranslation();
  const { queue, newId } = useDevice();
  const today = useToday();
  const [id] = useState(promotion?.id ?? newId);
  const [uploading, setUploading] = useState(false);
  const blank = { title: "", description: "", productIds: [], materialUrl: "" };
  const form = useForm({
    resolver: zodResolver(promotionPayload),
    defaultValues: promotion ?? { ...blank, startDate: today, endDate: shiftDay(today, USUAL_DAYS) },
  });
  const { control } = form;
  const material = useController({ control, name: "materialUrl" });
  const products = useProductOptions(promotion?.productIds);
  return (
    <FormScreen
      title={t(promotion ? "admin.promotions.edit" : "admin.promotions.add")}
      form={form}
      recordId={id}
      onSave={async (values) => {
        if (uploading) throw new Error(t("admin.material.stillUploading"));
        await queue.save("promotion", id, values);
      }}
      deletion={
        promotion && { question: t("admin.promotions.deleteQuestion"), run: () => queue.remove("promotion", id) }
      }
    >
      <Card>
        <FormText control={control} name="title" label={t("admin.promotions.name")} />
        <FormMultiSelect control={control} name="productIds" label={t("admin.products.title")} options={products} />
        <FormDate control={control} name="startDate" label={t("admin.firstDay")} />
        <FormDate control={control} name="endDate" label={t("admin.lastDay")} />
        <FormText control={control} name="description" label={t("admin.promotions.description")} multiline />
      </Card>
      <Section title={t("admin.material.title")}>
        <Card>
          <MaterialField
            url={material.field.value ?? ""}
            error={material.fieldState.error?.message}
            onChange={material.field.onChange}
            onBusy={setUploading}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}

export function PromotionFormScreen({ route }: ScreenProps<"PromotionForm">): ReactNode {
  return (
    <WithRecord collection="promotions" id={route.params?.promotionId}>
      {(promotion) => <PromotionForm promotion={promotion} />}
    </WithRecord>
  );
}
