import type { Dashboard, RepFigures } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type Bar, BarChart } from "@/components/charts/BarChart";
import { formatDuration, formatNumber, formatPercent } from "@/i18n";
import { progressInWords } from "./figures";

const MINUTE_MS = 60_000;

export function DashboardCharts({ reps, sales }: Dashboard): ReactNode {
  const { t } = useTranslation();
  const byRep = (barOf: (rep: RepFigures) => Omit<Bar, "key" | "label">, among = reps): Bar[] =>
    among.map((rep) => ({ key: rep.repId, label: rep.name, ...barOf(rep) }));
  const empty = t("reports.noReps");
  return (
    <>
      <BarChart
        title={t("reports.charts.visits")}
        note={t("reports.charts.visitsNote")}
        empty={empty}
        bars={byRep(({ visits, visitTarget }) => ({
          value: visits,
          target: visitTarget,
          figure: progressInWords(visits, visitTarget),
        }))}
      />
      <BarChart
        title={t("reports.charts.samples")}
        empty={empty}
        bars={byRep(({ samples }) => ({ value: samples, figure: formatNumber(samples) }))}
      />
      <BarChart
        title={t("reports.charts.effectiveness")}
        note={t("reports.charts.effectivenessNote")}
        empty={t("reports.noRoutes")}
        tone="success"
        full={1}
        bars={byRep(
          ({ routeEffectiveness, completedStops, plannedStops }) => ({
            value: routeEffectiveness ?? 0,
            figure: t("reports.progress", {
              achieved: completedStops,
              target: plannedStops,
              percent: formatPercent(routeEffectiveness ?? 0),
            }),
          }),
          reps.filter((rep) => rep.routeEffectiveness !== null),
        )}
      />
      <BarChart
        title={t("reports.charts.sales")}
        note={t("reports.charts.salesNote")}
        empty={t("reports.noSales")}
        bars={sales.map(({ productId, name, units, amount }) => ({
          key: productId,
          label: name,
          value: amount,
          figure: t("reports.sold", { amount: formatNumber(amount, 2), units: formatNumber(units), count: units }),
        }))}
      />
      <BarChart
        title={t("reports.charts.time")}
        empty={empty}
        bars={byRep(({ minutesInVisits }) => ({
          value: minutesInVisits,
          figure: formatDuration(minutesInVisits * MINUTE_MS),
        }))}
      />
    </>
  );
}
