import type { ObjectiveProgress } from "@fieldvisit/device";
import { progressPercent } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Inline, ProgressBar, Section, Stack, Text } from "@/components/ui";
import { formatDay, formatNumber, formatPercent, i18n } from "@/i18n";

export interface Goal {
  title: string;
  period: string;
  ratio: number;
}

export function goalOf({ metric, achieved, target, periodStart, periodEnd }: ObjectiveProgress): Goal {
  const days = { from: formatDay(periodStart, "short"), to: formatDay(periodEnd, "short") };
  return {
    title: i18n.t(`today.progress.${metric}`, { achieved: formatNumber(achieved), target: formatNumber(target) }),
    period: periodStart === periodEnd ? i18n.t("today.objectiveOn") : i18n.t("today.objectiveOver", days),
    ratio: progressPercent(achieved, target) / 100,
  };
}

/** The objectives that the hero does not show. */
export function Objectives({ objectives }: { objectives: ObjectiveProgress[] }): ReactNode {
  const { t } = useTranslation();
  if (objectives.length === 0) return null;
  return (
    <Section title={t("today.objectives")}>
      <Card divided>
        {objectives.map((objective) => {
          const { title, period, ratio } = goalOf(objective);
          const tone = ratio === 1 ? "success" : "primary";
          return (
            <Stack key={objective.id} gap="sm">
              <Inline spread>
                <Text variant="label">{title}</Text>
                <Text variant="label" tone={tone}>
                  {formatPercent(ratio)}
                </Text>
              </Inline>
              <ProgressBar label={title} ratio={ratio} tone={tone} />
              <Text variant="detail" muted>
                {period}
              </Text>
            </Stack>
          );
        })}
      </Card>
    </Section>
  );
}
