import type { DayPlan, DayStop } from "@fieldvisit/device";
import Route from "lucide-react-native/icons/route";
import type { ReactElement, ReactNode } from "react";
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
  const planned = plan.stops.map((stop, index): Item => ({ stop, order: index + 1 }));
  const unplanned = plan.unplanned.map((stop): Item => ({ stop, order: undefined }));
  const route: Item[] = planned.length > 0 ? planned : ["noRoute"];
  const items: Item[] = unplanned.length > 0 ? [...route, "unplanned", ...unplanned] : route;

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
