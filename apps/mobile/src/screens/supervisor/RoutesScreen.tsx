import { teamRoutes } from "@fieldvisit/device";
import { field, HISTORY_DAYS, type Route, shiftDay } from "@fieldvisit/shared";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { NoMatches } from "@/components/admin/NoMatches";
import { useUnsentPill } from "@/components/sync/recordState";
import { NoReps } from "@/components/team/NoReps";
import { useRepSearch } from "@/components/team/RepSearch";
import { DateField, IconButton, Inline, List, type PillProps, QueryView, Row, Screen } from "@/components/ui";
import { useDeviceSearch } from "@/hooks/device";
import { useToday } from "@/hooks/time";
import { formatDay } from "@/i18n";
import { initialsOf } from "@/lib/initials";
import { useAppNavigation } from "@/navigation/routes";
import { useTextLength } from "@/theme";

export function RoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unsentPill = useUnsentPill();
  const today = useToday();
  const flexBasis = useTextLength(160);
  const [typed, setTyped] = useState(today);
  // Older routes are not on the device, and would look like days with none.
  const oldest = shiftDay(today, -HISTORY_DAYS.supervisor);
  const day = field.day.safeParse(typed).success && typed >= oldest ? typed : today;
  const query = useDeviceSearch(teamRoutes, day);
  const search = useRepSearch(query.data?.length);

  function progressOf({ stops }: Route): PillProps {
    const done = stops.filter((stop) => stop.status === "completed").length;
    return {
      label: t("planning.done", { done, count: stops.length }),
      tone: done === stops.length ? "success" : "primary",
    };
  }

  return (
    <Screen
      title={t("sections.Routes")}
      subtitle={formatDay(day, "long")}
      scroll={false}
      toolbar={
        <>
          <Inline style={styles.days}>
            <View style={[styles.date, { flexBasis }]}>
              <DateField label={t("planning.date")} value={typed} min={oldest} onChange={setTyped} />
            </View>
            <IconButton
              icon={ChevronLeft}
              label={t("planning.previousDay")}
              disabled={day === oldest}
              onPress={() => setTyped(shiftDay(day, -1))}
            />
            <IconButton icon={ChevronRight} label={t("planning.nextDay")} onPress={() => setTyped(shiftDay(day, 1))} />
          </Inline>
          {search.field}
        </>
      }
    >
      <QueryView inset query={query} empty={<NoReps />}>
        {(team) => (
          <List
            data={team.filter(({ rep }) => search.matches(rep))}
            ListEmptyComponent={NoMatches}
            keyExtractor={({ rep }) => rep.id}
            renderItem={({ item: { rep, route } }) => (
              <Row
                icon={initialsOf(rep.name)}
                tone={route ? "primary" : "neutral"}
                title={rep.name}
                detail={route ? t("planning.stops", { count: route.stops.length }) : t("planning.noRoute")}
                pill={route && (unsentPill(route.id) ?? progressOf(route))}
                onPress={() => navigation.navigate("RouteForm", { repId: rep.id, day })}
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ days: { alignItems: "flex-end" }, date: { flexGrow: 1, flexShrink: 1 } });
