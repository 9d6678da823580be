import { type Physician, rejectionForm } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button, confirmDiscard, FormText, Sheet } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useReview } from "@/hooks/physicians";

export function RejectSheet({ physician, onClose }: { physician: Physician; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const review = useReview();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(rejectionForm),
    defaultValues: { reason: "" },
  });
  const submit = handleSubmit(async ({ reason }) => {
    await review(physician, { decision: "reject", reason });
    onClose();
  });
  const reject = useCommand(() => submit());
  const leave = async (): Promise<void> => {
    if (!getValues("reason") || (await confirmDiscard())) onClose();
  };
  const action = t("physicians.approvals.reject");
  return (
    <Sheet
      open
      title={t("physicians.approvals.about", { action, name: physician.name })}
      onClose={() => void leave()}
      footer={<Button large tone="danger" label={action} busy={reject.busy} onPress={reject.run} />}
    >
      <FormText
        multiline
        control={control}
        name="reason"
        label={t("physicians.approvals.reason")}
        hint={t("physicians.approvals.reasonHint")}
      />
    </Sheet>
  );
}
