import { progressPercent, type RepFigures, routeEffectiveness } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Hero, KeyValue, ProgressRing } from "@/components/ui";
import { formatNumber, formatPercent } from "@/i18n";

type Countable = "visits" | "visitTarget" | "samples" | "completedStops" | "plannedStops";

export function DashboardHero({ period, reps }: { period: string; reps: RepFigures[] }): ReactNode {
  const { t } = useTranslation();
  const total = (figure: Countable, among = reps): number => among.reduce((sum, rep) => sum + rep[figure], 0);
  const [count, target] = [total("visits"), total("visitTarget")];
  // Visits of someone with no objective would flatter the others' progress.
  const toward = total(
    "visits",
    reps.filter((rep) => rep.visitTarget > 0),
  );
  const effectiveness = routeEffectiveness(total("completedStops"), total("plannedStops"));
  return (
    <Hero
      overline={period}
      title={t("reports.visits", { count, visits: formatNumber(count) })}
      subtitle={target > 0 ? t("reports.objectiveOf", { target: formatNumber(target) }) : t("reports.noVisitObjective")}
      aside={
        target > 0 && <ProgressRing label={t("reports.charts.visits")} ratio={progressPercent(toward, target) / 100} />
      }
    >
      <Card divided>
        <KeyValue label={t("reports.charts.samples")} value={formatNumber(total("samples"))} />
        <KeyValue
          label={t("reports.charts.effectiveness")}
          value={effectiveness === null ? t("reports.noRoutes") : formatPercent(effectiveness)}
        />
      </Card>
    </Hero>
  );
}
