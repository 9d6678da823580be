import { type Product, productPayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/forms/FormScreen";
import { WithRecord } from "@/components/forms/WithRecord";
import { Card, FormSwitch, FormText } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

function ProductForm({ product }: { product?: Product }): ReactNode {
  const { t } = useTranslation();
  const { queue, newId } = useDevice();
  const [id] = useState(product?.id ?? newId);
  const form = useForm({
    resolver: zodResolver(productPayload),
    defaultValues: product ?? { name: "", presentation: "", externalId: "", active: true, signatureRequired: false },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(product ? "admin.products.edit" : "admin.products.add")}
      form={form}
      recordId={id}
      onSave={(values) => queue.save("product", id, values)}
    >
      <Card>
        <FormText control={control} name="name" label={t("admin.name")} />
        <FormText
          control={control}
          name="presentation"
          label={t("admin.products.presentation")}
          hint={t("admin.products.presentationHint")}
        />
        <FormText
          control={control}
          name="externalId"
          label={t("admin.products.code")}
          hint={t("admin.products.codeHint")}
          autoCapitalize="none"
        />
      </Card>
      <Card divided>
        <FormSwitch control={control} name="active" label={t("admin.active")} hint={t("admin.products.activeHint")} />
        <FormSwitch
          control={control}
          name="signatureRequired"
          label={t("admin.products.signatureRequired")}
          hint={t("admin.products.signatureHint")}
        />
      </Card>
    </FormScreen>
  );
}

export function ProductFormScreen({ route }: ScreenProps<"ProductForm">): ReactNode {
  return (
    <WithRecord collection="products" id={route.params?.productId}>
      {(product) => <ProductForm product={product} />}
    </WithRecord>
  );
}
