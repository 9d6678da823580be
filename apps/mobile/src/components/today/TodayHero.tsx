import { type DayPlan, type ObjectiveProgress, visitBrief, visitShelf } from "@fieldvisit/device";
import { progressPercent } from "@fieldvisit/shared";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Play from "lucide-react-native/icons/play";
import Stethoscope from "lucide-react-native/icons/stethoscope";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Hero, ProgressRing, Row, Text } from "@/components/ui";
import { useDeviceQuery, useMe } from "@/hooks/device";
import { useOpenVisit } from "@/hooks/openVisit";
import { formatDay } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { type Goal, goalOf } from "./Objectives";
import { completedCount, type NextStop, nextStopOf } from "./stops";

/** Keeps what the visit will show in the cache, so that Start waits for nothing but the fix. */
function ReadAhead({ physicianId, day }: { physicianId: string; day: string }): ReactNode {
  useDeviceQuery(visitBrief, physicianId, day);
  useDeviceQuery(visitShelf, day);
  return null;
}

function NextStopPanel({ physician, order, total, day }: NextStop & { day: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const visitOpen = useOpenVisit(({ draft }) => draft !== null);
  const params = { physicianId: physician.id };
  return (
    <Card>
      <Text variant="overline" muted>
        {t("today.nextStop", { order, total })}
      </Text>
      <Row
        bare
        icon={Stethoscope}
        title={physician.name}
        detail={[physician.specialty, physician.address].filter(Boolean).join(" · ")}
        detailLines={2}
        onPress={() => navigation.navigate("VisitBrief", params)}
      />
      {!visitOpen && (
        <Button
          icon={Play}
          label={t("today.start")}
          spokenLabel={t("today.startWith", { name: physician.name })}
          onPress={() => navigation.navigate("Visit", params)}
        />
      )}
      <ReadAhead {...params} day={day} />
    </Card>
  );
}

interface TodayHeroProps {
  day: string;
  plan: DayPlan;
  objective: ObjectiveProgress | undefined;
  /** Given while another day is shown. */
  onBackToToday: (() => void) | undefined;
}

/** The date, progress against the objective (or along the route, with none), and the next stop. */
export function TodayHero({ day, plan, objective, onBackToToday }: TodayHeroProps): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const [achieved, target] = [completedCount(plan.stops), plan.stops.length];
  const routeGoal: Goal = {
    title: t("today.progress.stops", { achieved, target }),
    period: t("today.routeProgress"),
    ratio: progressPercent(achieved, target) / 100,
  };
  const goal = objective ? goalOf(objective) : target > 0 ? routeGoal : undefined;
  const next = nextStopOf(plan, me.id);
  const finished = target > 0 && plan.stops.every(({ status }) => status === "completed" || status === "missed");

  return (
    <Hero
      overline={formatDay(day, "long")}
      title={goal?.title ?? t("today.greeting", { name: me.name })}
      subtitle={goal?.period}
      aside={goal && <ProgressRing label={goal.title} ratio={goal.ratio} />}
    >
      {onBackToToday ? (
        <Button label={t("today.backToToday")} onPress={onBackToToday} />
      ) : next ? (
        <NextStopPanel {...next} day={day} />
      ) : (
        finished && (
          <Card>
            <Row
              bare
              icon={PartyPopper}
              tone="success"
              title={t("today.routeDone")}
              detail={t("today.routeDoneDetail")}
            />
          </Card>
        )
      )}
    </Hero>
  );
}
