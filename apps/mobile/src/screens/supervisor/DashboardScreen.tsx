import { dashboardReply } from "@fieldvisit/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ShowMore } from "@/components/charts/ShowMore";
import { DashboardCharts } from "@/components/dashboard/DashboardCharts";
import { DashboardHero } from "@/components/dashboard/DashboardHero";
import { RepProgress } from "@/components/dashboard/RepProgress";
import { SyncButton } from "@/components/sync/SyncButton";
import { NoReps } from "@/components/team/NoReps";
import { useTeamFilters } from "@/components/team/TeamFilters";
import { QueryView, Screen, Section } from "@/components/ui";
import { useServerQuery } from "@/hooks/server";
import { useToday } from "@/hooks/time";
import { formatPeriod } from "@/i18n";

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { filter, fields } = useTeamFilters();
  const query = useServerQuery("/reports/dashboard", dashboardReply, { ...filter, today: useToday() });
  return (
    <Screen title={t("sections.Dashboard")} actions={<SyncButton />}>
      {fields}
      <QueryView query={query}>
        {(dashboard) =>
          dashboard.reps.length + dashboard.sales.length === 0 ? (
            <NoReps />
          ) : (
            <>
              <DashboardHero
                period={query.isPlaceholderData ? t("common.loading") : formatPeriod(filter.from, filter.to)}
                reps={dashboard.reps}
              />
              <DashboardCharts {...dashboard} />
              {dashboard.reps.length > 0 && (
                <Section title={t("reports.objectivesAndSchedules")}>
                  <ShowMore first={3} items={dashboard.reps}>
                    {(rep) => <RepProgress key={rep.repId} rep={rep} />}
                  </ShowMore>
                </Section>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
