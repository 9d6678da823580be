import type { DayPlan } from "@fieldvisit/device";
import { distanceM } from "@fieldvisit/shared";
import { useIsFocused } from "@react-navigation/native";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { FixStatus } from "@/components/location/FixStatus";
import { PinMap } from "@/components/map/PinMap";
import type { Pin } from "@/components/map/pins";
import { Button, ReorderList, Row, Section } from "@/components/ui";
import { statusLook } from "@/components/visit/presentation";
import { useFixSearch } from "@/hooks/fix";
import { type MappedStop, useRouteStops } from "@/hooks/routeStops";
import { formatDistance } from "@/i18n";
import { useAppNavigation } from "@/navigation/routes";
import { space, type Tone } from "@/theme";
import { SuggestedOrder } from "./SuggestedOrder";

// On a map, what is still to do must stand out more than it does on Today.
const toneOf = ({ status }: MappedStop): Tone =>
  status === "planned" ? "primary" : status === "in_progress" ? "warning" : statusLook(status).tone;

/** A day's stops as pins, and as a list that the representative can reorder. */
export function RoutePlanner({ plan, routeId }: { plan: DayPlan; routeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { stops, reorder } = useRouteStops(plan, routeId);
  const search = useFixSearch({ ask: false, paused: !useIsFocused() });
  const [asked, setAsked] = useState(false);
  const position = search.fix ?? null;

  const nameOf = (stop: MappedStop): string => stop.physician?.name ?? t("map.route.unknownPhysician");
  const open = ({ physicianId }: MappedStop): void => navigation.navigate("VisitBrief", { physicianId });
  const detailOf = ({ status, point, physician }: MappedStop): string =>
    [
      status !== "planned" && statusLook(status).label,
      point
        ? position && t("map.route.away", { distance: formatDistance(distanceM(position, point)) })
        : t("map.route.noLocation"),
      physician?.address,
    ]
      .filter(Boolean)
      .join(" · ");
  const next = stops.find((stop) => stop.status === "planned");
  const pins = stops.flatMap((stop, index): Pin[] => {
    const label = t("map.route.pin", { number: index + 1, name: nameOf(stop), status: statusLook(stop.status).label });
    const { physicianId: id, point } = stop;
    return point
      ? [
          {
            id,
            point,
            label,
            text: String(index + 1),
            tone: toneOf(stop),
            raised: stop === next,
            onPress: () => open(stop),
          },
        ]
      : [];
  });
  const locate = (): void => {
    setAsked(true);
    search.retry();
  };

  return (
    <PinMap joined label={t("map.route.label")} pins={pins} position={position}>
      <ScrollView contentContainerStyle={styles.content}>
        {asked && !position && <FixStatus search={search} />}
        {!asked && search.block && (
          <Button variant="soft" icon={LocateFixed} label={t("map.route.locate")} onPress={locate} />
        )}
        <SuggestedOrder stops={stops} position={position} onFollow={reorder} />
        <Section title={t("map.route.stops")} note={t("map.route.reorderHint")}>
          <ReorderList
            items={stops}
            keyOf={(stop) => stop.physicianId}
            labelOf={nameOf}
            toneOf={toneOf}
            onReorder={reorder}
            renderItem={(stop) => <Row bare title={nameOf(stop)} detail={detailOf(stop)} detailLines={2} />}
          />
        </Section>
      </ScrollView>
    </PinMap>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xxl, gap: space.sm },
});
