import { correctClosedVisit, sampleChanges } from "@fieldvisit/device";
import { type PayloadInput, type Visit, visitCorrectionPayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import * as z from "zod";
import { Card, Chip, FormChips, FormText, Inline, Notice, Section, Text } from "@/components/ui";
import { outcomeOptions } from "@/components/visit/presentation";
import { useDevice } from "@/hooks/device";
import { useVisitNames } from "@/hooks/visitRecord";
import { formatDay } from "@/i18n";
import { SaveFrame } from "@/components/forms/SaveFrame";
import { SampleLinesEditor } from "./SampleLinesEditor";

type Values = Pick<Visit, "outcome" | "note" | "nextStep" | "deliveries"> & { reason: string };

const COMMON_REASONS = ["quantity", "lot", "forgotten"] as const;

/** Only what differs, so that a field changed on another device meanwhile is left alone. */
function correctionOf(visit: Visit, values: Values): PayloadInput<"visitCorrection"> {
  const { voidDeliveryIds, add } = sampleChanges(visit.deliveries, values.deliveries);
  return {
    // For the schema's sake: the command gives the correction its real time.
    updatedAt: visit.startedAt,
    ...(values.note !== visit.note && { note: values.note }),
    ...(values.nextStep !== visit.nextStep && { nextStep: values.nextStep }),
    ...(values.outcome && values.outcome !== visit.outcome && { outcome: values.outcome }),
    ...(voidDeliveryIds.length + add.length > 0 && { voidDeliveryIds, deliveries: add, reason: values.reason }),
  };
}

/** The screen that corrects a closed visit. It works from the visit as it was when opened. */
export function CorrectionForm({ visit: latest }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [visit] = useState(latest);
  const physician = useVisitNames(visit).data?.physician;
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(
      z
        .custom<Values>()
        .transform((values) => correctionOf(visit, values))
        .pipe(visitCorrectionPayload),
    ),
    defaultValues: {
      outcome: visit.outcome,
      note: visit.note,
      nextStep: visit.nextStep,
      deliveries: visit.deliveries,
      reason: "",
    },
  });
  const [outcome, note, nextStep, deliveries] = useWatch({
    control,
    name: ["outcome", "note", "nextStep", "deliveries"],
  });
  const { updatedAt: _time, ...changes } = correctionOf(visit, { outcome, note, nextStep, deliveries, reason: "" });
  const dirty = Object.keys(changes).length > 0;
  const hasSamples = deliveries.length > 0;

  const save = (done: () => void): Promise<void> =>
    handleSubmit(async ({ deliveries: add, ...correction }) => {
      if (!dirty) throw new Error(t("correction.nothingChanged"));
      await correctClosedVisit(device, visit.id, { ...correction, add });
      done();
    })();

  return (
    <SaveFrame
      title={t("correction.title")}
      subtitle={[physician?.name, formatDay(visit.localDate)].filter(Boolean).join(" · ")}
      saveLabel={t("correction.save")}
      savedMessage={t("correction.saved")}
      dirty={dirty}
      onSave={save}
    >
      <Notice
        message={[t("correction.explanation"), visit.receipt && t("correction.receiptStays")].filter(Boolean).join(" ")}
      />
      {visit.status === "completed" && (
        <Section title={t("visitDetail.samples")}>
          {outcome === "absent" ? (
            <Card>
              <Text muted>{t("correction.absentHasNoSamples")}</Text>
            </Card>
          ) : (
            <SampleLinesEditor
              recorded={visit.deliveries}
              value={deliveries}
              day={visit.localDate}
              onChange={(lines) => setValue("deliveries", lines)}
            />
          )}
          {"reason" in changes && (
            <Card>
              <FormText control={control} name="reason" label={t("correction.reason")} />
              <Inline>
                {COMMON_REASONS.map((key) => t(`correction.commonReasons.${key}`)).map((reason) => (
                  <Chip
                    key={reason}
                    role="button"
                    label={reason}
                    onPress={() => setValue("reason", reason, { shouldValidate: formState.isSubmitted })}
                  />
                ))}
              </Inline>
            </Card>
          )}
        </Section>
      )}
      <Section title={t("visitDetail.notes")}>
        <Card>
          {visit.status === "completed" && (
            <FormChips
              control={control}
              name="outcome"
              label={t("visitDetail.fields.outcome")}
              hint={hasSamples ? t("correction.removeSamplesFirst") : undefined}
              options={outcomeOptions().map((option) => ({
                ...option,
                disabled: option.value === "absent" && hasSamples,
              }))}
            />
          )}
          <FormText control={control} name="note" label={t("visitDetail.fields.note")} multiline />
          <FormText control={control} name="nextStep" label={t("visitDetail.fields.nextStep")} multiline />
        </Card>
      </Section>
    </SaveFrame>
  );
}
