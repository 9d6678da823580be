import { amendRefusedCorrection, storedVisit } from "@fieldvisit/device";
import { dayOf, visitCorrectionPayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card, FormChips, FormText, Section } from "@/components/ui";
import { outcomeOptions } from "@/components/visit/presentation";
import { useDevice, useDeviceQuery } from "@/hooks/device";
import { RefusedFrame, type RefusedOp } from "./RefusedFrame";
import { SampleLinesEditor } from "./SampleLinesEditor";

export function RefusedCorrectionForm({ op }: { op: RefusedOp<"visitCorrection"> }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const visit = useDeviceQuery(storedVisit, op.recordId).data;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(visitCorrectionPayload),
    defaultValues: op.payload,
  });
  const deliveries = useWatch({ control, name: "deliveries" }) ?? [];
  return (
    <RefusedFrame
      op={op}
      dirty={formState.isDirty}
      onSave={(done) => handleSubmit((amendment) => amendRefusedCorrection(device, op, amendment).then(done))()}
    >
      <Section title={t("correction.refused.addedSamples")}>
        <SampleLinesEditor
          recorded={op.payload.deliveries}
          value={deliveries}
          day={visit?.localDate ?? dayOf(op.createdAt)}
          onChange={(lines) => setValue("deliveries", lines, { shouldDirty: true })}
        />
      </Section>
      <Card>
        <FormText control={control} name="reason" label={t("correction.reason")} />
        <FormChips
          control={control}
          name="outcome"
          label={t("visitDetail.fields.outcome")}
          options={outcomeOptions()}
        />
      </Card>
    </RefusedFrame>
  );
}
