import { allocationPayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AllocationFields } from "@/components/admin/AllocationFields";
import { FormScreen } from "@/components/forms/FormScreen";
import { useDevice } from "@/hooks/device";
import type { ScreenProps } from "@/navigation/routes";

export function AllocationScreen({ route }: ScreenProps<"Allocation">): ReactNode {
  const { t } = useTranslation();
  const { queue, newId } = useDevice();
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
  return (
    <FormScreen
      title={t("admin.stock.allocate")}
      form={form}
      onSave={(values) => queue.save("stockMovement", id, values)}
    >
      <AllocationFields control={form.control} />
    </FormScreen>
  );
}
