import { type Fix, GOOD_FIX_M, type Point, distanceM } from "@fieldvisit/shared";
import type { TFunction } from "i18next";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Button, Card, Notice, ProgressBar, Row, Stack, toastError } from "@/components/ui";
import type { FixSearch } from "@/hooks/fix";
import { formatDistance } from "@/i18n";
import { location } from "@/lib/location";
import { useTheme } from "@/theme";

/** "Accurate to 80 m · 120 m from the office" */
export function describeFix(t: TFunction, fix: Fix, office?: Point | null): string {
  const accuracy = t("fix.accuracy", { accuracy: formatDistance(fix.accuracyM) });
  return office ? `${accuracy} · ${t("fix.distance", { distance: formatDistance(distanceM(fix, office)) })}` : accuracy;
}

/** How a search for the position is going, and what to do if it is blocked or slow. */
export function FixStatus({ search, office }: { search: FixSearch; office?: Point | null }): ReactNode {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { fix, block, error, slow, retry } = search;
  const { openSettings } = location;
  const retryButton = <Button variant="soft" label={t("common.retry")} onPress={retry} />;

  if (block) {
    return (
      <Stack>
        <Notice
          tone="danger"
          icon={LocateOff}
          title={t(`fix.blocks.${block}.title`)}
          message={openSettings ? t(`fix.blocks.${block}.message`) : t("fix.allowInBrowser")}
        />
        {openSettings && (
          <Button
            icon={Settings}
            label={t("fix.openSettings")}
            onPress={() => void openSettings(block).catch(toastError)}
          />
        )}
        {retryButton}
      </Stack>
    );
  }
  if (slow && !fix) {
    return (
      <Stack>
        <Notice tone="warning" icon={LocateOff} title={t("fix.noneYet")} message={error ?? t("fix.noneYetAdvice")} />
        {retryButton}
      </Stack>
    );
  }
  return (
    <Card role="status" aria-live="polite">
      <Row
        bare
        icon={LocateFixed}
        title={t(fix ? "fix.improving" : "fix.searching")}
        detail={fix ? describeFix(t, fix, office) : t("fix.worksOffline")}
        action={<ActivityIndicator aria-hidden color={tones.primary.ink} />}
      />
      <ProgressBar label={t("fix.quality")} ratio={fix ? GOOD_FIX_M / Math.max(1, fix.accuracyM) : 0} />
    </Card>
  );
}
