import { startFlags } from "@fieldvisit/device";
import { distanceToPhysician, type Physician } from "@fieldvisit/shared";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Hero, Inline, Notice, Text, toast } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { useDraft } from "@/hooks/openVisit";
import { formatDistance } from "@/i18n";
import { space } from "@/theme";
import { Elapsed } from "./Elapsed";
import { VisitFlags } from "./VisitFlags";

function Figure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      {children}
      <Text variant="caption" muted>
        {label}
      </Text>
    </View>
  );
}

interface VisitHeroProps {
  physician: Physician | undefined;
  /** The next step that was noted at the last visit. */
  plan: string | undefined;
}

/** Who, for how long, how far away and what will be flagged. It is kept short, so that the products show under it. */
export function VisitHero({ physician, plan }: VisitHeroProps): ReactNode {
  const { t } = useTranslation();
  const { visit } = useDevice();
  const fix = useDraft((draft) => draft.fix);
  const startedAt = useDraft((draft) => draft.startedAt);
  const distance = distanceToPhysician(fix, physician);
  const flags = startFlags({ fix, startedAt }, physician);
  // Any other flag means that the fix is too doubtful to become the office's location.
  const canPlace = physician && flags.length === 1 && flags[0] === "no-physician-location";
  const place = useCommand(async () => {
    await visit.placePhysician();
    toast(t("visit.place.done"));
  });

  return (
    <>
      <Hero overline={t("visit.inProgress")} title={physician?.name ?? t("today.unknownPhysician")}>
        <Card style={styles.panel}>
          <Inline>
            <Figure label={t("visit.elapsed")}>
              <Elapsed since={startedAt} variant="title" />
            </Figure>
            <Figure label={t("visit.fromOffice")}>
              <Text variant="title">{distance === null ? t("visit.unknown") : formatDistance(distance)}</Text>
            </Figure>
            <Figure label={t("visit.accuracy")}>
              <Text variant="title">±{formatDistance(fix.accuracyM)}</Text>
            </Figure>
          </Inline>
          {!canPlace && <VisitFlags compact flags={flags} />}
          {!!plan && (
            <Text variant="detail" numberOfLines={3}>
              {t("visit.planned", { plan })}
            </Text>
          )}
        </Card>
      </Hero>
      {canPlace && (
        <Notice
          tone="warning"
          icon={MapPinPlus}
          title={t("visitRecord.flags.no-physician-location.label")}
          message={t("visit.place.message")}
          action={{ label: t("visit.place.action"), onPress: place.run }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.md, gap: space.sm },
  figure: { flexGrow: 1, maxWidth: "100%" },
});
