import { lastFixOn } from "@fieldvisit/device";
import { type Fix, locationOf, type Physician } from "@fieldvisit/shared";
import { useQuery } from "@tanstack/react-query";
import History from "lucide-react-native/icons/history";
import Play from "lucide-react-native/icons/play";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { describeFix, FixStatus } from "@/components/location/FixStatus";
import { physicianDetail } from "@/components/physicians/PhysicianRow";
import { Button, Hero, Notice, Row, Screen, Text } from "@/components/ui";
import { useCommand } from "@/hooks/command";
import { useDevice } from "@/hooks/device";
import { useFixSearch } from "@/hooks/fix";
import { useNow, useToday } from "@/hooks/time";
import { formatAgo } from "@/i18n";
import { location } from "@/lib/location";

function useLastFix(enabled: boolean): Fix | undefined {
  const device = useDevice();
  const today = useToday();
  const { data } = useQuery({
    enabled,
    gcTime: 0,
    queryKey: ["lastFix", today],
    queryFn: async () => (await device.read(lastFixOn, today, await location.lastKnown().catch(() => null))) ?? null,
  });
  return (enabled && data) || undefined;
}

/** Takes a fix and starts the visit: at once with a good one, and with a poor or old one only if the rep says so. */
export function StartingVisit({ physician }: { physician: Physician }): ReactNode {
  const { t } = useTranslation();
  const { visit } = useDevice();
  const search = useFixSearch();
  const now = useNow(10_000);
  const office = locationOf(physician);
  const lastFix = useLastFix(!!search.slow && !search.fix && !search.block);
  const start = useCommand((fix: Fix) => visit.start(physician.id, fix), { toastErrors: false });

  const startAtOnce = useEffectEvent(() => search.goodFix && start.run(search.goodFix));
  const isGood = search.goodFix !== undefined;
  useEffect(() => void (isGood && startAtOnce()), [isGood]);

  const offered = search.fix ?? lastFix;
  const footer = offered && (!isGood || !!start.error) && (
    <Button
      large
      icon={Play}
      label={t(search.fix ? "visit.start.withFix" : "visit.start.withLastFix")}
      busy={start.busy}
      onPress={() => start.run(offered)}
    />
  );
  return (
    <Screen title={t("visit.title")} footer={footer}>
      <Hero overline={t("visit.start.overline")} title={physician.name} subtitle={physicianDetail(physician)}>
        {search.block && <Text>{t("visit.start.needsFix")}</Text>}
      </Hero>
      {!!start.error && <Notice tone="danger" title={t("visit.start.failed")} message={start.error} />}
      <FixStatus search={search} office={office} />
      {lastFix && (
        <Row
          icon={History}
          tone="warning"
          title={t("visit.start.lastFix", { age: formatAgo(lastFix.at, now) })}
          detail={describeFix(t, lastFix, office)}
        />
      )}
    </Screen>
  );
}
