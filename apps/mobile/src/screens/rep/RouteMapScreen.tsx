import { dayPlan } from "@fieldvisit/device";
import { field } from "@fieldvisit/shared";
import RouteIcon from "lucide-react-native/icons/route";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoutePlanner } from "@/components/route/RoutePlanner";
import { ConnectionBadge } from "@/components/sync/ConnectionBadge";
import { EmptyState, QueryView, Screen } from "@/components/ui";
import { useDeviceQuery } from "@/hooks/device";
import { useToday } from "@/hooks/time";
import { formatDay } from "@/i18n";
import type { ScreenProps } from "@/navigation/routes";

export function RouteMapScreen({ route }: ScreenProps<"RouteMap">): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // In a browser it comes from the address, which anyone can type.
  const day = field.day.safeParse(route.params?.day).data ?? today;
  const query = useDeviceQuery(dayPlan, day);
  return (
    <Screen
      spacious
      scroll={false}
      title={t("map.route.title")}
      subtitle={formatDay(day, "weekday")}
      actions={<ConnectionBadge />}
    >
      <QueryView inset query={query}>
        {(plan) =>
          plan.routeId && plan.stops.length > 0 ? (
            <RoutePlanner plan={plan} routeId={plan.routeId} />
          ) : (
            <EmptyState icon={RouteIcon} title={t("map.route.none")} message={t("map.route.noneHint")} />
          )
        }
      </QueryView>
    </Screen>
  );
}
