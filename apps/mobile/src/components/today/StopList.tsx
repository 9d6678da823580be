import type { DayPlan, DayStop } from "@fieldvisit/device";
import Route from "lucide-react-native/icons/route";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, EmptyState, List, Section } from "@/components/ui";
import { space } from "@/theme";
import { StopRow } from "./StopRow";

interface StopListProps {
  plan: DayPlan;
  isToday: boolean;
  header: ReactElement;
  footer: ReactNode;
}

type Item = "noRoute" | "unplanned" | { stop: DayStop; order: number | undefined };

/** The route's stops in order, then the day's unplanned visits. */
export function StopList({ plan, isToday, header, footer }: StopListProps): ReactNode {
  const { t } = useTranslation();
  const items = useMemo(() => {
    const route: Item[] = plan.stops.map((stop, index) => ({ stop, order: index + 1 }));
    const unplanned: Item[] = plan.unplanned.map((stop) => ({ stop, order: undefined }));
    if (route.length === 0) route.push("noRoute");
    return unplanned.length > 0 ? [...route, "unplanned" as const, ...unplanned] : route;
  }, [plan]);

  const row = ({ item }: { item: Item }): ReactElement => {
    if (item === "unplanned") return <Section title={t("today.unplanned")} />;
    if (item !== "noRoute") return <StopRow {...item} isToday={isToday} />;
    return (
      <Card>
        <EmptyState
          icon={Route}
          title={t(isToday ? "today.noRouteToday" : "today.noRoute")}
          message={t("today.noRouteHint")}
        />
      </Card>
    );
  };
  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === "string" ? item : item.stop.physicianId)}
      getItemType={(item) => (typeof item === "string" ? item : "stop")}
      renderItem={row}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
