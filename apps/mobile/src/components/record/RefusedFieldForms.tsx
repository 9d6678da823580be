import { adjustmentPayload, allocationPayload, messagePayload, type PayloadInput } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { type FieldValues, useForm, type UseFormReturn, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AdjustmentFields } from "@/components/admin/AdjustmentFields";
import { AllocationFields } from "@/components/admin/AllocationFields";
import { Card, FormText } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { RefusedFrame, type RefusedOp } from "./RefusedFrame";

// Messages and movements are never edited, so neither has a form of its own to lead to.

type Amendable = "message" | "stockMovement";

interface AmendmentProps<Values extends FieldValues, Output> {
  op: RefusedOp<Amendable>;
  form: UseFormReturn<Values, unknown, Output>;
  children: ReactNode;
}

function Amendment<Values extends FieldValues, Output extends PayloadInput<Amendable>>({
  op,
  form,
  children,
}: AmendmentProps<Values, Output>): ReactNode {
  const { queue } = useDevice();
  const { isDirty } = useFormState({ control: form.control });
  const save = (done: () => void): Promise<void> =>
    form.handleSubmit((payload) => queue.amend(op.id, op.entity, payload).then(done))();
  return (
    <RefusedFrame op={op} dirty={isDirty} onSave={save}>
      {children}
    </RefusedFrame>
  );
}

export function RefusedMessageForm({ op }: { op: RefusedOp<"message"> }): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(messagePayload), defaultValues: op.payload });
  return (
    <Amendment op={op} form={form}>
      <Card>
        <FormText control={form.control} name="text" label={t("sync.entities.message")} multiline />
      </Card>
    </Amendment>
  );
}

type Movement = RefusedOp<"stockMovement">;
type MovementFormProps<Type> = { op: Movement; payload: Extract<Movement["payload"], { type: Type }> };

function RefusedAllocationForm({ op, payload }: MovementFormProps<"allocation">): ReactNode {
  const form = useForm({ resolver: zodResolver(allocationPayload), defaultValues: payload });
  return (
    <Amendment op={op} form={form}>
      <AllocationFields control={form.control} />
    </Amendment>
  );
}

function RefusedAdjustmentForm({ op, payload }: MovementFormProps<"adjustment">): ReactNode {
  const form = useForm({ resolver: zodResolver(adjustmentPayload), defaultValues: payload });
  return (
    <Amendment op={op} form={form}>
      <AdjustmentFields control={form.control} />
    </Amendment>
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
