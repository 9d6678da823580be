import { messagePayload, payloadSchemas } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, FormNumber, FormText } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { RefusedFrame, type RefusedOp } from "./RefusedFrame";

// Messages and movements are never edited, so neither has a form of its own to lead to.

export function RefusedMessageForm({ op }: { op: RefusedOp<"message"> }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(messagePayload),
    defaultValues: op.payload,
  });
  return (
    <RefusedFrame
      op={op}
      dirty={formState.isDirty}
      onSave={(done) => handleSubmit((payload) => queue.amend(op.id, op.entity, payload).then(done))()}
    >
      <Card>
        <FormText control={control} name="text" label={t("sync.entities.message")} multiline />
      </Card>
    </RefusedFrame>
  );
}

export function RefusedMovementForm({ op }: { op: RefusedOp<"stockMovement"> }): ReactNode {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const resolver = zodResolver(payloadSchemas.stockMovement);
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: op.payload });
  return (
    <RefusedFrame
      op={op}
      dirty={formState.isDirty}
      onSave={(done) => handleSubmit((payload) => queue.amend(op.id, op.entity, payload).then(done))()}
    >
      <Card>
        <FormNumber
          control={control}
          name="qty"
          label={t("correction.refused.quantity")}
          signed={op.payload.type === "adjustment"}
        />
      </Card>
    </RefusedFrame>
  );
}
