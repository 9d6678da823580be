import { adjustmentPayload, allocationPayload, messagePayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AllocationFields } from "@/components/admin/AllocationFields";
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

type Movement = RefusedOp<"stockMovement">;
type MovementFormProps<Type> = { op: Movement; payload: Extract<Movement["payload"], { type: Type }> };

function RefusedAllocationForm({ op, payload }: MovementFormProps<"allocation">): ReactNode {
  const { queue } = useDevice();
  const form = useForm({ resolver: zodResolver(allocationPayload), defaultValues: payload });
  const save = (done: () => void): Promise<void> =>
    form.handleSubmit((allocation) => queue.amend(op.id, op.entity, allocation).then(done))();
  return (
    <RefusedFrame op={op} dirty={form.formState.isDirty} onSave={save}>
      <AllocationFields control={form.control} />
    </RefusedFrame>
  );
}

function RefusedAdjustmentForm({ op, payload }: MovementFormProps<"adjustment">): ReactNode {
  const { t } = useTranslation();
  const { queue } = useDevice();
  const form = useForm({ resolver: zodResolver(adjustmentPayload), defaultValues: payload });
  const save = (done: () => void): Promise<void> =>
    form.handleSubmit((adjustment) => queue.amend(op.id, op.entity, adjustment).then(done))();
  return (
    <RefusedFrame op={op} dirty={form.formState.isDirty} onSave={save}>
      <Card>
        <FormNumber
          control={form.control}
          name="qty"
          label={t("admin.stock.change")}
          hint={t("admin.stock.changeHint")}
          signed
        />
      </Card>
    </RefusedFrame>
  );
}

export function RefusedMovementForm({ op }: { op: Movement }): ReactNode {
  const { payload } = op;
  return payload.type === "allocation" ? (
    <RefusedAllocationForm op={op} payload={payload} />
  ) : (
    <RefusedAdjustmentForm op={op} payload={payload} />
  );
}
