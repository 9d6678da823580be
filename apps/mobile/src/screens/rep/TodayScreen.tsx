import { shiftDay } from "@fieldvisit/shared";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { ShiftRow } from "@/components/sharing/ShiftRow";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { SyncButton } from "@/components/sync/SyncButton";
import { DayToolbar } from "@/components/today/DayToolbar";
import { Objectives } from "@/components/today/Objectives";
import { StopList } from "@/components/today/StopList";
import { completedCount } from "@/components/today/stops";
import { TodayHero } from "@/components/today/TodayHero";
import { TodayNotices } from "@/components/today/TodayNotices";
import { QueryView, Screen, Section } from "@/components/ui";
import { useAgenda } from "@/hooks/agenda";
import { useToday } from "@/hooks/time";
import { formatDay } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const [offset, setOffset] = useState(0);
  const wanted = shiftDay(today, offset);
  const { data, error, refetch } = useAgenda(wanted);
  // Closing a visit changes Today under the summary, whose taps must not wait for that.
  const agenda = useDeferredValue(data);
  return (
    <Screen
      title={offset === 0 ? t("sections.Today") : formatDay(wanted, "short")}
      scroll={false}
      actions={
        <>
          <ConnectionBadge />
          <SyncButton />
        </>
      }
    >
      <QueryView inset query={{ data: agenda, error, refetch }}>
        {({ day, plan, main, others }) => (
          <StopList
            plan={plan}
            isToday={day === today}
            header={
              <>
                <DayToolbar onStep={(days) => setOffset((before) => before + days)} />
                <TodayNotices />
                <TodayHero
                  {...{ day, plan }}
                  objective={main}
                  onBackToToday={day === today ? undefined : () => setOffset(0)}
                />
                {day === today && <ShiftRow />}
                {plan.stops.length > 0 && (
                  <Section
                    title={t("today.route")}
                    note={t("today.routeTally", { done: completedCount(plan.stops), total: plan.stops.length })}
                    action={{ label: t("map.route.title"), onPress: () => navigation.navigate("RouteMap", { day }) }}
                  />
                )}
              </>
            }
            footer={<Objectives objectives={others} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
