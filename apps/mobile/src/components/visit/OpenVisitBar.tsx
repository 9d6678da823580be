import type { Reader } from "@fieldvisit/device";
import { useIsFocused } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "@/components/ui";
import { useDeviceQuery, useMe } from "@/hooks/device";
import { useIsLeftOpen, useOpenVisit } from "@/hooks/openVisit";
import { useAppNavigation } from "@/navigation/routes";
import { radius, space, useTheme } from "@/theme";
import { Elapsed } from "./Elapsed";

const physicianName = async (db: Reader, id: string): Promise<string | undefined> =>
  (await db.get("physicians", id))?.name;

function Bar({ physicianId, startedAt }: { physicianId: string; startedAt: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useDeviceQuery(physicianName, physicianId).data ?? "";
  const leftOpen = useIsLeftOpen(startedAt);
  const { ink, onInk: color } = useTheme().tones[leftOpen ? "warning" : "primary"];
  const state = t(leftOpen ? "visit.leftOpen.close" : "visit.inProgress");
  return (
    <Touchable
      label={`${state}, ${name}`}
      onPress={() => navigation.navigate("Visit", undefined, { pop: true })}
      style={[styles.bar, { backgroundColor: ink }]}
    >
      <Timer size={20} color={color} />
      <View style={styles.texts}>
        <Text variant="caption" numberOfLines={1} style={{ color }}>
          {state}
        </Text>
        <Text variant="label" numberOfLines={1} style={{ color }}>
          {name}
        </Text>
      </View>
      <Elapsed since={startedAt} variant="label" style={{ color }} />
      <ChevronRight size={18} color={color} />
    </Touchable>
  );
}

/** Leads back to the open visit from any other screen, and asks to close one that was left open. */
export function OpenVisitBar(): ReactNode {
  const physicianId = useOpenVisit(({ draft }) => draft?.physicianId);
  const startedAt = useOpenVisit(({ draft }) => draft?.startedAt);
  const { role } = useMe();
  const focused = useIsFocused();
  return focused && role === "rep" && physicianId && startedAt && <Bar {...{ physicianId, startedAt }} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginVertical: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
