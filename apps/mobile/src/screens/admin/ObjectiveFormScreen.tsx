import { field, type Objective, objectivePayload } from "@fieldvisit/shared";
import { zodResolver } from "@hookform/resolvers/zod";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/forms/FormScreen";
import { WithRecord } from "@/components/forms/WithRecord";
import { periodAround } from "@/components/team/periods";
import { Card, FormChips, FormDate, FormNumber, FormSelect } from "@/components/ui";
import { useDevice } from "@/hooks/device";
import { useRepOptions } from "@/hooks/options";
import { useToday } from "@/hooks/time";
import type { ScreenProps } from "@/navigation/routes";

function ObjectiveForm({ objective }: { objective?: Objective }): ReactNode {
  const { t } = useTranslation();
  const { queue, newId } = useDevice();
  const { from, to } = periodAround("month", useToday());
  const [id] = useState(objective?.id ?? newId);
  const form = useForm({
    resolver: zodResolver(objectivePayload),
    defaultValues: objective ?? { repId: "", metric: "visits" as const, periodStart: from, periodEnd: to },
  });
  const { control } = form;
  const metrics = field.metric.options.map((value) => ({ value, label: t(`reports.metrics.${value}`) }));
  return (
    <FormScreen
      title={t(objective ? "admin.objectives.edit" : "admin.objectives.add")}
      form={form}
      recordId={id}
      onSave={(values) => queue.save("objective", id, values)}
      deletion={
        objective && { question: t("admin.objectives.deleteQuestion"), run: () => queue.remove("objective", id) }
      }
    >
      <Card>
        <FormSelect
          control={control}
          name="repId"
          label={t("account.roles.rep")}
          options={useRepOptions(objective?.repId)}
        />
        <FormChips control={control} name="metric" label={t("admin.objectives.metric")} options={metrics} />
        <FormNumber control={control} name="target" label={t("admin.objectives.target")} />
        <FormDate control={control} name="periodStart" label={t("admin.firstDay")} />
        <FormDate control={control} name="periodEnd" label={t("admin.lastDay")} />
      </Card>
    </FormScreen>
  );
}

export function ObjectiveFormScreen({ route }: ScreenProps<"ObjectiveForm">): ReactNode {
  return (
    <WithRecord collection="objectives" id={route.params?.objectiveId}>
      {(objective) => <ObjectiveForm objective={objective} />}
    </WithRecord>
  );
}
